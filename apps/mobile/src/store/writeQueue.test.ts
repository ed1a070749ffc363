import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildSuggestion } from '../../test/factories';
import { buildErrorResponse, StubResponse } from '../../test/httpStub';
import { renderInboxHooks } from '../../test/renderInboxHooks';
import { advanceTime, getToast, runAction } from '../../test/testApp';
import { MAX_JSON_LENGTH } from '../offline/trimCache';
import { sendReply } from './replies';
import { deleteSuggestions, updateSuggestions } from './suggestionActions';
import { useUnsentTextStore } from './unsentText';

const OUTAGE_DURATION_MS = 300_000;

const olderRow = buildSuggestion();
const row = buildSuggestion();
const suggestions = [row, olderRow];

function starRow() {
  return runAction(() => updateSuggestions([row.id], { starred: true }));
}

async function restartWithOfflineWrites() {
  const app = await renderInboxHooks({ suggestions });
  await app.setConnected(false);
  await starRow();
  await runAction(() => sendReply(row.id, 'Agreed.'));
  await runAction(() => deleteSuggestions([olderRow.id]));
  await app.restartApp();
  return app;
}

test('offline writes are still shown after a restart', async () => {
  const { inbox } = await restartWithOfflineWrites();

  expect(inbox.current).toMatchObject({
    rows: [{ id: row.id, starred: true, replied: true }],
    unreadCount: 1,
    pendingWriteCount: 3,
  });
});

test('offline writes are sent exactly once and in order after a restart', async () => {
  const { server, inbox, setConnected, restartApp } = await restartWithOfflineWrites();

  await setConnected(true);
  await restartApp();

  const targets = server.requests.map((request) => request.target);
  expect(targets.filter((target) => !target.startsWith('GET'))).toEqual([
    'PATCH /suggestions',
    `POST /suggestions/${row.id}/messages`,
    'POST /suggestions/delete',
  ]);
  expect(inbox.current.pendingWriteCount).toBe(0);
});

test('a write waits for the response to the previous one', async () => {
  const { server } = await renderInboxHooks({ suggestions });
  server.delayNextResponse('PATCH /suggestions');

  await starRow();
  await runAction(() => deleteSuggestions([row.id]));

  expect(server.getRequests('POST /suggestions/delete')).toEqual([]);
});

test('a reply whose response was lost is resent with the same id', async () => {
  const { server } = await renderInboxHooks({ suggestions });
  server.dropNextResponse('POST /suggestions/:id/messages');

  await runAction(() => sendReply(row.id, 'Agreed.'));
  await advanceTime(5_000);

  const requests = server.getRequests('POST /suggestions/:id/messages');
  expect(requests).toHaveLength(2);
  expect(requests[1]?.body).toEqual(requests[0]?.body);
});

test('a 5xx is retried with exponential backoff while the change stays shown', async () => {
  const { server, inbox } = await renderInboxHooks({ suggestions });
  server.on('PATCH /suggestions', () => buildErrorResponse(500, 'internal_error'));

  await starRow();
  await advanceTime(1_000 + 2_000 + 4_000);

  expect(server.getRequests('PATCH /suggestions')).toHaveLength(4);
  expect(inbox.current.rows[0]?.starred).toBe(true);
});

test.each([
  [500, 'internal_error'],
  [503, 'service_unavailable'],
] as const)('a write stays queued throughout an outage with status %d', async (status, code) => {
  const { server, inbox } = await renderInboxHooks({ suggestions });
  server.on('PATCH /suggestions', () => buildErrorResponse(status, code));

  await starRow();
  await advanceTime(OUTAGE_DURATION_MS);

  expect(inbox.current.pendingWriteCount).toBe(1);
});

test('a reply that exceeds the size limit of the queue is rejected and keeps its text', async () => {
  const { inbox, setConnected } = await renderInboxHooks({ suggestions });
  await setConnected(false);
  const body = 'a'.repeat(1_000);
  await runAction(() => sendReply(row.id, 'b'.repeat(MAX_JSON_LENGTH - body.length)));

  await runAction(() => sendReply(row.id, body));

  expect(inbox.current.pendingWriteCount).toBe(1);
  expect(useUnsentTextStore.getState().failedReplies).toMatchObject([{ message: { body } }]);
  expect(getToast()?.message).toContain('Too many changes');
});

test('a reconnect does not shorten the backoff', async () => {
  const { server } = await renderInboxHooks({ suggestions });
  server.on('PATCH /suggestions', () => new StubResponse(502, 'Bad Gateway'));

  await starRow();
  await advanceTime(1_000 + 2_000 + 4_000);

  expect(server.getRequests('PATCH /suggestions')).toHaveLength(4);
});

test('a 429 is retried once per retryAfterSeconds', async () => {
  const { server } = await renderInboxHooks({ suggestions });
  const response = buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 30 });
  server.on('PATCH /suggestions', () => response);

  await starRow();
  await advanceTime(30_000);

  expect(server.getRequests('PATCH /suggestions')).toHaveLength(2);
});

test('a rejected write is rolled back with a message', async () => {
  const { server, inbox } = await renderInboxHooks({ suggestions });
  server.on('PATCH /suggestions', () => buildErrorResponse(422, 'validation_failed'));

  await runAction(() => updateSuggestions([row.id], { read: true }));

  expect(inbox.current).toMatchObject({ rows: suggestions, unreadCount: 2, pendingWriteCount: 0 });
  expect(getToast()?.message).toContain('A change wasn’t saved.');
});

test('a rejected write does not block later writes', async () => {
  const { server, setConnected } = await restartWithOfflineWrites();
  server.on('PATCH /suggestions', () => buildErrorResponse(422, 'validation_failed'));

  await setConnected(true);

  expect(server.suggestions).toMatchObject([{ id: row.id, starred: false, replied: true }]);
});

test('a write that cannot be persisted is reported and still sent', async () => {
  const { server } = await renderInboxHooks({ suggestions });
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

  await starRow();

  expect(getToast()?.message).toContain('couldn’t save to this phone');
  expect(server.suggestions[0]?.starred).toBe(true);
});
