import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServices } from '../services';

const OWNER_ID_KEY = 'unsaid.session.v1.ownerId';

export interface StoredSession {
  ownerId: string;
  sessionToken: string;
}

export async function readStoredSession(): Promise<StoredSession | null> {
  const { sessionTokenStorage } = getServices();
  const ownerId = await AsyncStorage.getItem(OWNER_ID_KEY);
  if (ownerId === null) {
    // The iOS Keychain outlives an uninstall and AsyncStorage does not.
    await sessionTokenStorage.deleteToken();
    return null;
  }
  const sessionToken = await sessionTokenStorage.readToken();
  return sessionToken === null ? null : { ownerId, sessionToken };
}

/** The owner id is written last, so an interruption cannot pair it with another owner's token. */
export async function writeStoredSession({ ownerId, sessionToken }: StoredSession): Promise<void> {
  await AsyncStorage.removeItem(OWNER_ID_KEY);
  await getServices().sessionTokenStorage.writeToken(sessionToken);
  await AsyncStorage.setItem(OWNER_ID_KEY, ownerId);
}

export async function deleteStoredSession(): Promise<void> {
  await AsyncStorage.removeItem(OWNER_ID_KEY);
  await getServices().sessionTokenStorage.deleteToken();
}
