import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
}

/** Shares the width of a `Row` equally with its siblings. */
export function StatCard({ label, value, caption }: StatCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', gap: spacing.xs, paddingRight: spacing.sm },
});
