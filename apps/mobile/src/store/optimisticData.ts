import { useSyncExternalStore } from 'react';

import { applyWrite } from '../offline/applyWrite';
import { markExpiredBoxes } from '../offline/boxUpdates';
import type { OwnerData } from '../offline/ownerData';
import type { Write } from '../offline/writes';
import type { Unsubscribe } from '../services';
import { useCacheStore } from './cache';
import { useWriteQueueStore } from './writeQueue';

let memo: { cache: OwnerData; writes: Write[]; data: OwnerData } | null = null;

/** The cache with the queued writes applied over it: the one source of all that screens show. */
export function getOptimisticData(): OwnerData {
  const cache = useCacheStore.getState();
  const { writes } = useWriteQueueStore.getState();
  if (memo?.cache !== cache || memo.writes !== writes) {
    memo = { cache, writes, data: writes.reduce(applyWrite, markExpiredBoxes(cache)) };
  }
  return memo.data;
}

/** `select` must return a primitive or a part of `data`, not a new object. */
export function useOptimisticData<Value>(select: (data: OwnerData) => Value): Value {
  return useSyncExternalStore(subscribeToOptimisticData, () => select(getOptimisticData()));
}

export function subscribeToOptimisticData(listener: () => void): Unsubscribe {
  const unsubscribeFromCache = useCacheStore.subscribe(listener);
  const unsubscribeFromQueue = useWriteQueueStore.subscribe(listener);
  return () => {
    unsubscribeFromCache();
    unsubscribeFromQueue();
  };
}
