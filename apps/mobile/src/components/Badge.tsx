import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { Text } from './Text';

export function Badge({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onAccent" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
