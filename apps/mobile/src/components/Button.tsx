import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import {
  type ColorName,
  createStyles,
  opacities,
  radius,
  sizes,
  spacing,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'tint',
  danger: 'background',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  fill = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        fill && styles.fill,
        pressed && styles[`${variant}Pressed`],
        disabled && variant !== 'text' && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!busy && icon && <Icon icon={icon} color={labelColor} />}
      <Text variant="bodyStrong" color={labelColor} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  secondary: { borderColor: colors.border },
  secondaryPressed: { backgroundColor: colors.surfacePressed },
  text: { minHeight: sizes.touchTarget },
  textPressed: { opacity: opacities.pressed },
  danger: { backgroundColor: colors.danger },
  dangerPressed: { opacity: opacities.pressed },
  disabled: { backgroundColor: colors.surface, borderColor: 'transparent' },
}));
