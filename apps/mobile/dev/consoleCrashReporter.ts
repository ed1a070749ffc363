import type { CrashReporter } from '../src/services';

/** Prints errors with their messages, which the release reporter removes. */
export const consoleCrashReporter: CrashReporter = {
  setEnabled: async () => {},
  recordError: (error) => console.error(error),
};
