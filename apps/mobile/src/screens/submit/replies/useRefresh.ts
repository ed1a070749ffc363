import { useCallback, useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { type ApiError, toApiError } from '../../../api/errors';
import { useAsyncAction } from '../../common/useAsyncAction';

interface Refresh {
  /** Never rejects, and shows no spinner. */
  refresh: () => Promise<void>;
  /** The failure of the most recent refresh. */
  error: ApiError | null;
  refreshControlProps: RefreshControlProps;
}

/** `fetchData` must keep its identity between renders, since `refresh` depends on it. */
export function useRefresh(fetchData: () => Promise<void>): Refresh {
  const [error, setError] = useState<ApiError | null>(null);
  const refresh = useCallback(
    () =>
      fetchData().then(
        () => setError(null),
        (caughtError: unknown) => setError(toApiError(caughtError)),
      ),
    [fetchData],
  );
  const { run, isBusy } = useAsyncAction(refresh);
  return {
    refresh,
    error,
    refreshControlProps: { refreshing: isBusy, onRefresh: run },
  };
}
