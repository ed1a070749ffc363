import { getErrorMessage } from '../api/errorMessages';
import type { ApiError, ApiErrorCode } from '../api/errors';
import { omitKeys } from '../offline/collections';
import type { BoxChanges, ReplyWrite, Write } from '../offline/writes';
import { getServices } from '../services';
import { createPersistedOwnerStore } from './ownerStores';
import { showToast } from './toast';

/** Ten times the longest valid reply. An unbounded paste would make the store unreadable. */
export const MAX_STORED_DRAFT_LENGTH = 20_000;

/** The input of queued box writes that the server rejected after the editor had closed. */
export interface RejectedBoxEdit {
  boxId: string;
  /** Whether the box was never created. */
  isNewBox: boolean;
  fields: BoxChanges;
  errorCode: ApiErrorCode;
  /** User-facing text. */
  errorMessage: string;
}

export interface UnsentTextState {
  /** By suggestion id. */
  replyDrafts: Record<string, string>;
  failedReplies: ReplyWrite[];
  rejectedBoxEdits: RejectedBoxEdit[];
}

/** What the owner typed that is neither on the server nor in the write queue. */
export const useUnsentTextStore = createPersistedOwnerStore<UnsentTextState>(
  { replyDrafts: {}, failedReplies: [], rejectedBoxEdits: [] },
  { name: 'unsentText', version: 1, partialize: truncateDrafts },
);

export function hasUnsentText(): boolean {
  const { replyDrafts, failedReplies, rejectedBoxEdits } = useUnsentTextStore.getState();
  return Object.keys(replyDrafts).length + failedReplies.length + rejectedBoxEdits.length > 0;
}

export function useReplyDraft(suggestionId: string): string {
  return useUnsentTextStore((state) => state.replyDrafts[suggestionId] ?? '');
}

export function setReplyDraft(suggestionId: string, text: string): void {
  useUnsentTextStore.setState(({ replyDrafts }) => ({
    replyDrafts: text
      ? { ...replyDrafts, [suggestionId]: text }
      : omitKeys(replyDrafts, [suggestionId]),
  }));
}

export function discardFailedReply(messageId: string): void {
  useUnsentTextStore.setState(({ failedReplies }) => ({
    failedReplies: failedReplies.filter(({ message }) => message.id !== messageId),
  }));
}

export function discardUnsentReplies(suggestionIds: string[]): void {
  useUnsentTextStore.setState(({ replyDrafts, failedReplies }) => ({
    replyDrafts: omitKeys(replyDrafts, suggestionIds),
    failedReplies: failedReplies.filter((reply) => !suggestionIds.includes(reply.suggestionId)),
  }));
}

export function useRejectedBoxEdits(): RejectedBoxEdit[] {
  return useUnsentTextStore((state) => state.rejectedBoxEdits);
}

export function discardRejectedBoxEdit(boxId: string): void {
  useUnsentTextStore.setState(({ rejectedBoxEdits }) => ({
    rejectedBoxEdits: rejectedBoxEdits.filter((edit) => edit.boxId !== boxId),
  }));
}

/** Tells the user that `write` was rolled back, and keeps the text that it carried. */
export function reportRejectedWrite(write: Write, error: ApiError): void {
  if (write.type === 'updateAccount' && write.changes.timeZone) {
    // The app reports the time zone by itself, so the user has nothing to correct.
    getServices().crashReporter.recordError(error);
    return;
  }
  const errorMessage = getErrorMessage(error);
  if (write.type === 'sendReply') {
    useUnsentTextStore.setState((state) => ({ failedReplies: [...state.failedReplies, write] }));
  } else if (write.type === 'createBox' || write.type === 'updateBox') {
    const { boxId, fields } = write;
    const isNewBox = write.type === 'createBox';
    addRejectedBoxEdit({ boxId, isNewBox, fields, errorCode: error.code, errorMessage });
  }
  showToast({ message: `${describeRejectedWrite(write)} ${errorMessage}` });
}

function truncateDrafts(state: UnsentTextState): UnsentTextState {
  const entries = Object.entries(state.replyDrafts).map(([id, text]) => [
    id,
    text.slice(0, MAX_STORED_DRAFT_LENGTH),
  ]);
  return { ...state, replyDrafts: Object.fromEntries(entries) };
}

function addRejectedBoxEdit(edit: RejectedBoxEdit): void {
  const { rejectedBoxEdits } = useUnsentTextStore.getState();
  const previousEdit = rejectedBoxEdits.find(({ boxId }) => boxId === edit.boxId);
  // Updates queued behind a rejected create fail with `not_found`; the create's error is the cause.
  const cause = previousEdit?.isNewBox && !edit.isNewBox ? previousEdit : edit;
  const mergedEdit = { ...cause, fields: { ...previousEdit?.fields, ...edit.fields } };
  const otherEdits = rejectedBoxEdits.filter((other) => other !== previousEdit);
  useUnsentTextStore.setState({ rejectedBoxEdits: [...otherEdits, mergedEdit] });
}

function describeRejectedWrite(write: Write): string {
  switch (write.type) {
    case 'sendReply':
      return 'Your reply wasn’t sent.';
    case 'createBox':
    case 'updateBox':
      return 'Your box wasn’t saved.';
    case 'createChannel':
      return `“${write.label}” wasn’t added.`;
    default:
      return 'A change wasn’t saved.';
  }
}
