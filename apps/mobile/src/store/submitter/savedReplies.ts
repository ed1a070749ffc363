import type { PublicThread, ResolutionStatus } from '../../api/generated';
import { createRecordStore } from './recordStore';

/** What My replies shows of a thread without a connection. Messages are never persisted. */
export interface ThreadSummary {
  suggestionId: string;
  boxSlug: string;
  question: string;
  body: string | null;
  displayName: string | null;
  resolutionStatus: ResolutionStatus;
  createdAt: string;
  /** The number of owner messages. */
  replyCount: number;
}

export interface SavedReply extends ThreadSummary {
  replyToken: string;
  savedAt: string;
  /** Kept only on the phone, because the owner gets no read receipts. */
  seenReplyCount: number;
  isDeleted: boolean;
}

/** By reply token. */
export const savedReplyStore = createRecordStore<SavedReply>('savedReply', 1);

export function summarizeThread(thread: PublicThread): ThreadSummary {
  const { suggestionId, boxSlug, question, body, displayName, resolutionStatus, createdAt } =
    thread;
  const replyCount = thread.messages.filter(({ author }) => author === 'owner').length;
  return {
    suggestionId,
    boxSlug,
    question,
    body,
    displayName,
    resolutionStatus,
    createdAt,
    replyCount,
  };
}

export function hasNewReply({ replyCount, seenReplyCount, isDeleted }: SavedReply): boolean {
  return replyCount > seenReplyCount && !isDeleted;
}

/** Returns those with a new reply first, then the most recently saved. */
export function useSavedReplies(): SavedReply[] {
  return [...savedReplyStore.useRecords()].sort(
    (first, second) =>
      Number(hasNewReply(second)) - Number(hasNewReply(first)) ||
      Date.parse(second.savedAt) - Date.parse(first.savedAt),
  );
}

/** Resolves to whether the reply token was persisted. */
export function saveReply(replyToken: string, summary: ThreadSummary): Promise<boolean> {
  return savedReplyStore.saveRecord(replyToken, {
    replyToken,
    savedAt: new Date().toISOString(),
    seenReplyCount: 0,
    ...savedReplyStore.getRecord(replyToken),
    ...summary,
    isDeleted: false,
  });
}

/** Ignores an unknown `replyToken`, so a late response cannot restore a forgotten thread. */
export function updateSavedReply(replyToken: string, changes: Partial<SavedReply>): void {
  const savedReply = savedReplyStore.getRecord(replyToken);
  if (savedReply) {
    void savedReplyStore.saveRecord(replyToken, { ...savedReply, ...changes });
  }
}
