import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyles, opacities, radius, sizes } from '../theme';
import { Icon, type IconProps } from './Icon';

interface IconButtonProps extends IconProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled' | 'accent';
  disabled?: boolean;
  /** Matches the height of a text field. */
  large?: boolean;
}

export function IconButton({
  label,
  onPress,
  variant = 'plain',
  disabled = false,
  large = false,
  ...iconProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isAccent = variant === 'accent';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant !== 'plain' && styles[variant],
        large && styles.large,
        pressed && (isAccent ? styles.accentPressed : styles.pressed),
        disabled && variant === 'plain' && styles.disabled,
      ]}
    >
      <Icon size="lg" color={isAccent ? 'onAccent' : 'text'} {...iconProps} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  large: { width: sizes.control, height: sizes.control },
  outlined: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accent },
  accentPressed: { backgroundColor: colors.accentPressed },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: opacities.disabled },
}));
