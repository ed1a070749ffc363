import { configureApi } from './api/clients';
import { registerServices, type Services, type Unsubscribe } from './services';
import { setServerReachable, startConnectivityMonitor } from './store/connectivity';
import { startCrashReporting } from './store/crashReporting';
import { closeSession, expireSession, restoreSession, useSessionStore } from './store/session';
import { loadRecordStores } from './store/submitter/recordStore';

/** Registers `services` and starts everything that runs outside React. */
export function startApp(services: Services): Unsubscribe {
  registerServices(services);
  configureApi({
    serverUrl: services.config.serverUrl,
    getSessionToken: () => useSessionStore.getState().session?.sessionToken ?? null,
    onUnauthorized: () =>
      expireSession().catch((error: unknown) => services.crashReporter.recordError(error)),
    onReachabilityChange: setServerReachable,
  });

  const stopConnectivityMonitor = startConnectivityMonitor();
  const stopCrashReporting = startCrashReporting();
  void loadRecordStores();
  void restoreSession();

  return () => {
    stopCrashReporting();
    stopConnectivityMonitor();
    closeSession('restoring');
  };
}
