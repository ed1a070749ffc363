import { useCallback, useState } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import type { ApiError } from '../api/errors';
import { runQuery } from './cache';
import { createOwnerStore } from './ownerStores';
import { commitSnapshot, fetchSnapshot, type RefreshScope } from './snapshot';
import { showToast } from './toast';

export const REFRESH_DELAY_MS = 400;

export type LoadStatus = 'loading' | 'ready' | 'error';

/** `error` is the failure of the most recent refresh. */
export const useRefreshStore = createOwnerStore<{ error: ApiError | null }>({ error: null });

let activeController: AbortController | null = null;
let refreshTimer: ReturnType<typeof setTimeout> | undefined;
let scheduledScope: RefreshScope = 'newRows';

/**
 * Refetches the account, the boxes, the top of the inbox and the open thread. Supersedes any
 * active or scheduled refresh. Never rejects: a failure is stored in `useRefreshStore`.
 */
export async function refreshOwnerData({ scope = scheduledScope } = {}): Promise<void> {
  cancelRefresh();
  activeController = new AbortController();
  const { signal } = activeController;
  useRefreshStore.setState({ error: null });

  const error = await runQuery(() => fetchSnapshot(scope, signal), commitSnapshot, signal);
  if (!signal.aborted) {
    activeController = null;
    useRefreshStore.setState({ error });
  }
}

/** Coalesces a burst of calls into one refresh, which starts after the active one has finished. */
export function scheduleRefresh(): void {
  refreshTimer ??= setTimeout(() => {
    refreshTimer = undefined;
    if (activeController) {
      scheduleRefresh();
    } else {
      void refreshOwnerData();
    }
  }, REFRESH_DELAY_MS);
}

export function scheduleLoadedRowsRefresh(): void {
  scheduledScope = 'loadedRows';
  scheduleRefresh();
}

export function cancelRefresh(): void {
  activeController?.abort();
  activeController = null;
  clearTimeout(refreshTimer);
  refreshTimer = undefined;
  scheduledScope = 'newRows';
}

/** Props for a `RefreshControl`. Background refreshes do not show its spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await refreshOwnerData({ scope: 'firstPage' });
    setRefreshing(false);
    const { error } = useRefreshStore.getState();
    if (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }, []);

  return { refreshing, onRefresh };
}

export function getLoadStatus(hasData: boolean, error: ApiError | null): LoadStatus {
  if (hasData) {
    return 'ready';
  }
  return error ? 'error' : 'loading';
}
