import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { createStyles, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** The current setting, shown at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  chevron?: boolean;
  destructive?: boolean;
  divider?: boolean;
  onPress?: () => void;
}

/** The one row for settings, menus and details. It spans the screen's width. */
export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  chevron = false,
  destructive = false,
  divider = true,
  onPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Row gap="lg" style={[styles.row, divider && styles.divider]}>
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {(trailing || chevron) && (
        <Row gap="sm">
          {trailing}
          {chevron && <Icon icon={ChevronRight} color="textSecondary" />}
        </Row>
      )}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  labels: { flex: 1 },
  value: { maxWidth: '60%' },
  pressed: { backgroundColor: colors.surfacePressed },
}));
