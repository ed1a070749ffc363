import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { BoxIllustration } from '../../../brand/BoxIllustration';
import { EmptyState, ErrorState, Icon } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useBoxes } from '../../../store/boxes';
import {
  type Inbox,
  loadNextPage,
  setInboxFilters,
  useInboxFilters,
  useInboxSearch,
} from '../../../store/inbox';
import { useFlaggedCount } from '../../../store/inboxCounts';
import { DEFAULT_FILTERS } from '../../../store/inboxFilters';
import { refreshOwnerData } from '../../../store/refresh';
import { applyQuickFilter, findQuickFilter } from '../filters/filterChips';
import { InboxSkeleton } from './InboxSkeleton';

const SKELETON_ROW_COUNT = 5;

/** What the list shows while it has no rows. */
export function InboxPlaceholder({ inbox }: { inbox: Inbox }): ReactElement {
  const filters = useInboxFilters();
  const search = useInboxSearch();
  const flaggedCount = useFlaggedCount(filters.boxId);
  const isFiltered = findQuickFilter(filters) !== 'All';

  if (inbox.status === 'error' || inbox.nextPageError) {
    return (
      <ErrorState
        title="We couldn’t load your inbox"
        message={getErrorMessage(inbox.nextPageError ?? inbox.error)}
        onRetry={inbox.nextPageError ? loadNextPage : refreshOwnerData}
      />
    );
  }
  if (inbox.status === 'loading' || inbox.hasNextPage)
    return <InboxSkeleton rowCount={SKELETON_ROW_COUNT} />;
  if (isFiltered || search !== '') {
    return (
      <EmptyState
        illustration={<Icon icon={SearchX} size="xl" color="textSecondary" />}
        title="No match"
        description={
          search === '' ? 'No suggestion fits these filters.' : `Nothing here mentions “${search}”.`
        }
        action={
          isFiltered
            ? {
                label: 'Remove the filters',
                variant: 'secondary',
                onPress: () => setInboxFilters(DEFAULT_FILTERS),
              }
            : undefined
        }
      />
    );
  }
  if (flaggedCount > 0) {
    return (
      <EmptyState
        illustration={<BoxIllustration variant="note" />}
        title="Only flagged suggestions so far"
        description="They contain a blocked word, but the sender may only be quoting it."
        action={{
          label: 'Review flagged',
          onPress: () => setInboxFilters(applyQuickFilter(filters, 'Flagged')),
        }}
      />
    );
  }
  return <EmptyInbox boxId={filters.boxId} />;
}

function EmptyInbox({ boxId }: { boxId: string | undefined }): ReactElement {
  const navigation = useRootNavigation();
  const { boxes } = useBoxes();
  const box = boxes.find(({ id }) => id === boxId) ?? boxes[0];
  return (
    <EmptyState
      illustration={<BoxIllustration variant="empty" />}
      title="No suggestions yet — share your box"
      description="Answers appear here the moment they are sent."
      action={
        box
          ? {
              label: 'Share your box',
              onPress: () => navigation.navigate('BoxDetail', { boxId: box.id }),
            }
          : { label: 'Create a box', onPress: () => navigation.navigate('BoxTemplates') }
      }
    />
  );
}
