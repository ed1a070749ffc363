import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { CategoryCount } from '../../../api/generated';
import { listCategoryBars, TOP_CATEGORY_COUNT } from '../../../charts/categoryBars';
import { Column, Field, Row, Text, TextButton } from '../../../components';
import { formatNumber } from '../../../format/numbers';
import { createStyles, spacing } from '../../../theme';

const COUNT_COLUMN_WIDTH = 56;

export function CategoryChart({ categories }: { categories: CategoryCount[] }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const bars = listCategoryBars(isExpanded ? categories : categories.slice(0, TOP_CATEGORY_COUNT));
  return (
    <Field label="Categories">
      {bars.map(({ label, count, percentage }, index) => (
        <Row key={index} accessible>
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
          <Column fill>
            <View style={[styles.bar, { width: `${percentage}%` }]} />
          </Column>
          <Text variant="smallStrong" align="right" style={styles.count}>
            {formatNumber(count)}
          </Text>
        </Row>
      ))}
      {bars.length < categories.length && (
        <TextButton
          label={`Show all ${categories.length} categories`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  label: { width: '38%', paddingRight: spacing.xs, textAlign: 'left' },
  bar: { minWidth: 1, height: spacing.lg, backgroundColor: colors.tint },
  count: { minWidth: COUNT_COLUMN_WIDTH },
}));
