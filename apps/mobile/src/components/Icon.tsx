import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, iconSizes, useColors } from '../theme';

const STROKE_WIDTH = 1.75;

export interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  fill?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', color = 'text', fill }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={iconSizes[size]}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
