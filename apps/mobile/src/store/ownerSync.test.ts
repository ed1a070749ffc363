import { AppState } from 'react-native';

import {
  BOX_ID,
  buildAccount,
  buildSuggestion,
  buildSuggestions,
  getIds,
} from '../../test/factories';
import { getLastSocket } from '../../test/fakeSocket';
import { buildErrorResponse } from '../../test/httpStub';
import { renderInboxHooks } from '../../test/renderInboxHooks';
import { advanceTime, getToast, runAction, startTestApp, waitForRefresh } from '../../test/testApp';
import { PAGE_SIZE } from '../api/suggestionPages';
import { getDeviceTimeZone } from './account';
import { createBox } from './boxes';
import { loadNextPage } from './inbox';
import { POLL_INTERVAL_MS } from './refreshTriggers';
import { signOut, useSessionStore } from './session';

function reconnectSocket() {
  getLastSocket().disconnect('transport close');
  getLastSocket().connect();
}

function enterForeground() {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  listener?.('active');
}

test.each([
  ['its event', () => getLastSocket().receiveEvent('suggestion:new')],
  ['a socket reconnect', reconnectSocket],
  ['a return to the foreground', enterForeground],
  ['the poll interval', () => advanceTime(POLL_INTERVAL_MS)],
])('a new suggestion appears after %s', async (_name, triggerRefresh) => {
  const { server, inbox } = await renderInboxHooks();
  const row = buildSuggestion();
  server.addSuggestions([row]);

  await triggerRefresh();
  await waitForRefresh();

  expect(inbox.current).toMatchObject({ rows: [row], unreadCount: 1 });
});

test('a burst of 100 events causes one refresh', async () => {
  const { server } = await startTestApp();

  for (const { id } of buildSuggestions(100)) {
    getLastSocket().receiveEvent('suggestion:new', { suggestionId: id });
  }
  await waitForRefresh();

  expect(server.getRequests('GET /suggestions')).toHaveLength(1);
});

test('a deletion event removes a row beyond the first page', async () => {
  const suggestions = buildSuggestions(PAGE_SIZE + 10);
  const { inbox } = await renderInboxHooks({ suggestions });
  await runAction(loadNextPage);
  const event = { suggestionIds: getIds(suggestions).slice(-1), deleted: true };

  await runAction(() => getLastSocket().receiveEvent('suggestion:update', event));

  expect(inbox.current.rows).toEqual(suggestions.slice(0, -1));
});

test('a poll updates a row beyond the first page that another device changed', async () => {
  const suggestions = buildSuggestions(PAGE_SIZE + 1);
  const { server, inbox } = await renderInboxHooks({ suggestions });
  await runAction(loadNextPage);
  server.updateSuggestions(getIds(suggestions).slice(-1), { read: true });

  await advanceTime(POLL_INTERVAL_MS);

  expect(inbox.current.rows[PAGE_SIZE]?.read).toBe(true);
});

describe('the owner socket', () => {
  test('authenticates with the session token', async () => {
    await startTestApp();

    expect(getLastSocket().options.auth).toEqual({ sessionToken: 'session-1' });
  });

  test('joins the room of each box once, including a new box', async () => {
    await startTestApp();

    await createBox('box-2', { question: 'Any ideas?' });
    await waitForRefresh();

    expect(getLastSocket().sentEvents).toEqual([
      ['box:join', { boxId: BOX_ID }],
      ['box:join', { boxId: 'box-2' }],
    ]);
  });

  test('rejoins after a reconnect', async () => {
    await startTestApp();

    reconnectSocket();
    await waitForRefresh();

    expect(getLastSocket().sentEvents).toHaveLength(2);
  });

  test('causes a sign-out when the server disconnects a revoked session', async () => {
    const { server } = await startTestApp();
    server.on('GET /account', () => buildErrorResponse(401, 'unauthorized'));

    getLastSocket().disconnect('io server disconnect');
    await waitForRefresh();

    expect(useSessionStore.getState().status).toBe('signedOut');
  });

  test('reconnects at the next poll when the server disconnects a valid session', async () => {
    await startTestApp();

    getLastSocket().disconnect('io server disconnect');
    await advanceTime(POLL_INTERVAL_MS);

    expect(getLastSocket().connected).toBe(true);
  });
});

test('signing out closes the socket and stops polling', async () => {
  const { server } = await startTestApp();

  await signOut();
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(getLastSocket().connected).toBe(false);
  expect(server.getRequests('GET /:resource')).toEqual([]);
});

describe('the device time zone', () => {
  test('is reported if the account has another', async () => {
    const account = buildAccount({ timeZone: 'Antarctica/Troll' });

    const { server } = await startTestApp({ account });

    expect(server.account.timeZone).toBe(getDeviceTimeZone());
  });

  test('causes no message if the server rejects it', async () => {
    const account = buildAccount({ timeZone: 'Antarctica/Troll' });
    const { server, signIn } = await startTestApp({ account, signedIn: false });
    server.on('PATCH /account', () => buildErrorResponse(422, 'validation_failed'));

    await signIn();

    expect(server.getRequests('PATCH /account')).toHaveLength(1);
    expect(getToast()).toBeNull();
  });

  test('does not overwrite a zone that another device reported later', async () => {
    const { server } = await startTestApp();
    server.account.timeZone = 'Antarctica/Troll';

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(server.getRequests('PATCH /account')).toEqual([]);
  });
});
