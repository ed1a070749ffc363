import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../services';

const STACK_FRAME_PATTERN = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/;

/** Copies the name and stack frames of `error`. Its message may quote a suggestion or a token. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('NonErrorValue');
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** The global handlers of Crashlytics and React Native both report `error.message` unchanged. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

export function createCrashReporter(): CrashReporter {
  // A build without a Firebase config file has no Firebase app, and getCrashlytics() would throw.
  if (getApps().length === 0) {
    return { setEnabled: async () => {}, recordError: () => {} };
  }

  // getCrashlytics() installs its global handler, so it must precede redactUncaughtErrors().
  const crashlytics = getCrashlytics();
  redactUncaughtErrors();

  return {
    async setEnabled(enabled) {
      // Crashlytics stores crashes while collection is off, and would upload them once it is on.
      if (enabled && !crashlytics.isCrashlyticsCollectionEnabled) {
        await deleteUnsentReports(crashlytics);
      }
      await setCrashlyticsCollectionEnabled(crashlytics, enabled);
    },
    recordError(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, redactError(error));
    },
  };
}
