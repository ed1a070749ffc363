import type { ApiError } from '../api/errors';
import { DEFAULT_FILTERS } from './inboxFilters';
import type { InboxList } from './inboxList';
import { createOwnerStore } from './ownerStores';

interface InboxState extends InboxList {
  isSearchOpen: boolean;
  /** Controls the request for the next page while it is in flight. */
  nextPageController: AbortController | null;
  nextPageError: ApiError | null;
  /** The thread on screen, which each refresh includes. */
  openThreadId: string | null;
}

export const useInboxStore = createOwnerStore<InboxState>({
  filters: DEFAULT_FILTERS,
  search: '',
  range: null,
  isSearchOpen: false,
  nextPageController: null,
  nextPageError: null,
  openThreadId: null,
});
