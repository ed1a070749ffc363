import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

const MIN_CARD_WIDTH = 130;

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
}

/** Shares the width of a wrapping `Row` equally, or takes its own line at a large text size. */
export function StatCard({ label, value, caption }: StatCardProps): ReactElement {
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  return (
    <Card style={[styles.card, { flexBasis }]}>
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
  card: { flexGrow: 1, alignSelf: 'stretch', gap: spacing.xs, paddingRight: spacing.sm },
});
