import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Account } from '../../api/generated';
import { Column, Icon, Text } from '../../components';
import { createStyles, radius, sizes, spacing } from '../../theme';

interface AccountRowProps {
  account: Account;
  onPress: () => void;
}

export function AccountRow({ account, onPress }: AccountRowProps): ReactElement {
  const styles = useStyles();
  const title = account.displayName || 'Your account';
  const [initial] = Array.from((account.displayName || account.email || title).toUpperCase());
  return (
    <Pressable
      role="button"
      aria-label={`Account: ${title}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Column align="center" justify="center" style={styles.avatar}>
        <Text variant="title" color="background" allowFontScaling={false}>
          {initial}
        </Text>
      </Column>
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {account.email ?? 'Signed in with Apple'}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  avatar: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
}));
