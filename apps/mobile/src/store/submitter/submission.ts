import { getPublicBoxOptions } from '../../api/clients';
import { hasErrorCode, toApiError } from '../../api/errors';
import { type PublicBox, submitSuggestion } from '../../api/generated';
import { normalizeText } from '../../format/text';
import { type Draft, type DraftFields, draftStore, EMPTY_DRAFT_FIELDS } from './drafts';
import { saveFollowUpDraft } from './followUps';
import { saveReply, summarizeThread, type ThreadSummary } from './savedReplies';
import { fetchThread } from './threads';

export interface Delivery {
  replyToken: string;
  /** False if the phone could not persist the reply token. */
  isSaved: boolean;
  /** Whether the text changed after it was delivered. The new text is now the follow-up draft. */
  hasUnsentEdits: boolean;
  /** Whether the delivered version has a name that was then removed from the draft. */
  hasRemovedName: boolean;
}

interface SubmissionTokens {
  accessToken?: string;
  channelToken?: string;
}

/** Returns what is sent of `fields`. The box may have changed since the draft was written. */
export function getSubmittedFields(box: PublicBox, fields: DraftFields): DraftFields {
  return {
    body: normalizeText(fields.body),
    category: box.categories.find((category) => category === fields.category) ?? null,
    displayName: box.identityMode === 'optional_name' ? normalizeText(fields.displayName) : '',
  };
}

/** Keeps the draft on every failure. Calling it again after a lost response is a replay. */
export async function sendDraft(
  box: PublicBox,
  draft: Draft,
  tokens: SubmissionTokens,
): Promise<Delivery> {
  await setDeliveryUnknown(draft.slug, true);
  try {
    return await completeDelivery(draft, await postSuggestion(box, draft, tokens));
  } catch (error) {
    if (hasErrorCode(error, 'reply_token_conflict')) {
      return confirmDelivery(draft);
    }
    if (isClientError(error)) {
      await setDeliveryUnknown(draft.slug, draft.isDeliveryUnknown);
    }
    throw error;
  }
}

/**
 * Resolves to the delivery of a draft whose response was lost, or to null if there is none.
 * This needs no open box and no gate: the draft itself may have filled the box.
 */
export async function recoverDelivery(slug: string): Promise<Delivery | null> {
  const draft = draftStore.getRecord(slug);
  if (!draft?.isDeliveryUnknown) return null;
  try {
    return await confirmDelivery(draft);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await setDeliveryUnknown(slug, false);
    return null;
  }
}

async function postSuggestion(
  box: PublicBox,
  draft: Draft,
  tokens: SubmissionTokens,
): Promise<ThreadSummary> {
  const { body, category, displayName } = getSubmittedFields(box, draft);
  const { replyToken } = draft;
  const { data } = await submitSuggestion({
    ...getPublicBoxOptions(box.slug),
    body: { replyToken, body, category, displayName: displayName || null, ...tokens },
  });
  return {
    suggestionId: data.suggestionId,
    boxSlug: box.slug,
    question: box.question,
    body,
    displayName: displayName || null,
    resolutionStatus: 'open',
    createdAt: new Date().toISOString(),
    replyCount: 0,
  };
}

async function confirmDelivery(draft: Draft): Promise<Delivery> {
  return completeDelivery(draft, summarizeThread(await fetchThread(draft.replyToken)));
}

async function completeDelivery(
  { slug, replyToken }: Draft,
  summary: ThreadSummary,
): Promise<Delivery> {
  const isSaved = await saveReply(replyToken, summary);
  const latestFields = draftStore.getRecord(slug) ?? EMPTY_DRAFT_FIELDS;
  const latestBody = normalizeText(latestFields.body);
  const hasRemovedName = summary.displayName !== null && latestFields.displayName.trim() === '';
  const hasUnsentEdits = latestBody !== '' && latestBody !== summary.body;
  if (hasUnsentEdits) {
    await saveFollowUpDraft(replyToken, latestBody);
  }
  // Until the reply is persisted, the draft holds the only stored copy of the reply token.
  if (isSaved) {
    await draftStore.deleteRecord(slug);
  }
  return { replyToken, isSaved, hasUnsentEdits, hasRemovedName };
}

async function setDeliveryUnknown(slug: string, isDeliveryUnknown: boolean): Promise<void> {
  const draft = draftStore.getRecord(slug);
  if (draft) {
    await draftStore.saveRecord(slug, { ...draft, isDeliveryUnknown });
  }
}

function isClientError(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== null && status < 500;
}
