import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Suggestion } from '../../../api/generated';
import { RefreshControl } from '../../../components';
import { useBoxes } from '../../../store/boxes';
import { type Inbox, loadNextPage, useInboxFilters, useInboxSearch } from '../../../store/inbox';
import { usePullToRefresh } from '../../../store/refresh';
import { spacing } from '../../../theme';
import { UsageBanner } from '../../common/UsageNotice';
import type { Selection } from '../selection/useSelection';
import { InboxListFooter } from './InboxListFooter';
import { InboxPlaceholder } from './InboxPlaceholder';
import { InboxRow } from './InboxRow';

/** New rows scroll into view at the very top. Further down, the scroll position holds. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.lg };

interface InboxListProps {
  inbox: Inbox;
  selection: Selection;
}

export function InboxList({ inbox, selection }: InboxListProps): ReactElement {
  const listRef = useRef<FlashListRef<Suggestion>>(null);
  const filters = useInboxFilters();
  const search = useInboxSearch();
  const { boxes } = useBoxes();
  const pullToRefresh = usePullToRefresh();
  const spansSeveralBoxes = filters.boxId === undefined && boxes.length > 1;
  const isEmpty = inbox.rows.length === 0;
  useScrollToTop(listRef);

  // A bulk action can remove every loaded row, and an empty list reports no onEndReached.
  useEffect(() => {
    if (isEmpty && inbox.hasNextPage) void loadNextPage();
  }, [isEmpty, inbox.hasNextPage]);

  return (
    <FlashList
      // A new query starts at the top.
      key={JSON.stringify([filters, search])}
      ref={listRef}
      data={inbox.rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => (
        <InboxRow
          suggestion={item}
          boxQuestion={
            spansSeveralBoxes ? boxes.find((box) => box.id === item.boxId)?.question : undefined
          }
          selected={selection.isActive ? selection.isSelected(item.id) : undefined}
          onToggle={selection.toggleRow}
        />
      )}
      contentContainerStyle={isEmpty ? styles.emptyContent : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={UsageBanner}
      ListEmptyComponent={<InboxPlaceholder inbox={inbox} />}
      ListFooterComponent={isEmpty ? null : <InboxListFooter inbox={inbox} />}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
