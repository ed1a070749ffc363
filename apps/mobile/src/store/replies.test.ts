import { renderHook } from '@testing-library/react-native';

import { buildSuggestion } from '../../test/factories';
import { getLastSocket } from '../../test/fakeSocket';
import { buildErrorResponse } from '../../test/httpStub';
import { runAction, startTestApp } from '../../test/testApp';
import { retryReply, sendReply, useThreadMessages } from './replies';
import { deleteSuggestions } from './suggestionActions';
import { MAX_STORED_DRAFT_LENGTH, setReplyDraft, useReplyDraft } from './unsentText';

const REPLY_ROUTE = 'POST /suggestions/:id/messages';
const row = buildSuggestion();

async function renderReplies() {
  const app = await startTestApp({ suggestions: [row] });
  const { result } = renderHook(() => ({
    messages: useThreadMessages(row.id),
    draft: useReplyDraft(row.id),
  }));
  return { ...app, result };
}

async function renderFailedReply() {
  const app = await renderReplies();
  const removeHandler = app.server.on(REPLY_ROUTE, () => buildErrorResponse(409, 'conflict'));
  await runAction(() => sendReply(row.id, 'Agreed.'));
  removeHandler();
  return app;
}

test('a reply is "sending" until the server responds', async () => {
  const { server, result } = await renderReplies();
  server.delayNextResponse(REPLY_ROUTE);

  await runAction(() => sendReply(row.id, ' Agreed.\n'));

  expect(result.current.messages).toMatchObject([{ body: 'Agreed.', deliveryStatus: 'sending' }]);
});

test('an acknowledged reply is listed once as "sent"', async () => {
  const { result } = await renderReplies();

  await runAction(() => sendReply(row.id, 'Agreed.'));

  expect(result.current.messages).toMatchObject([{ body: 'Agreed.', deliveryStatus: 'sent' }]);
});

test('a rejected reply keeps its text as "failed" across a restart', async () => {
  const { result, restartApp } = await renderFailedReply();

  await restartApp();

  expect(result.current.messages).toMatchObject([{ body: 'Agreed.', deliveryStatus: 'failed' }]);
});

test('a retry sends a failed reply', async () => {
  const { result } = await renderFailedReply();

  await runAction(() => retryReply(result.current.messages[0]!.id));

  expect(result.current.messages).toMatchObject([{ body: 'Agreed.', deliveryStatus: 'sent' }]);
});

test('a draft survives a restart', async () => {
  const { result, restartApp } = await renderReplies();
  await runAction(() => setReplyDraft(row.id, 'We could'));

  await restartApp();

  expect(result.current.draft).toBe('We could');
});

test('an oversized draft is persisted up to MAX_STORED_DRAFT_LENGTH', async () => {
  const { result, restartApp } = await renderReplies();
  await runAction(() => setReplyDraft(row.id, 'a'.repeat(MAX_STORED_DRAFT_LENGTH + 1)));

  await restartApp();

  expect(result.current.draft).toHaveLength(MAX_STORED_DRAFT_LENGTH);
});

test.each([
  ['sending a reply', () => sendReply(row.id, 'We could')],
  ['deleting the suggestion', () => deleteSuggestions([row.id])],
  [
    'a withdrawal',
    () =>
      getLastSocket().receiveEvent('suggestion:update', { suggestionIds: [row.id], deleted: true }),
  ],
])('%s clears the draft', async (_name, action) => {
  const { result } = await renderReplies();
  await runAction(() => setReplyDraft(row.id, 'We could'));

  await runAction(action);

  expect(result.current.draft).toBe('');
});
