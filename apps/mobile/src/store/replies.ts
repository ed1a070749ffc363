import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Message } from '../api/generated';
import { normalizeText } from '../format/text';
import { appendMissing } from '../offline/collections';
import { useOptimisticData } from './optimisticData';
import { discardFailedReply, setReplyDraft, useUnsentTextStore } from './unsentText';
import { enqueueWrite, useWriteQueueStore } from './writeQueue';

export interface ThreadMessage extends Message {
  deliveryStatus: 'sending' | 'sent' | 'failed';
}

/** The thread's messages in order, followed by its queued and its failed replies. */
export function useThreadMessages(suggestionId: string): ThreadMessage[] {
  const messages = useOptimisticData((data) => data.threads[suggestionId]?.messages);
  const writes = useWriteQueueStore((state) => state.writes);
  const failedReplies = useUnsentTextStore((state) => state.failedReplies);

  return useMemo(() => {
    const queuedIds = writes.flatMap((write) =>
      write.type === 'sendReply' ? write.message.id : [],
    );
    const threadMessages = (messages ?? []).map<ThreadMessage>((message) => ({
      ...message,
      deliveryStatus: queuedIds.includes(message.id) ? 'sending' : 'sent',
    }));
    const failedMessages = failedReplies
      .filter((reply) => reply.suggestionId === suggestionId)
      .map<ThreadMessage>(({ message }) => ({ ...message, deliveryStatus: 'failed' }));
    return appendMissing(threadMessages, failedMessages);
  }, [suggestionId, messages, writes, failedReplies]);
}

/** Queues `text` as a reply and clears the thread's draft. */
export function sendReply(suggestionId: string, text: string): void {
  const createdAt = new Date().toISOString();
  enqueueWrite({
    type: 'sendReply',
    suggestionId,
    message: { id: createUuid(), author: 'owner', body: normalizeText(text), createdAt },
  });
  setReplyDraft(suggestionId, '');
}

export function retryReply(messageId: string): void {
  const { failedReplies } = useUnsentTextStore.getState();
  const reply = failedReplies.find(({ message }) => message.id === messageId);
  if (reply) {
    enqueueWrite(reply);
    discardFailedReply(messageId);
  }
}
