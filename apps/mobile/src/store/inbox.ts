import { useMemo } from 'react';

import type { ApiError } from '../api/errors';
import type { Suggestion } from '../api/generated';
import { fetchNonEmptyPage, type SuggestionPage } from '../api/suggestionPages';
import { runQuery, useCacheStore } from './cache';
import { isOffline, useIsOffline } from './connectivity';
import { areFiltersEqual, type InboxFilters } from './inboxFilters';
import { type InboxList, mergeNextPage, selectRows, toListQuery } from './inboxList';
import { useInboxStore } from './inboxState';
import { getOptimisticData, useOptimisticData } from './optimisticData';
import { getLoadStatus, type LoadStatus, refreshOwnerData, useRefreshStore } from './refresh';

export const MAX_SEARCH_LENGTH = 100;

export interface Inbox {
  /** Until `status` is `ready`, the cached rows that match. */
  rows: Suggestion[];
  status: LoadStatus;
  /** Why the first page or the next one is missing. `retryInboxLoad` requests it again. */
  error: ApiError | null;
  hasNextPage: boolean;
}

export function useInbox(): Inbox {
  const filters = useInboxFilters();
  const search = useInboxSearch();
  const suggestions = useOptimisticData((data) => data.suggestions);
  const hasCache = useOptimisticData((data) => data.hasLoadedBoxes);
  const isCacheOnly = useIsOffline() && hasCache;
  const range = useInboxStore((state) => (isCacheOnly ? null : state.range));
  const nextPageError = useInboxStore((state) => state.nextPageError);
  const refreshError = useRefreshStore((state) => state.error);
  const rows = useMemo(
    () => selectRows(suggestions, { filters, search, range }),
    [suggestions, filters, search, range],
  );

  const status = getLoadStatus(range !== null || isCacheOnly, refreshError);
  if (range?.nextCursor) {
    return { rows, status, hasNextPage: true, error: nextPageError };
  }
  return { rows, status, hasNextPage: false, error: status === 'error' ? refreshError : null };
}

export function useInboxFilters(): InboxFilters {
  return useInboxStore((state) => state.filters);
}

export function useInboxSearch(): string {
  return useInboxStore((state) => state.search);
}

export function useIsSearchOpen(): boolean {
  return useInboxStore((state) => state.isSearchOpen);
}

/** Replaces every filter. */
export function setInboxFilters(filters: InboxFilters): void {
  if (!areFiltersEqual(filters, useInboxStore.getState().filters)) {
    restartList({ filters });
  }
}

export function clearDeletedBoxFilter(): void {
  const { boxId, ...otherFilters } = useInboxStore.getState().filters;
  if (boxId !== undefined && !getOptimisticData().boxes.some((box) => box.id === boxId)) {
    setInboxFilters(otherFilters);
  }
}

export function setInboxSearch(text: string): void {
  const search = text.trim();
  if (search !== useInboxStore.getState().search) {
    restartList({ search });
  }
}

export function openSearch(): void {
  useInboxStore.setState({ isSearchOpen: true });
}

export function closeSearch(): void {
  useInboxStore.setState({ isSearchOpen: false });
  setInboxSearch('');
}

export function retryInboxLoad(): Promise<void> {
  return useInboxStore.getState().range ? loadNextPage() : refreshOwnerData();
}

/** Does nothing while offline, at the end of the list, or while a page is loading. */
export async function loadNextPage(): Promise<void> {
  const state = useInboxStore.getState();
  const cursor = state.range?.nextCursor;
  if (!cursor || state.nextPageController || isOffline()) {
    return;
  }
  const nextPageController = new AbortController();
  const { signal } = nextPageController;
  useInboxStore.setState({ nextPageController, nextPageError: null });

  const nextPageError = await runQuery(
    () => fetchNonEmptyPage(toListQuery(state), cursor, signal),
    (page) => commitNextPage(cursor, page),
    signal,
  );
  if (useInboxStore.getState().nextPageController === nextPageController) {
    useInboxStore.setState({ nextPageController: null, nextPageError });
  }
}

function commitNextPage(cursor: string, page: SuggestionPage): void {
  const { filters, search, range } = useInboxStore.getState();
  // After a refresh has reset the range, the page no longer follows it.
  if (range?.nextCursor === cursor) {
    const merged = mergeNextPage(useCacheStore.getState(), { filters, search, range }, page);
    useCacheStore.setState(merged.data);
    useInboxStore.setState({ range: merged.range });
  }
}

function restartList(changes: Partial<InboxList>): void {
  useInboxStore.getState().nextPageController?.abort();
  useInboxStore.setState({
    ...changes,
    range: null,
    nextPageController: null,
    nextPageError: null,
  });
  void refreshOwnerData();
}
