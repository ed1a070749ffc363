import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { type ColorName, opacities, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** An inline action with no horizontal padding, for app bars, fields and banners. */
export function TextButton({
  label,
  onPress,
  color = 'tint',
  trailingIcon,
  disabled = false,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  const labelColor = disabled ? 'textSecondary' : color;
  const maxLineCount = useFontScale() > 1 ? 2 : 1;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      hitSlop={{ left: spacing.md, right: spacing.md }}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="bodyStrong" color={labelColor} numberOfLines={maxLineCount}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="sm" color={labelColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: opacities.pressed },
});
