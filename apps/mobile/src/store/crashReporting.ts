import { getServices, type Unsubscribe } from '../services';
import { usePreferencesStore } from './preferences';
import { useSessionStore } from './session';

/** The app contacts no third party for a submitter, so only a signed-in owner reports crashes. */
export function startCrashReporting(): Unsubscribe {
  const { crashReporter } = getServices();

  function updateCrashReporter(): void {
    const { status } = useSessionStore.getState();
    if (status === 'restoring') {
      return;
    }
    // Before hydration the store holds the default, which would override an opt-out.
    const hasConsent =
      usePreferencesStore.persist.hasHydrated() &&
      usePreferencesStore.getState().crashReportsEnabled;
    crashReporter
      .setEnabled(status === 'signedIn' && hasConsent)
      .catch((error: unknown) => crashReporter.recordError(error));
  }

  const subscriptions = [
    useSessionStore.subscribe(updateCrashReporter),
    usePreferencesStore.subscribe(updateCrashReporter),
    usePreferencesStore.persist.onFinishHydration(updateCrashReporter),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
