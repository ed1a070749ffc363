import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SessionTokenStorage } from '../services';

const KEYCHAIN_SERVICE = 'com.unsaid.app.session';

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

async function readToken(): Promise<string | null> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

async function writeToken(token: string): Promise<void> {
  const result = await setGenericPassword('owner', token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) throw new Error('setGenericPassword did not store the session token.');
}

export const sessionTokenStorage: SessionTokenStorage = { readToken, writeToken, deleteToken };
