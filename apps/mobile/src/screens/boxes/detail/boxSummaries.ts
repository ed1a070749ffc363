import { formatDateTime } from '../../../format/dates';
import { formatCappedCount, formatNumber, formatQuantity } from '../../../format/numbers';
import type { OwnerBox } from '../../../store/boxes';
import { BOX_STATE_LABELS } from '../boxStates';
import { countOpens } from '../channels/channelCounts';
import { hasLink } from '../sharing/boxLinks';

function joinParts(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeState(box: OwnerBox): string {
  const { effectiveState, status, expiresAt, maxSubmissions, submissionCount } = box;
  const { label } = BOX_STATE_LABELS[effectiveState];
  if (effectiveState === 'inactive') return joinParts(label, 'people see it as closed');
  if (effectiveState !== 'active') return joinParts(label, status === 'active' && 'closed for now');
  if (!hasLink(box)) return 'Opens once it has its link';
  return joinParts(
    label,
    maxSubmissions !== null && `room for ${formatNumber(maxSubmissions - submissionCount)} more`,
    expiresAt !== null && `closes ${formatDateTime(expiresAt)}`,
  );
}

export function describeChannels({ channels }: OwnerBox): string {
  return joinParts(
    formatQuantity(channels.length, 'channel'),
    formatQuantity(countOpens(channels), 'open'),
  );
}

export function describeBlockedWords({ blockedWords, flaggedCount }: OwnerBox): string {
  return joinParts(
    blockedWords.length > 0 ? formatQuantity(blockedWords.length, 'word') : 'None yet',
    flaggedCount > 0 && `${formatCappedCount(flaggedCount)} flagged`,
  );
}

export function describeDeletion({ status, submissionCount }: OwnerBox): string {
  const sentences = [
    submissionCount > 0 &&
      'All its suggestions and replies are deleted too, for you and their senders.',
    status === 'draft'
      ? 'The draft and its settings are deleted.'
      : 'Its links, QR code and posters stop working.',
    'This can’t be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
