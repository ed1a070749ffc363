import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';

import { getPublicThreadOptions } from '../../api/clients';
import { type ApiError, toApiError } from '../../api/errors';
import * as api from '../../api/generated';
import { appendMissing } from '../../offline/collections';
import { updateMessages } from './messages';
import { createRecordStore, MAX_STORED_TEXT_LENGTH } from './recordStore';

interface FollowUp {
  /** Made on the phone, so that a retry after a lost response is a replay. */
  id: string;
  replyToken: string;
  body: string;
  createdAtMs: number;
}

interface SendAttempt {
  isSending: boolean;
  error: ApiError | null;
}

export type UnsentFollowUp = FollowUp & SendAttempt;

/** The state of a follow-up that was still unconfirmed when the app last exited. */
const INTERRUPTED_ATTEMPT: SendAttempt = { isSending: false, error: null };

/** By reply token. */
const followUpDraftStore = createRecordStore<string>('followUpDraft', 1);
/** By message id. */
const unsentFollowUpStore = createRecordStore<FollowUp>('unsentFollowUp', 1);
/** By message id, in memory only. */
const useSendAttemptStore = create<Record<string, SendAttempt>>(() => ({}));

export function useFollowUpDraft(replyToken: string): string {
  return followUpDraftStore.useRecord(replyToken) ?? '';
}

export function saveFollowUpDraft(replyToken: string, text: string): Promise<boolean> {
  return text === ''
    ? followUpDraftStore.deleteRecord(replyToken)
    : followUpDraftStore.saveRecord(replyToken, text.slice(0, MAX_STORED_TEXT_LENGTH));
}

/** Returns the thread's unconfirmed follow-ups, oldest first. */
export function useUnsentFollowUps(replyToken: string): UnsentFollowUp[] {
  const attempts = useSendAttemptStore();
  return unsentFollowUpStore
    .useRecords()
    .filter((followUp) => followUp.replyToken === replyToken)
    .sort((first, second) => first.createdAtMs - second.createdAtMs)
    .map((followUp) => ({ ...followUp, ...(attempts[followUp.id] ?? INTERRUPTED_ATTEMPT) }));
}

/** Clears the draft. Never rejects: a failure shows in `useUnsentFollowUps`. */
export async function sendFollowUp(replyToken: string, body: string): Promise<void> {
  // A second tap can arrive before the render that empties the composer.
  if (followUpDraftStore.getRecord(replyToken) === undefined) return;
  const followUp = { id: createUuid(), replyToken, body, createdAtMs: Date.now() };
  void unsentFollowUpStore.saveRecord(followUp.id, followUp);
  void followUpDraftStore.deleteRecord(replyToken);
  await deliverFollowUp(followUp);
}

/** Never rejects: a failure shows in `useUnsentFollowUps`. */
export async function deliverFollowUp({ id, replyToken, body }: FollowUp): Promise<void> {
  useSendAttemptStore.setState({ [id]: { isSending: true, error: null } });
  try {
    const options = { ...getPublicThreadOptions(replyToken), body: { id, body } };
    const { data: message } = await api.sendFollowUp(options);
    updateMessages(replyToken, (messages) => appendMissing(messages, [message]));
    deleteUnsentFollowUp(id);
  } catch (error) {
    useSendAttemptStore.setState({ [id]: { isSending: false, error: toApiError(error) } });
  }
}

export function deleteUnsentFollowUp(messageId: string): void {
  if (unsentFollowUpStore.getRecord(messageId)) {
    void unsentFollowUpStore.deleteRecord(messageId);
  }
}

/** Deletes the thread's draft and its unsent follow-ups. */
export function deleteUnsentText(replyToken: string): void {
  void followUpDraftStore.deleteRecord(replyToken);
  unsentFollowUpStore
    .getRecords()
    .filter((followUp) => followUp.replyToken === replyToken)
    .forEach(({ id }) => deleteUnsentFollowUp(id));
}
