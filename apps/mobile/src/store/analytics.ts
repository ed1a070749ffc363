import type { ApiError } from '../api/errors';
import { type Analytics, getAnalytics, type TrendInterval } from '../api/generated';
import { runQuery } from './cache';
import { createOwnerStore } from './ownerStores';
import { getDateRange, type Period } from './periods';

export interface AnalyticsQuery {
  /** Undefined stands for all boxes. */
  boxId: string | undefined;
  period: Period;
  interval: TrendInterval;
}

interface AnalyticsState {
  query: AnalyticsQuery;
  /** The latest response. It is stale while its query differs from `query`. */
  result: { query: AnalyticsQuery; analytics: Analytics } | null;
  error: ApiError | null;
}

export const useAnalyticsStore = createOwnerStore<AnalyticsState>({
  query: { boxId: undefined, period: 'last30Days', interval: 'day' },
  result: null,
  error: null,
});

let activeController: AbortController | undefined;

/** Supersedes any active load. Never rejects: a failure is stored in `useAnalyticsStore`. */
export async function loadAnalytics(): Promise<void> {
  activeController?.abort();
  activeController = new AbortController();
  const { signal } = activeController;
  const { query } = useAnalyticsStore.getState();
  const { boxId, period, interval } = query;
  useAnalyticsStore.setState({ error: null });

  const error = await runQuery(
    () => getAnalytics({ query: { boxId, interval, ...getDateRange(period) }, signal }),
    ({ data }) => useAnalyticsStore.setState({ result: { query, analytics: data } }),
    signal,
  );
  // `cancelled` without an abort means that the session ended, and the store is the next owner's.
  if (signal.aborted || error?.code === 'cancelled') return;
  const isBoxDeleted = boxId !== undefined && error?.code === 'not_found';
  if (isBoxDeleted) updateAnalyticsQuery({ boxId: undefined });
  else useAnalyticsStore.setState({ error });
}

export function updateAnalyticsQuery(changes: Partial<AnalyticsQuery>): void {
  useAnalyticsStore.setState(({ query }) => ({ query: { ...query, ...changes } }));
  void loadAnalytics();
}
