import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, createStyles, opacities, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Transparent padding that extends a chip to the full touch target height. */
const TOUCH_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  selected?: boolean;
  /** The style of a chip that adds an item. */
  dashed?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  dashed = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor: ColorName = dashed ? 'tint' : 'text';
  const color = selected ? 'background' : unselectedColor;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <Row gap="xs" style={[styles.chip, dashed && styles.dashed, selected && styles.selected]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="smallStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </Row>
    </Pressable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -TOUCH_PADDING,
  },
  touchTarget: { flexShrink: 1, maxWidth: '100%', paddingVertical: TOUCH_PADDING },
  pressed: { opacity: opacities.pressed },
  chip: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.border, backgroundColor: 'transparent' },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
