import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip, Row, TextButton } from '../../../components';
import { formatCappedCount } from '../../../format/numbers';
import { setInboxFilters, useInboxFilters } from '../../../store/inbox';
import { useFlaggedCount, useUnreadCount } from '../../../store/inboxCounts';
import { DEFAULT_FILTERS } from '../../../store/inboxFilters';
import { createStyles, spacing } from '../../../theme';
import {
  applyQuickFilter,
  findQuickFilter,
  listActiveFilters,
  QUICK_FILTER_NAMES,
  type QuickFilterName,
  removeFilter,
} from './filterChips';

/** The quick filters and, below them, any other combination as removable chips. */
export function FilterBar(): ReactElement {
  const styles = useStyles();
  const filters = useInboxFilters();
  const selectedName = findQuickFilter(filters);
  const counts: Partial<Record<QuickFilterName, number>> = {
    Unread: useUnreadCount(filters.boxId),
    Flagged: useFlaggedCount(filters.boxId),
  };

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {QUICK_FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={counts[name] ? `${name} ${formatCappedCount(counts[name])}` : name}
            selected={name === selectedName}
            onPress={() =>
              setInboxFilters(applyQuickFilter(filters, name === selectedName ? 'All' : name))
            }
          />
        ))}
      </ScrollView>
      {selectedName === undefined && (
        <Row wrap style={styles.chips}>
          {listActiveFilters(filters).map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              accessibilityLabel={`${label} filter`}
              selected
              trailingIcon={X}
              onPress={() => setInboxFilters(removeFilter(filters, name))}
            />
          ))}
          <TextButton label="Clear filters" onPress={() => setInboxFilters(DEFAULT_FILTERS)} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  // With the default `flexGrow` of 1, Yoga can stretch the bar to the available height.
  scrollView: { flexGrow: 0 },
  chips: { columnGap: spacing.sm, paddingHorizontal: spacing.screenMargin },
}));
