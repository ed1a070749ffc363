import { create } from 'zustand';

import type { Message } from '../../api/generated';
import { omitKeys } from '../../offline/collections';

/** By reply token, in memory only. */
const useMessagesStore = create<Record<string, Message[]>>(() => ({}));

/** Returns undefined until the thread has been loaded. */
export function useMessages(replyToken: string): Message[] | undefined {
  return useMessagesStore((state) => state[replyToken]);
}

export function updateMessages(
  replyToken: string,
  getUpdatedMessages: (messages: Message[]) => Message[],
): void {
  useMessagesStore.setState((state) => ({
    [replyToken]: getUpdatedMessages(state[replyToken] ?? []),
  }));
}

export function deleteMessages(replyToken: string): void {
  useMessagesStore.setState((state) => omitKeys(state, [replyToken]), true);
}
