import { getPublicThreadOptions } from '../../api/clients';
import { hasErrorCode } from '../../api/errors';
import * as api from '../../api/generated';
import { appendMissing } from '../../offline/collections';
import { discardDraft, draftStore } from './drafts';
import { deleteUnsentFollowUp, deleteUnsentText } from './followUps';
import { deleteMessages, updateMessages } from './messages';
import { savedReplyStore, saveReply, summarizeThread, updateSavedReply } from './savedReplies';

/** By reply token. Only the latest request may commit, because responses can arrive out of order. */
const latestRequests = new Map<string, Promise<api.PublicThread>>();

export async function fetchThread(replyToken: string): Promise<api.PublicThread> {
  const { data } = await api.getPublicThread(getPublicThreadOptions(replyToken));
  return data;
}

/** Saves a typed reply token on the phone. Rejects with `not_found` if it has no thread. */
export async function importThread(replyToken: string): Promise<void> {
  const thread = await fetchThread(replyToken);
  await saveReply(replyToken, summarizeThread(thread));
  commitMessages(replyToken, thread.messages);
}

/** A thread that no longer exists is marked as deleted. Any other failure rejects. */
export async function refreshThread(replyToken: string): Promise<void> {
  const request = fetchThread(replyToken);
  latestRequests.set(replyToken, request);
  try {
    const thread = await request;
    if (latestRequests.get(replyToken) === request) {
      updateSavedReply(replyToken, { ...summarizeThread(thread), isDeleted: false });
      commitMessages(replyToken, thread.messages);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    updateSavedReply(replyToken, { isDeleted: true });
  }
}

/** Sequential, so that an outage or a rate limit ends the refresh after one request. */
export async function refreshSavedThreads(): Promise<void> {
  for (const { replyToken, isDeleted } of savedReplyStore.getRecords()) {
    if (!isDeleted) await refreshThread(replyToken);
  }
}

/** Deletes everything that the phone holds about the thread. The server keeps it. */
export function forgetThread(replyToken: string): void {
  latestRequests.delete(replyToken);
  void savedReplyStore.deleteRecord(replyToken);
  deleteUnsentText(replyToken);
  deleteMessages(replyToken);
  const draft = draftStore.getRecords().find((candidate) => candidate.replyToken === replyToken);
  if (draft) discardDraft(draft.slug);
}

/** Deletes the suggestion and its thread from the server and from the phone. */
export async function withdrawSuggestion(replyToken: string): Promise<void> {
  await api.withdrawSuggestion(getPublicThreadOptions(replyToken));
  forgetThread(replyToken);
}

function commitMessages(replyToken: string, fetchedMessages: api.Message[]): void {
  // A follow-up confirmed during the request is absent from its response.
  updateMessages(replyToken, (messages) => appendMissing(fetchedMessages, messages));
  fetchedMessages.forEach(({ id }) => deleteUnsentFollowUp(id));
}
