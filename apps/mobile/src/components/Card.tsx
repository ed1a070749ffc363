import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '../theme';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'aria-checked'
> {
  variant?: 'filled' | 'outlined';
  onPress?: () => void;
}

export function Card({
  variant = 'filled',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  filled: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.border },
  pressed: { backgroundColor: colors.surfacePressed },
}));
