import { type ApiError, toApiError } from '../api/errors';
import { EMPTY_OWNER_DATA, type OwnerDataUpdate } from '../offline/ownerData';
import { trimCache } from '../offline/trimCache';
import { createOwnerStore, createPersistedOwnerStore } from './ownerStores';

/** Holds only what the server has confirmed. Screens read it through `useOptimisticData`. */
export const useCacheStore = createPersistedOwnerStore(EMPTY_OWNER_DATA, {
  name: 'cache',
  version: 1,
  partialize: trimCache,
});

/** `revision` increases whenever a mutation starts or is committed. */
const mutationStore = createOwnerStore({ revision: 0, activeRequests: [] as Promise<unknown>[] });

/** Records a change that the server has already made. */
export function commitMutation(update: OwnerDataUpdate): void {
  mutationStore.setState(({ revision }) => ({ revision: revision + 1 }));
  useCacheStore.setState(update);
}

/** Runs a request that changes server data, and records its result. */
export async function runMutation(send: () => Promise<OwnerDataUpdate>): Promise<void> {
  const request = send();
  mutationStore.setState(({ revision, activeRequests }) => ({
    revision: revision + 1,
    activeRequests: [...activeRequests, request],
  }));
  try {
    commitMutation(await request);
  } finally {
    mutationStore.setState(({ activeRequests }) => ({
      activeRequests: activeRequests.filter((other) => other !== request),
    }));
  }
}

/**
 * Runs `fetchResult` and passes its result to `commit`, unless `signal` was aborted. Resolves to
 * the request's error, or to null.
 *
 * A response that overlapped a mutation may or may not include it, and its counts do not say
 * which. Such a response is discarded and fetched again, so a slow query never undoes a change.
 */
export async function runQuery<Result>(
  fetchResult: () => Promise<Result>,
  commit: (result: Result) => void,
  signal: AbortSignal,
): Promise<ApiError | null> {
  while (mutationStore.getState().activeRequests.length > 0) {
    await Promise.allSettled(mutationStore.getState().activeRequests);
  }
  const { revision } = mutationStore.getState();
  let result: Result;
  try {
    result = await fetchResult();
  } catch (error) {
    return toApiError(error);
  }
  if (mutationStore.getState().revision !== revision) {
    return runQuery(fetchResult, commit, signal);
  }
  if (!signal.aborted) {
    commit(result);
  }
  return null;
}
