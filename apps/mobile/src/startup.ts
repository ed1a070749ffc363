import { configureApi } from './api/clients';
import { registerServices, type Services, type Unsubscribe } from './services';
import { setServerReachable, startConnectivityMonitor } from './store/connectivity';
import { closeSession, expireSession, restoreSession, useSessionStore } from './store/session';

/** Registers `services` and starts everything that runs outside React. */
export function startApp(services: Services): Unsubscribe {
  const { config, crashReporter } = services;
  const recordError = (error: unknown): void => crashReporter.recordError(error);

  registerServices(services);
  configureApi({
    serverUrl: config.serverUrl,
    getSessionToken: () => useSessionStore.getState().session?.sessionToken ?? null,
    onUnauthorized: () => expireSession().catch(recordError),
    onReachabilityChange: setServerReachable,
  });

  const stopConnectivityMonitor = startConnectivityMonitor();
  // The app contacts no third party for a submitter, so only a signed-in owner reports crashes.
  const unsubscribeFromSession = useSessionStore.subscribe(({ status }) => {
    crashReporter.setEnabled(status === 'signedIn').catch(recordError);
  });
  void restoreSession();

  return () => {
    unsubscribeFromSession();
    stopConnectivityMonitor();
    closeSession('restoring');
  };
}
