import { setGenericPassword } from 'react-native-keychain';

import { sessionTokenStorage } from './sessionTokenStorage';

jest.mock('react-native-keychain', () => {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    resetGenericPassword: async () => {
      credentials = false;
    },
    setGenericPassword: jest.fn(async (_username: string, password: string) => {
      credentials = { password };
      return {};
    }),
  };
});

beforeEach(() => sessionTokenStorage.writeToken('session-token'));

test('reads the token that was written', async () => {
  await expect(sessionTokenStorage.readToken()).resolves.toBe('session-token');
});

test('reads null after the token is deleted', async () => {
  await sessionTokenStorage.deleteToken();

  await expect(sessionTokenStorage.readToken()).resolves.toBeNull();
});

test('rejects when the Keychain does not store the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(sessionTokenStorage.writeToken('other-token')).rejects.toThrow('did not store');
});
