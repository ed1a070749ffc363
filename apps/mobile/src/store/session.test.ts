import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAccount, buildSuggestion } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { buildErrorResponse } from '../../test/httpStub';
import { renderInboxHooks } from '../../test/renderInboxHooks';
import { dumpStorage, getToast, runAction, startTestApp } from '../../test/testApp';
import type { AppleCredential } from '../services';
import { getDeviceTimeZone } from './account';
import { requestConfirmation } from './confirmation';
import { refreshOwnerData } from './refresh';
import {
  deleteAccount,
  signInWithAppleId,
  signInWithToken,
  signOut,
  useSessionStore,
} from './session';
import { updateSuggestions } from './suggestionActions';
import { setReplyDraft } from './unsentText';

const suggestion = buildSuggestion();
const secondOwner = { account: buildAccount({ id: 'owner-2' }), boxes: [] };

function getStatus() {
  return useSessionStore.getState().status;
}

function startWithApple(credential: AppleCredential | null) {
  const appleSignIn = { Button: () => null, requestCredential: async () => credential };
  return startTestApp({ signedIn: false, services: createFakeServices({ appleSignIn }) });
}

async function expireSessionWithQueuedWrite() {
  const app = await renderInboxHooks({ suggestions: [suggestion] });
  const removeHandler = app.server.on('PATCH /suggestions', () =>
    buildErrorResponse(401, 'unauthorized'),
  );
  await runAction(() => updateSuggestions([suggestion.id], { starred: true }));
  removeHandler();
  app.server.requests = [];
  return app;
}

describe('signing in', () => {
  test('a sign-in token is sent with the time zone', async () => {
    const { server } = await startTestApp({ signedIn: false });

    await signInWithToken('token');

    expect(server.requests[0]?.body).toEqual({ token: 'token', timeZone: getDeviceTimeZone() });
    expect(getStatus()).toBe('signedIn');
  });

  test('an invalid sign-in token leaves the current session intact', async () => {
    const { server } = await startTestApp();
    server.on('POST /auth/verify', () => buildErrorResponse(400, 'invalid_sign_in_token'));

    await expect(signInWithToken('used')).rejects.toMatchObject({ code: 'invalid_sign_in_token' });

    expect(getStatus()).toBe('signedIn');
  });

  test('an Apple credential signs in', async () => {
    await startWithApple({
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'nonce',
      displayName: null,
    });

    await signInWithAppleId();

    expect(getStatus()).toBe('signedIn');
  });

  test('a cancelled Apple sign-in sends no request', async () => {
    const { server } = await startWithApple(null);

    await signInWithAppleId();

    expect(server.requests).toEqual([]);
  });
});

describe('restoring', () => {
  test('an offline cold start shows the cached boxes and inbox', async () => {
    const { inbox, setConnected, restartApp } = await renderInboxHooks({
      suggestions: [suggestion],
    });
    await setConnected(false);

    await restartApp();

    expect(inbox.current).toMatchObject({ status: 'ready', ids: [suggestion.id], unreadCount: 1 });
  });

  test('the session token is not written to AsyncStorage', async () => {
    const { services } = await startTestApp();

    expect(await services.sessionTokenStorage.readToken()).toBe('session-1');
    expect(await dumpStorage()).not.toContain('session-1');
  });

  test('a reinstall starts signed out and deletes the surviving token', async () => {
    const { services, restartApp } = await startTestApp();
    await AsyncStorage.clear();

    await restartApp();

    expect(getStatus()).toBe('signedOut');
    expect(await services.sessionTokenStorage.readToken()).toBeNull();
  });

  test('an unreadable Keychain starts signed out and is reported', async () => {
    const { services, restartApp } = await startTestApp();
    const error = new Error('Keychain unavailable.');
    jest.mocked(services.sessionTokenStorage.readToken).mockRejectedValue(error);

    await restartApp();

    expect(getStatus()).toBe('signedOut');
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });
});

describe('a 401', () => {
  test('signs out with a message and deletes the cache', async () => {
    await expireSessionWithQueuedWrite();

    expect(getStatus()).toBe('signedOut');
    expect(getToast()?.message).toContain('signed out');
    expect(await dumpStorage()).not.toContain(suggestion.body);
  });

  test('cancels an open confirmation', async () => {
    const answer = requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' });

    await expireSessionWithQueuedWrite();

    expect(await answer).toBe(false);
  });

  test('keeps the queue for the same owner', async () => {
    const { server, signIn } = await expireSessionWithQueuedWrite();

    await signIn();

    expect(server.suggestions[0]?.starred).toBe(true);
  });

  test('does not pass the queue to another owner', async () => {
    const { server, inbox, signIn } = await expireSessionWithQueuedWrite();
    server.setFixtures(secondOwner);

    await signIn();

    expect(inbox.current.pendingWriteCount).toBe(0);
    expect(server.getRequests('PATCH /suggestions')).toEqual([]);
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { server } = await startTestApp();

    await runAction(signOut);

    const [request] = server.getRequests('DELETE /auth/session');
    expect(request?.headers.Authorization).toBe('Bearer session-1');
  });

  test('deletes the token, cache, queue and drafts while offline', async () => {
    const { services, setConnected } = await startTestApp({ suggestions: [suggestion] });
    await setConnected(false);
    updateSuggestions([suggestion.id], { starred: true });
    setReplyDraft(suggestion.id, 'Draft');

    await runAction(signOut);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await services.sessionTokenStorage.readToken()).toBeNull();
  });

  test('a second owner never sees the first owner’s data, even from a late response', async () => {
    const { server, renders, signIn } = await renderInboxHooks({ suggestions: [suggestion] });
    const releaseResponse = server.delayNextResponse('GET /suggestions');
    await runAction(() => void refreshOwnerData());
    await runAction(signOut);
    server.setFixtures(secondOwner);
    renders.length = 0;

    await signIn();
    await runAction(releaseResponse);

    expect(renders.flatMap(({ rows, boxes }) => [...rows, ...boxes])).toEqual([]);
    expect(await dumpStorage()).not.toContain(suggestion.body);
  });
});

describe('deleting the account', () => {
  test('signs out and deletes the owner’s data from the device', async () => {
    await startTestApp({ suggestions: [suggestion] });

    await deleteAccount();

    expect(getStatus()).toBe('signedOut');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('rejects while offline and is not queued', async () => {
    const { server, setConnected } = await startTestApp();
    await setConnected(false);

    await expect(deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    await setConnected(true);

    expect(server.getRequests('DELETE /account')).toEqual([]);
  });
});
