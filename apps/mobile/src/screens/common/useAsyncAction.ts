import { useRef, useState } from 'react';

import { type ApiError, toApiError } from '../../api/errors';

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects, and does nothing while an earlier call is in progress. */
  run: (...args: Args) => Promise<void>;
  isBusy: boolean;
  /** The failure of the latest call. */
  error: ApiError | null;
  clearError: () => void;
}

/** Tracks the busy and error state of an action that a user starts. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (caughtError) {
      setError(toApiError(caughtError));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run: runAction, isBusy, error, clearError: () => setError(null) };
}
