import { openThreadSocket } from '../realtime/threadSocket';
import type { Unsubscribe } from '../services';
import { subscribeToRefreshTriggers } from './refreshTriggers';

/** Calls `refetch` whenever a submitter's open thread may be stale. */
export function subscribeToPublicThread(replyToken: string, refetch: () => void): Unsubscribe {
  const socket = openThreadSocket(replyToken, refetch);
  const unsubscribe = subscribeToRefreshTriggers(() => {
    socket.reconnect();
    refetch();
  });
  return () => {
    unsubscribe();
    socket.close();
  };
}
