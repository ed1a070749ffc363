import { renderHook } from '@testing-library/react-native';

import { buildMessage } from '../../../test/factories';
import { buildPublicThread, startSubmitterApp, THREAD_ROUTE } from '../../../test/submitterApp';
import { advanceTime, dumpStorage } from '../../../test/testApp';
import { saveFollowUpDraft, sendFollowUp, useUnsentFollowUps } from './followUps';
import { useMessages } from './messages';
import { generateReplyToken } from './replyToken';
import { savedReplyStore } from './savedReplies';
import { forgetThread, importThread, refreshThread } from './threads';

const FOLLOW_UP_ROUTE = 'POST /public/thread/messages';
const FOLLOW_UP_BODY = 'Any news?';

/** Starts with a saved thread whose composer holds `FOLLOW_UP_BODY`. */
async function startWithThread() {
  const app = await startSubmitterApp();
  const replyToken = generateReplyToken();
  app.server.on<{ id: string; body: string }>(FOLLOW_UP_ROUTE, ({ body }) =>
    buildMessage({ ...body, author: 'submitter' }),
  );
  await importThread(replyToken);
  await saveFollowUpDraft(replyToken, FOLLOW_UP_BODY);

  /** Returns a function that delivers the response and waits for the refresh to end. */
  async function startSlowRefresh() {
    const releaseResponse = app.server.delayNextResponse(THREAD_ROUTE);
    const refresh = refreshThread(replyToken);
    await advanceTime();
    return async () => {
      releaseResponse();
      await refresh;
    };
  }

  return { ...app, replyToken, startSlowRefresh };
}

test('a thread forgotten during a slow refresh leaves nothing in storage', async () => {
  const { replyToken, startSlowRefresh } = await startWithThread();
  const finishRefresh = await startSlowRefresh();

  forgetThread(replyToken);
  await finishRefresh();

  expect(await dumpStorage()).not.toContain('unsaid.submitter');
});

test('a slow refresh does not undo a newer one', async () => {
  const { server, replyToken, startSlowRefresh } = await startWithThread();
  const finishRefresh = await startSlowRefresh();
  server.on(THREAD_ROUTE, () => buildPublicThread({ resolutionStatus: 'done' }));

  await refreshThread(replyToken);
  await finishRefresh();

  expect(savedReplyStore.getRecord(replyToken)?.resolutionStatus).toBe('done');
});

test('a follow-up sent during a slow refresh stays in the thread', async () => {
  const { replyToken, startSlowRefresh } = await startWithThread();
  const finishRefresh = await startSlowRefresh();

  await sendFollowUp(replyToken, FOLLOW_UP_BODY);
  await finishRefresh();

  const { result } = renderHook(() => useMessages(replyToken));
  expect(result.current).toMatchObject([{ body: FOLLOW_UP_BODY }]);
});

test('a refresh confirms a follow-up whose response was lost', async () => {
  const { server, replyToken } = await startWithThread();
  server.dropNextResponse(FOLLOW_UP_ROUTE);
  await sendFollowUp(replyToken, FOLLOW_UP_BODY);
  const messages = server
    .getRequests(FOLLOW_UP_ROUTE)
    .map(({ body }) => buildMessage(body as object));
  server.on(THREAD_ROUTE, () => buildPublicThread({ messages }));

  await refreshThread(replyToken);

  expect(renderHook(() => useUnsentFollowUps(replyToken)).result.current).toEqual([]);
});

test('a double tap sends one follow-up', async () => {
  const { server, replyToken } = await startWithThread();

  await Promise.all([
    sendFollowUp(replyToken, FOLLOW_UP_BODY),
    sendFollowUp(replyToken, FOLLOW_UP_BODY),
  ]);

  expect(server.getRequests(FOLLOW_UP_ROUTE)).toHaveLength(1);
});
