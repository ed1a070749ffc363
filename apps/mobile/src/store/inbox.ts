import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import type { ApiError } from '../api/errors';
import type { Suggestion } from '../api/generated';
import { fetchNonEmptyPage, type SuggestionPage } from '../api/suggestionPages';
import { runQuery, useCacheStore } from './cache';
import { isOffline, useIsOffline } from './connectivity';
import type { InboxFilters } from './inboxFilters';
import { type InboxList, mergeNextPage, selectRows, toListQuery } from './inboxList';
import { useInboxStore } from './inboxState';
import { getOptimisticData, useOptimisticData } from './optimisticData';
import { getLoadStatus, type LoadStatus, refreshOwnerData, useRefreshStore } from './refresh';

export const MAX_SEARCH_LENGTH = 100;

export interface Inbox {
  /** Until `status` is `ready`, the cached rows that match. */
  rows: Suggestion[];
  status: LoadStatus;
  error: ApiError | null;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  nextPageError: ApiError | null;
}

export function useInbox(): Inbox {
  const { filters, search, nextPageController, nextPageError, ...state } = useInboxStore();
  const suggestions = useOptimisticData((data) => data.suggestions);
  const hasCache = useOptimisticData((data) => data.hasLoadedBoxes);
  const error = useRefreshStore((refreshState) => refreshState.error);
  const isCacheOnly = useIsOffline() && hasCache;
  const range = isCacheOnly ? null : state.range;
  const rows = useMemo(
    () => selectRows(suggestions, { filters, search, range }),
    [suggestions, filters, search, range],
  );

  return {
    rows,
    status: getLoadStatus(range !== null || isCacheOnly, error),
    error,
    hasNextPage: Boolean(range?.nextCursor),
    isLoadingNextPage: nextPageController !== null,
    nextPageError,
  };
}

export function useInboxFilters(): InboxFilters {
  return useInboxStore((state) => state.filters);
}

export function useInboxSearch(): string {
  return useInboxStore((state) => state.search);
}

/** Replaces every filter. */
export function setInboxFilters(filters: InboxFilters): void {
  if (!shallow(filters, useInboxStore.getState().filters)) {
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
