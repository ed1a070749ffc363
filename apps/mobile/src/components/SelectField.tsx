import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps {
  label: string;
  value: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  label,
  value,
  icon = ChevronDown,
  onPress,
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
      >
        <Text numberOfLines={1}>{value}</Text>
        <Icon icon={icon} color="textSecondary" />
      </Pressable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
