import { ApiError, isRetryable, toApiError } from '../api/errors';
import { getBackoffDelayMs } from '../offline/backoff';
import type { OwnerDataUpdate } from '../offline/ownerData';
import { sendWrite } from '../offline/sendWrite';
import { MAX_JSON_LENGTH } from '../offline/trimCache';
import type { Write } from '../offline/writes';
import type { Unsubscribe } from '../services';
import { runMutation } from './cache';
import { isOffline, subscribeToReconnect } from './connectivity';
import { createPersistedOwnerStore } from './ownerStores';
import { reportRejectedWrite } from './unsentText';

export type WriteOutcome = 'saved' | 'queued';

interface OutcomeListener {
  resolve: (outcome: WriteOutcome) => void;
  reject: (error: ApiError) => void;
}

export const useWriteQueueStore = createPersistedOwnerStore<{ writes: Write[] }>(
  { writes: [] },
  { name: 'writeQueue', version: 1 },
);

const outcomeListeners = new Map<Write, OutcomeListener>();
let activeAttempt: Promise<void> | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryCount = 0;

export function usePendingWriteCount(): number {
  return useWriteQueueStore((state) => state.writes.length);
}

/** Shows `write` at once and sends it in order. A rejection is reported to the user. */
export function enqueueWrite(write: Write): void {
  const writes = [...useWriteQueueStore.getState().writes, write];
  if (JSON.stringify(writes).length > MAX_JSON_LENGTH) {
    const message = `The write queue exceeds MAX_JSON_LENGTH (${MAX_JSON_LENGTH}).`;
    reportOutcome(write, new ApiError({ code: 'queue_full', message }));
    return;
  }
  useWriteQueueStore.setState({ writes });
  flushQueue();
}

/**
 * Like `enqueueWrite`, for a form that shows a rejection itself: rejects with the `ApiError`.
 * Resolves to `queued` as soon as the write has to wait for a connection or a retry.
 */
export function submitWrite(write: Write): Promise<WriteOutcome> {
  return new Promise((resolve, reject) => {
    outcomeListeners.set(write, { resolve, reject });
    enqueueWrite(write);
  });
}

/** Sends a change that must not be stored on the device, after the writes that precede it. */
export async function sendUnqueued(send: () => Promise<OwnerDataUpdate>): Promise<void> {
  while (activeAttempt) {
    await activeAttempt;
  }
  if (isOffline() || getFirstWrite()) {
    throw new ApiError({ code: 'network_error', message: 'The write queue is paused.' });
  }
  await runMutation(send);
}

export function startWriteQueue(): Unsubscribe {
  const unsubscribe = subscribeToReconnect(flushQueue);
  flushQueue();
  return () => {
    unsubscribe();
    cancelRetry();
    resolveListenersAsQueued();
    activeAttempt = null;
    retryCount = 0;
  };
}

function getFirstWrite(): Write | undefined {
  return useWriteQueueStore.getState().writes[0];
}

/** Sends the queued writes one at a time, until none is left or the queue has to pause. */
function flushQueue(): void {
  const write = getFirstWrite();
  if (isOffline() || retryTimer !== undefined) {
    resolveListenersAsQueued();
  } else if (write && !activeAttempt) {
    activeAttempt = attemptWrite(write);
  }
}

async function attemptWrite(write: Write): Promise<void> {
  const error = await runMutation(() => sendWrite(write)).then(() => null, toApiError);
  if (getFirstWrite() !== write) {
    // The session ended during the request. The write remains in its owner's persisted queue.
    return;
  }
  if (error && isRetryable(error)) {
    scheduleRetry(error);
  } else {
    reportOutcome(write, error);
    retryCount = 0;
    useWriteQueueStore.setState(({ writes }) => ({ writes: writes.slice(1) }));
  }
  activeAttempt = null;
  flushQueue();
}

function reportOutcome(write: Write, error: ApiError | null): void {
  const listener = outcomeListeners.get(write);
  if (error === null) {
    listener?.resolve('saved');
  } else if (listener) {
    listener.reject(error);
  } else {
    reportRejectedWrite(write, error);
  }
  outcomeListeners.delete(write);
}

function scheduleRetry({ retryAfterSeconds }: ApiError): void {
  const delayMs = Math.max(getBackoffDelayMs(retryCount), (retryAfterSeconds ?? 0) * 1_000);
  retryCount += 1;
  retryTimer = setTimeout(resumeQueue, delayMs);
}

function cancelRetry(): void {
  clearTimeout(retryTimer);
  retryTimer = undefined;
}

function resumeQueue(): void {
  cancelRetry();
  flushQueue();
}

function resolveListenersAsQueued(): void {
  outcomeListeners.forEach((listener) => listener.resolve('queued'));
  outcomeListeners.clear();
}
