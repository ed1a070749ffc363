import { getLastSocket } from '../../test/fakeSocket';
import { advanceTime, startTestApp, waitForRefresh } from '../../test/testApp';
import { subscribeToPublicThread } from './publicThreadUpdates';
import { POLL_INTERVAL_MS } from './refreshTriggers';

async function startSubscription() {
  await startTestApp();
  const refetch = jest.fn();
  const unsubscribe = subscribeToPublicThread('reply-token', refetch);
  await waitForRefresh();
  refetch.mockClear();
  return { refetch, unsubscribe, socket: getLastSocket() };
}

test('joins the thread on a separate connection without the owner’s session token', async () => {
  const { socket } = await startSubscription();

  expect(socket.options).toMatchObject({ auth: undefined, forceNew: true });
  expect(socket.sentEvents).toEqual([['thread:join', { replyToken: 'reply-token' }]]);
});

test.each(['message:new', 'suggestion:update'])('refetches on %s', async (eventName) => {
  const { refetch, socket } = await startSubscription();

  socket.receiveEvent(eventName);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('rejoins and refetches after a reconnect', async () => {
  const { refetch, socket } = await startSubscription();

  socket.disconnect('transport close');
  socket.connect();
  await waitForRefresh();

  expect(socket.sentEvents).toHaveLength(2);
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('refetches at the poll interval', async () => {
  const { refetch } = await startSubscription();

  await advanceTime(POLL_INTERVAL_MS);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('unsubscribing closes the socket and stops polling', async () => {
  const { refetch, unsubscribe, socket } = await startSubscription();

  unsubscribe();
  await advanceTime(POLL_INTERVAL_MS);

  expect(socket.connected).toBe(false);
  expect(refetch).not.toHaveBeenCalled();
});
