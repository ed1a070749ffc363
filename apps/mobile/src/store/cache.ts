import { type ApiError, toApiError } from '../api/errors';
import { EMPTY_OWNER_DATA, type OwnerDataUpdate } from '../offline/ownerData';
import { trimCache } from '../offline/trimCache';
import { createPersistedOwnerStore } from './ownerStores';

/** Holds only what the server has confirmed. Screens read it through `useOptimisticData`. */
export const useCacheStore = createPersistedOwnerStore(EMPTY_OWNER_DATA, {
  name: 'cache',
  version: 1,
  partialize: trimCache,
});

const activeMutations = new Set<Promise<unknown>>();
let mutationCount = 0;

/** Records a change that the server has already made. */
export function commitMutation(update: OwnerDataUpdate): void {
  mutationCount += 1;
  useCacheStore.setState(update);
}

/** Runs a request that changes server data, and records its result. */
export async function runMutation(send: () => Promise<OwnerDataUpdate>): Promise<void> {
  mutationCount += 1;
  const mutation = send();
  activeMutations.add(mutation);
  try {
    commitMutation(await mutation);
  } finally {
    activeMutations.delete(mutation);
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
  while (activeMutations.size > 0) {
    await Promise.allSettled([...activeMutations]);
  }
  const initialMutationCount = mutationCount;
  let result: Result;
  try {
    result = await fetchResult();
  } catch (error) {
    return toApiError(error);
  }
  if (mutationCount !== initialMutationCount) {
    return runQuery(fetchResult, commit, signal);
  }
  if (!signal.aborted) {
    commit(result);
  }
  return null;
}
