import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from '../theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Larger values fill the bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'tint' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  const minWidth = fraction > 0 ? BAR_HEIGHT : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={{ backgroundColor: colors.divider }}
    >
      <View
        style={{
          width: `${percentage}%`,
          minWidth,
          height: BAR_HEIGHT,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
