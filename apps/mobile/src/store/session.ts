import { create } from 'zustand';

import { authClient, getSessionOptions } from '../api/clients';
import { SIGNED_OUT_MESSAGE } from '../api/errorMessages';
import * as api from '../api/generated';
import { getServices, type Unsubscribe } from '../services';
import { getDeviceTimeZone } from './account';
import { useCacheStore } from './cache';
import { cancelConfirmation } from './confirmation';
import { closeOwnerStores, deletePersistedStores, openOwnerStores } from './ownerStores';
import { startOwnerSync } from './ownerSync';
import {
  deleteStoredSession,
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from './sessionStorage';
import { hideToast, showToast } from './toast';

type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  /** Null unless `status` is `signedIn`. */
  session: StoredSession | null;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring', session: null }));

let stopOwnerSync: Unsubscribe | null = null;

export async function restoreSession(): Promise<void> {
  try {
    const session = await readStoredSession();
    if (session) {
      await openSession(session);
      return;
    }
  } catch (error) {
    getServices().crashReporter.recordError(error);
  }
  closeSession();
}

export async function requestSignInEmail(email: string): Promise<void> {
  await api.requestSignInLink({ client: authClient, body: { email: email.trim() } });
}

/** `token` is the single-use token of a sign-in link. Replaces the current session, if any. */
export async function signInWithToken(token: string): Promise<void> {
  const body = { token, timeZone: getDeviceTimeZone() };
  const { data } = await api.verifySignInToken({ client: authClient, body });
  await completeSignIn(data.sessionToken);
}

/** Resolves without signing in if the user cancels. */
export async function signInWithAppleId(): Promise<void> {
  const credential = await getServices().appleSignIn?.requestCredential();
  if (credential) {
    const body = { ...credential, timeZone: getDeviceTimeZone() };
    const { data } = await api.signInWithApple({ client: authClient, body });
    await completeSignIn(data.sessionToken);
  }
}

/** Deletes the owner's data from the device, unsent changes included. Works offline. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    revokeSession(session);
    await endSession(session);
  }
}

/** Never queued: rejects without a connection. */
export async function deleteAccount(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    // Explicit credentials keep the response valid if a concurrent 401 ends the session first.
    await api.deleteAccount(getSessionOptions(session.sessionToken));
    await endSession(session);
  }
}

/** Handles a 401. Unsent changes stay on the device until the same owner signs in again. */
export async function expireSession(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    await endSession(session, { keepUnsentChanges: true });
    showToast({ message: SIGNED_OUT_MESSAGE });
  }
}

/** Stops syncing and clears the owner's data from memory. Persisted data is unchanged. */
export function closeSession(status: Exclude<SessionStatus, 'signedIn'> = 'signedOut'): void {
  stopOwnerSync?.();
  stopOwnerSync = null;
  useSessionStore.setState({ status, session: null });
  closeOwnerStores();
}

async function completeSignIn(sessionToken: string): Promise<void> {
  const { data: account } = await api.getAccount(getSessionOptions(sessionToken));
  const previousSession = useSessionStore.getState().session;
  if (previousSession) {
    revokeSession(previousSession);
    await endSession(previousSession, { keepUnsentChanges: true });
  }
  const session = { ownerId: account.id, sessionToken };
  await writeStoredSession(session);
  await openSession(session, account);
}

async function openSession(session: StoredSession, account?: api.Account): Promise<void> {
  await openOwnerStores(session.ownerId);
  if (account) {
    useCacheStore.setState({ account });
  }
  useSessionStore.setState({ status: 'signedIn', session });
  stopOwnerSync?.();
  stopOwnerSync = startOwnerSync(session.sessionToken);
}

async function endSession(
  { ownerId }: StoredSession,
  { keepUnsentChanges = false } = {},
): Promise<void> {
  closeSession();
  // A pending Undo or confirmation must not act on the next owner's account.
  hideToast();
  cancelConfirmation();
  await Promise.all([
    deleteStoredSession(),
    deletePersistedStores(ownerId, keepUnsentChanges ? ['cache'] : undefined),
  ]);
}

/** Best effort: if the request fails, the device still deletes the only copy of the token. */
function revokeSession({ sessionToken }: StoredSession): void {
  void api.deleteSession({ ...getSessionOptions(sessionToken), throwOnError: false });
}
