import AsyncStorage from '@react-native-async-storage/async-storage';

import * as version1 from '../../test/storageVersion1';
import { startTestApp } from '../../test/testApp';
import { useCacheStore } from './cache';
import { usePreferencesStore } from './preferences';
import { useSessionStore } from './session';
import { useUnsentTextStore } from './unsentText';

function serializeState(state: unknown) {
  return JSON.stringify({ state, version: 1 });
}

async function startOfflineFromVersion1() {
  const app = await startTestApp({
    signedIn: false,
    suggestions: Object.values(version1.cache.suggestions),
  });
  await app.setConnected(false);
  await app.services.sessionTokenStorage.writeToken('stored-token');
  await AsyncStorage.setMany({
    'unsaid.session.v1.ownerId': 'owner-1',
    'unsaid.owner.owner-1.cache': serializeState(version1.cache),
    'unsaid.owner.owner-1.writeQueue': serializeState({ writes: version1.writes }),
    'unsaid.owner.owner-1.unsentText': serializeState(version1.unsentText),
  });
  await app.restartApp();
  return app;
}

test('a version 1 session is restored', async () => {
  await startOfflineFromVersion1();

  expect(useSessionStore.getState().session).toEqual({
    ownerId: 'owner-1',
    sessionToken: 'stored-token',
  });
});

test('a version 1 cache is restored', async () => {
  await startOfflineFromVersion1();

  expect(useCacheStore.getState()).toEqual(version1.cache);
});

test('version 1 unsent text is restored', async () => {
  await startOfflineFromVersion1();

  expect(useUnsentTextStore.getState()).toEqual(version1.unsentText);
});

test('each type of version 1 write is sent on reconnect', async () => {
  const { server, setConnected } = await startOfflineFromVersion1();

  await setConnected(true);

  const requests = server.requests
    .filter(({ target }) => !target.startsWith('GET'))
    .map(({ target, body }) => [target, body]);
  // A time zone report follows them if the device's zone differs from the fixture's.
  expect(requests.slice(0, version1.writes.length)).toEqual([
    ['PATCH /account', { displayName: 'Maya R' }],
    ['POST /boxes', { id: 'box-2', question: 'Any ideas?' }],
    ['PATCH /boxes/box-2', { status: 'active', password: null }],
    ['POST /boxes/box-2/channels', { id: 'channel-2', label: 'Slack' }],
    ['DELETE /boxes/box-2/channels/channel-2', undefined],
    ['DELETE /boxes/box-2', undefined],
    ['PATCH /suggestions', { ids: ['suggestion-1'], starred: true }],
    ['POST /suggestions/suggestion-1/messages', { id: 'message-2', body: 'Agreed.' }],
    ['POST /suggestions/delete', { ids: ['suggestion-1'] }],
  ]);
});

test('version 1 preferences are restored', async () => {
  const preferences = { appearance: 'dark', crashReportsEnabled: false };
  await AsyncStorage.setItem('unsaid.preferences', serializeState(preferences));

  await usePreferencesStore.persist.rehydrate();

  expect(usePreferencesStore.getState()).toEqual(preferences);
});
