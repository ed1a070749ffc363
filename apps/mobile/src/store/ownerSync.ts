import { removeSuggestions } from '../offline/suggestionUpdates';
import { openOwnerSocket } from '../realtime/ownerSocket';
import { getServices, type Unsubscribe } from '../services';
import { createTimeZoneReporter } from './account';
import { commitMutation, useCacheStore } from './cache';
import { clearDeletedBoxFilter } from './inbox';
import { subscribeToOptimisticData } from './optimisticData';
import {
  cancelRefresh,
  refreshOwnerData,
  scheduleLoadedRowsRefresh,
  scheduleRefresh,
} from './refresh';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import { discardUnsentReplies } from './unsentText';
import { startWriteQueue, useWriteQueueStore } from './writeQueue';

/** Synchronizes the owner stores with the server for the duration of a session. */
export function startOwnerSync(sessionToken: string): Unsubscribe {
  const reportTimeZone = createTimeZoneReporter();
  const socket = openOwnerSocket({
    sessionToken,
    getBoxIds: () => useCacheStore.getState().boxes.map((box) => box.id),
    onChange: scheduleRefresh,
    onDelete: removeDeletedSuggestions,
  });

  const cleanupCallbacks = [
    socket.close,
    cancelRefresh,
    startWriteQueue(),
    useCacheStore.subscribe(socket.joinNewBoxes),
    subscribeToOptimisticData(clearDeletedBoxFilter),
    // Writes have effects that only the server computes, such as usage and capped counts.
    useWriteQueueStore.subscribe(({ writes }) => {
      if (writes.length === 0) {
        scheduleRefresh();
      }
    }),
    getServices().billing.onChange(scheduleRefresh),
    subscribeToRefreshTriggers(() => {
      socket.reconnect();
      reportTimeZone();
      scheduleLoadedRowsRefresh();
    }),
  ];

  reportTimeZone();
  void refreshOwnerData();
  return () => cleanupCallbacks.forEach((cleanUp) => cleanUp());
}

/** An event refreshes only the top of the list, and a deleted row can be anywhere in it. */
function removeDeletedSuggestions(ids: string[]): void {
  commitMutation((data) => removeSuggestions(data, ids));
  discardUnsentReplies(ids);
}
