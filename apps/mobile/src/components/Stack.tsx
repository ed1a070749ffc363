import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...stackProps} />;
}
