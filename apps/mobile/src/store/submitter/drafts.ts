import { createRecordStore, MAX_STORED_TEXT_LENGTH } from './recordStore';
import { generateReplyToken } from './replyToken';

export interface DraftFields {
  body: string;
  category: string | null;
  displayName: string;
}

export interface Draft extends DraftFields {
  /** The slug that opened the box. A closed box does not reveal its current one. */
  slug: string;
  question: string;
  /** Also the idempotency key of every attempt to send this draft. */
  replyToken: string;
  /** Whether a request that carried this draft ended without a definite response. */
  isDeliveryUnknown: boolean;
}

export const EMPTY_DRAFT_FIELDS: DraftFields = { body: '', category: null, displayName: '' };

/** By slug. */
export const draftStore = createRecordStore<Draft>('draft', 1);

export function isDraftEmpty({ body, category, displayName }: DraftFields): boolean {
  return body === '' && category === null && displayName === '';
}

/** Creates the draft on its first change, and deletes it once it holds nothing. */
export function updateDraft(slug: string, question: string, changes: Partial<DraftFields>): void {
  const draft = { ...(draftStore.getRecord(slug) ?? createDraft(slug, question)), ...changes };
  if (isDraftEmpty(draft) && !draft.isDeliveryUnknown) {
    discardDraft(slug);
    return;
  }
  void draftStore.saveRecord(slug, {
    ...draft,
    body: draft.body.slice(0, MAX_STORED_TEXT_LENGTH),
    displayName: draft.displayName.slice(0, MAX_STORED_TEXT_LENGTH),
  });
}

export function discardDraft(slug: string): void {
  void draftStore.deleteRecord(slug);
}

function createDraft(slug: string, question: string): Draft {
  const replyToken = generateReplyToken();
  return { ...EMPTY_DRAFT_FIELDS, slug, question, replyToken, isDeliveryUnknown: false };
}
