import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { BoxIllustration } from '../../../brand/BoxIllustration';
import { EmptyState, ErrorState, Icon } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useBoxes } from '../../../store/boxes';
import { useIsOffline } from '../../../store/connectivity';
import {
  type Inbox,
  retryInboxLoad,
  setInboxFilters,
  useInboxFilters,
  useInboxSearch,
} from '../../../store/inbox';
import { useFlaggedCount } from '../../../store/inboxCounts';
import { DEFAULT_FILTERS } from '../../../store/inboxFilters';
import { applyQuickFilter, findQuickFilter } from '../filters/filterChips';
import { InboxSkeleton } from './InboxSkeleton';

const SKELETON_ROW_COUNT = 5;

/** What the list shows while it has no rows. */
export function InboxPlaceholder({ inbox }: { inbox: Inbox }): ReactElement {
  const { boxId } = useInboxFilters();
  const boxes = useBoxes().boxes.filter(({ id }) => boxId === undefined || id === boxId);
  const isOffline = useIsOffline();

  if (inbox.error) {
    return (
      <ErrorState
        title="We couldn’t load your inbox"
        message={getErrorMessage(inbox.error)}
        onRetry={retryInboxLoad}
      />
    );
  }
  if (inbox.status === 'loading' || inbox.hasNextPage)
    return <InboxSkeleton rowCount={SKELETON_ROW_COUNT} />;
  // The cache is partial, so an empty list offline does not mean that nothing matches.
  if (isOffline && boxes.some((box) => box.submissionCount > 0)) {
    return (
      <EmptyState
        illustration={<Icon icon={WifiOff} size="xl" color="textSecondary" />}
        title="No match on this phone"
        description="There may be more when you reconnect."
      />
    );
  }
  return <EmptyResult shareableBoxId={boxes[0]?.id} />;
}

function EmptyResult({ shareableBoxId }: { shareableBoxId: string | undefined }): ReactElement {
  const navigation = useRootNavigation();
  const filters = useInboxFilters();
  const search = useInboxSearch();
  const flaggedCount = useFlaggedCount(filters.boxId);
  const isFiltered = findQuickFilter(filters) !== 'All';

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
                label: 'Clear all filters',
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
  return (
    <EmptyState
      illustration={<BoxIllustration variant="empty" />}
      title="No suggestions yet — share your box"
      description="Answers appear here the moment they are sent."
      action={
        shareableBoxId
          ? {
              label: 'Share your box',
              onPress: () => navigation.navigate('BoxDetail', { boxId: shareableBoxId }),
            }
          : { label: 'Create a box', onPress: () => navigation.navigate('BoxTemplates') }
      }
    />
  );
}
