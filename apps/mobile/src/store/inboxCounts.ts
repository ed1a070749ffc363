import { useEffect, useMemo, useState } from 'react';

import { countSuggestions } from '../api/generated';
import { adjustCount, MAX_COUNT, type OwnerData } from '../offline/ownerData';
import { runQuery, useCacheStore } from './cache';
import { useIsOffline } from './connectivity';
import { filterSuggestions, type InboxFilters, toSuggestionQuery } from './inboxFilters';
import { useOptimisticData } from './optimisticData';

interface ServerCount {
  filters: InboxFilters;
  count: number;
}

/** Unread visible suggestions in one box, or in all. At most 1,000. */
export function useUnreadCount(boxId?: string): number {
  return useOptimisticData((data) => sumBoxCounts(data, 'unreadCount', boxId));
}

/** Flagged suggestions in one box, or in all. At most 1,000. */
export function useFlaggedCount(boxId?: string): number {
  return useOptimisticData((data) => sumBoxCounts(data, 'flaggedCount', boxId));
}

/**
 * How many suggestions match `filters`, at most 1,000; null while loading or after a failure.
 * Offline it counts the cached rows. `filters` must keep its identity between renders.
 */
export function useMatchCount(filters: InboxFilters): number | null {
  const isOffline = useIsOffline();
  const cachedRows = useCacheStore((data) => data.suggestions);
  const optimisticRows = useOptimisticData((data) => data.suggestions);
  const cachedCount = useMemo(() => countMatches(cachedRows, filters), [cachedRows, filters]);
  const optimisticCount = useMemo(
    () => countMatches(optimisticRows, filters),
    [optimisticRows, filters],
  );
  const [serverCount, setServerCount] = useState<ServerCount | null>(null);

  // `cachedCount` is a dependency because a change in it means that the server's count is stale.
  useEffect(() => {
    if (isOffline) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    void runQuery(
      () => countSuggestions({ query: toSuggestionQuery(filters), signal }),
      ({ data }) => setServerCount({ filters, count: data.count }),
      signal,
    );
    return () => controller.abort();
  }, [filters, isOffline, cachedCount]);

  if (isOffline) {
    return optimisticCount;
  }
  return serverCount?.filters === filters
    ? adjustCount(serverCount.count, optimisticCount - cachedCount)
    : null;
}

function countMatches(rowsById: OwnerData['suggestions'], filters: InboxFilters): number {
  return filterSuggestions(Object.values(rowsById), filters).length;
}

function sumBoxCounts(
  data: OwnerData,
  field: 'unreadCount' | 'flaggedCount',
  boxId: string | undefined,
): number {
  const total = data.boxes
    .filter((box) => boxId === undefined || box.id === boxId)
    .reduce((sum, box) => sum + box[field], 0);
  return Math.min(total, MAX_COUNT);
}
