import { create } from 'zustand';

import { submitterClient } from '../api/clients';
import { getHealth } from '../api/generated';
import { getBackoffDelayMs } from '../offline/backoff';
import { getServices, type Unsubscribe } from '../services';

interface ConnectivityState {
  isConnected: boolean;
  /** Whether the most recent request got a response from the server. */
  isServerReachable: boolean;
}

const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

function selectIsOffline(state: ConnectivityState): boolean {
  return !state.isConnected || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}

export function isOffline(): boolean {
  return selectIsOffline(useConnectivityStore.getState());
}

export function setServerReachable(isServerReachable: boolean): void {
  if (isServerReachable !== useConnectivityStore.getState().isServerReachable) {
    useConnectivityStore.setState({ isServerReachable });
  }
}

export function subscribeToReconnect(listener: () => void): Unsubscribe {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (selectIsOffline(previousState) && !selectIsOffline(state)) {
      listener();
    }
  });
}

/** Tracks the device's network, and probes an unreachable server until it responds. */
export function startConnectivityMonitor(): Unsubscribe {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(retryCount: number): void {
    probeTimer = setTimeout(() => {
      scheduleProbe(retryCount + 1);
      // The client reports the outcome through `setServerReachable`.
      void getHealth({ client: submitterClient, throwOnError: false });
    }, getBackoffDelayMs(retryCount));
  }

  const unsubscribeFromStore = useConnectivityStore.subscribe((state) => {
    clearTimeout(probeTimer);
    if (state.isConnected && !state.isServerReachable) {
      scheduleProbe(0);
    }
  });
  // A failure on the previous network does not apply to the new one.
  const unsubscribeFromNetwork = getServices().network.subscribe((isConnected) =>
    useConnectivityStore.setState({ isConnected, isServerReachable: true }),
  );

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromStore();
    clearTimeout(probeTimer);
  };
}
