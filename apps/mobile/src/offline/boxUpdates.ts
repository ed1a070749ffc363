import type { Account, Box, EffectiveState } from '../api/generated';
import { appendMissing, applyPatch, upsertById } from './collections';
import type { OwnerBox, OwnerChannel, OwnerData } from './ownerData';
import { evictSuggestions } from './suggestionUpdates';
import type { BoxChanges, NewBoxFields } from './writes';

const NEW_BOX_DEFAULTS: Omit<OwnerBox, 'id' | 'question' | 'createdAt' | 'updatedAt'> = {
  slug: null,
  url: null,
  description: '',
  categories: [],
  status: 'draft',
  effectiveState: 'draft',
  identityMode: 'anonymous',
  hasPassword: false,
  emailMode: 'off',
  allowedDomains: [],
  maxSubmissions: null,
  expiresAt: null,
  brandColor: null,
  logoUrl: null,
  blockedWords: [],
  submissionCount: 0,
  monthSubmissionCount: 0,
  unreadCount: 0,
  flaggedCount: 0,
  channels: [],
};

/** Replaces the box list, and evicts the suggestions of every box that is not in it. */
export function replaceBoxes(data: OwnerData, boxes: OwnerBox[]): OwnerData {
  const boxIds = new Set(boxes.map((box) => box.id));
  const orphanIds = Object.values(data.suggestions)
    .filter((suggestion) => !boxIds.has(suggestion.boxId))
    .map((suggestion) => suggestion.id);
  return evictSuggestions({ ...data, boxes }, orphanIds);
}

export function upsertBox(data: OwnerData, box: Box): OwnerData {
  return mapBox(addMissingBox(data, box), box.id, () => box);
}

export function addPendingBox(
  data: OwnerData,
  id: string,
  fields: NewBoxFields,
  createdAt: string,
): OwnerData {
  const { question } = fields;
  const emptyBox = { ...NEW_BOX_DEFAULTS, id, question, createdAt, updatedAt: createdAt };
  return addMissingBox(data, applyBoxChanges(emptyBox, fields, data.account));
}

export function patchBox(data: OwnerData, boxId: string, changes: BoxChanges): OwnerData {
  return mapBox(data, boxId, (box) => applyBoxChanges(box, changes, data.account));
}

export function removeBox(data: OwnerData, boxId: string): OwnerData {
  const remainingBoxes = data.boxes.filter((box) => box.id !== boxId);
  return replaceBoxes(data, remainingBoxes);
}

export function removeLogo(data: OwnerData, boxId: string): OwnerData {
  return mapBox(data, boxId, (box) => ({ ...box, logoUrl: null }));
}

export function addChannel(data: OwnerData, boxId: string, id: string, label: string): OwnerData {
  const channel: OwnerChannel = {
    id,
    label,
    kind: 'custom',
    token: null,
    url: null,
    openCount: 0,
    submitCount: 0,
  };
  return mapChannels(data, boxId, (channels) => appendMissing(channels, [channel]));
}

export function upsertChannel(data: OwnerData, boxId: string, channel: OwnerChannel): OwnerData {
  return mapChannels(data, boxId, (channels) => upsertById(channels, channel));
}

export function removeChannel(data: OwnerData, boxId: string, channelId: string): OwnerData {
  return mapChannels(data, boxId, (channels) => channels.filter(({ id }) => id !== channelId));
}

/** Prepends `box`, because the server lists boxes newest first. */
function addMissingBox(data: OwnerData, box: OwnerBox): OwnerData {
  const isListed = data.boxes.some(({ id }) => id === box.id);
  return isListed ? data : { ...data, boxes: [box, ...data.boxes] };
}

function mapBox(data: OwnerData, boxId: string, update: (box: OwnerBox) => OwnerBox): OwnerData {
  return { ...data, boxes: data.boxes.map((box) => (box.id === boxId ? update(box) : box)) };
}

function mapChannels(
  data: OwnerData,
  boxId: string,
  update: (channels: OwnerChannel[]) => OwnerChannel[],
): OwnerData {
  return mapBox(data, boxId, (box) => ({ ...box, channels: update(box.channels) }));
}

function applyBoxChanges(box: OwnerBox, changes: BoxChanges, account: Account | null): OwnerBox {
  // `slug` is left out: until the server grants it, its link may open another owner's box.
  const { slug, password, ...fields } = changes;
  const changedBox = applyPatch(box, fields);
  return {
    ...changedBox,
    hasPassword: box.hasPassword && password !== null,
    effectiveState: getEffectiveState(changedBox, account),
  };
}

/** The server reports an expiry only at the next refresh, which never comes while offline. */
export function markExpiredBoxes(data: OwnerData): OwnerData {
  const boxes = data.boxes.map<OwnerBox>((box) =>
    getEffectiveState(box, data.account) === 'expired'
      ? { ...box, effectiveState: 'expired' }
      : box,
  );
  return { ...data, boxes };
}

function getEffectiveState(box: OwnerBox, account: Account | null): EffectiveState {
  if (box.status === 'draft') {
    return 'draft';
  }
  if (box.expiresAt !== null && Date.parse(box.expiresAt) <= Date.now()) {
    return 'expired';
  }
  if (box.maxSubmissions !== null && box.submissionCount >= box.maxSubmissions) {
    return 'full';
  }
  return account?.usage.level === 'reached' ? 'over_quota' : box.status;
}
