import { AppState } from 'react-native';

import type { Unsubscribe } from '../services';
import { isOffline, subscribeToReconnect } from './connectivity';

// The server can lose events without dropping its sockets, so open data is also polled.
export const POLL_INTERVAL_MS = 60_000;

/** Calls `listener` on reconnect, on return to the foreground, and periodically while in it. */
export function subscribeToRefreshTriggers(listener: () => void): Unsubscribe {
  const unsubscribeFromReconnect = subscribeToReconnect(listener);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  const pollTimer = setInterval(() => {
    if (AppState.currentState !== 'background' && !isOffline()) {
      listener();
    }
  }, POLL_INTERVAL_MS);

  return () => {
    unsubscribeFromReconnect();
    appStateSubscription.remove();
    clearInterval(pollTimer);
  };
}
