import { closeSearch, setInboxFilters } from '../store/inbox';
import { DEFAULT_FILTERS, type InboxFilters } from '../store/inboxFilters';
import type { RootNavigation } from './useRootNavigation';

/** Opens the Inbox tab with `filters`, and no other filter or search. */
export function openInbox(
  navigation: Pick<RootNavigation, 'popTo'>,
  filters: Partial<InboxFilters> = {},
): void {
  closeSearch();
  setInboxFilters({ ...DEFAULT_FILTERS, ...filters });
  navigation.popTo('Home', { screen: 'Inbox' });
}
