const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff. `retryCount` is the number of retries made so far. */
export function getBackoffDelayMs(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
