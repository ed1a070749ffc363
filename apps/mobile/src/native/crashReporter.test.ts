import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  deleteUnsentReports: jest.fn(),
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: (crashlytics: object, enabled: boolean) =>
    Object.assign(crashlytics, { isCrashlyticsCollectionEnabled: enabled }),
}));

const PRIVATE_TEXT = 'My manager shouts at us';
const STACK_FRAME = '    at sendReply (address at main.jsbundle:1:2045)';
const crashlyticsGlobalHandler = jest.fn();

function createReporter({ isEnabled = true, hasFirebaseApp = true } = {}) {
  (getApps as jest.Mock).mockReturnValue(hasFirebaseApp ? [{}] : []);
  (getCrashlytics as jest.Mock).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsGlobalHandler);
    return { isCrashlyticsCollectionEnabled: isEnabled };
  });
  return createCrashReporter();
}

function createHermesError(message: string) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${STACK_FRAME}` });
}

function serializeError(error: unknown) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

function getRecordedError() {
  return jest.mocked(recordError).mock.lastCall?.[1];
}

beforeEach(() => jest.clearAllMocks());

test('does not call Crashlytics in a build without a Firebase config file', async () => {
  const reporter = createReporter({ hasFirebaseApp: false });

  await reporter.setEnabled(true);
  reporter.recordError(new Error());

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('reports the name and stack frames of an error', () => {
  createReporter().recordError(createHermesError(PRIVATE_TEXT));

  expect(getRecordedError()?.stack).toBe(`TypeError\n${STACK_FRAME}`);
});

test.each([
  ['the message', createHermesError(PRIVATE_TEXT)],
  ['a message line formatted as a frame', createHermesError(`x\n    at ${PRIVATE_TEXT} (a:1:2)`)],
  ['a property', Object.assign(new Error(), { requestBody: PRIVATE_TEXT })],
  ['a thrown string', PRIVATE_TEXT],
])('omits text in %s', (_description, error) => {
  createReporter().recordError(error);

  expect(serializeError(getRecordedError())).not.toContain(PRIVATE_TEXT);
});

test('redacts an uncaught error before the Crashlytics handler receives it', () => {
  createReporter();

  ErrorUtils.getGlobalHandler()(createHermesError(PRIVATE_TEXT), true);

  const [error, isFatal] = crashlyticsGlobalHandler.mock.lastCall;
  expect(serializeError(error)).not.toContain(PRIVATE_TEXT);
  expect(isFatal).toBe(true);
});

test('reports nothing after it is disabled', async () => {
  const reporter = createReporter();

  await reporter.setEnabled(false);
  reporter.recordError(new Error());

  expect(recordError).not.toHaveBeenCalled();
});

test('deletes the crashes stored while it was disabled', async () => {
  await createReporter({ isEnabled: false }).setEnabled(true);

  expect(deleteUnsentReports).toHaveBeenCalled();
});

test('keeps unsent reports if it was already enabled', async () => {
  await createReporter({ isEnabled: true }).setEnabled(true);

  expect(deleteUnsentReports).not.toHaveBeenCalled();
});
