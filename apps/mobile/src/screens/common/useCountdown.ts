import { useSyncExternalStore } from 'react';

const MS_PER_SECOND = 1_000;
const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `deadlineMs`, a Unix time, or 0 once it has passed. */
export function useCountdown(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / MS_PER_SECOND)),
  );
}
