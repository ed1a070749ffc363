import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, createStyles, opacities, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Five labels must fit on one line of a 320 pt screen. */
const MAX_LABEL_SCALE = 1.2;

/** The bar at the bottom edge that holds tabs or bulk actions. */
export function BottomBar(
  viewProps: Pick<ViewProps, 'role' | 'aria-label' | 'children'>,
): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      {...viewProps}
    />
  );
}

interface BottomBarItemProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-selected' | 'disabled'
> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  badge?: string;
  onPress: () => void;
}

export function BottomBarItem({
  icon,
  label,
  color = 'text',
  badge,
  onPress,
  ...pressableProps
}: BottomBarItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.item,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      <Icon icon={icon} size="lg" color={color} />
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text variant="tab" color="onAccent" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  item: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    alignItems: 'center',
    minWidth: spacing.lg,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
