import { appleAuth } from '@invertase/react-native-apple-authentication';

import { createAppleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001', FAILED: '1004' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    performRequest: jest.fn(),
  },
}));

const performRequest = appleAuth.performRequest as jest.Mock;
const tokens = { identityToken: 'jwt', authorizationCode: 'code', nonce: 'nonce' };

function requestCredential() {
  return createAppleSignIn()!.requestCredential();
}

beforeEach(() => Object.assign(appleAuth, { isSupported: true }));

test('is null on a platform without Sign in with Apple', () => {
  Object.assign(appleAuth, { isSupported: false });

  expect(createAppleSignIn()).toBeNull();
});

test.each([
  [{ givenName: 'Ada', familyName: 'Okafor' }, 'Ada Okafor'],
  [{ givenName: null, familyName: null }, null],
])('maps fullName %j to displayName %j', async (fullName, displayName) => {
  performRequest.mockResolvedValue({ ...tokens, fullName });

  await expect(requestCredential()).resolves.toEqual({ ...tokens, displayName });
});

test('resolves to null when the user cancels', async () => {
  performRequest.mockRejectedValue(Object.assign(new Error(), { code: appleAuth.Error.CANCELED }));

  await expect(requestCredential()).resolves.toBeNull();
});

test('rejects when the request fails', async () => {
  const error = Object.assign(new Error(), { code: appleAuth.Error.FAILED });
  performRequest.mockRejectedValue(error);

  await expect(requestCredential()).rejects.toBe(error);
});

test('rejects a response without an identity token', async () => {
  performRequest.mockResolvedValue({ ...tokens, identityToken: null });

  await expect(requestCredential()).rejects.toThrow('identityToken');
});
