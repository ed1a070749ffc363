import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import { formatRelativeDay } from '../../../format/dates';
import { formatQuantity } from '../../../format/numbers';
import type { ThreadSummary } from '../../../store/submitter/savedReplies';

export function getLookupErrorMessage(error: ApiError): string {
  return error.code === 'not_found'
    ? 'No suggestion has that reply code. It may be mistyped, or the suggestion was deleted.'
    : getErrorMessage(error);
}

/** `error` is null if the app exited before the attempt ended. */
export function getFollowUpErrorMessage(error: ApiError | null): string {
  if (error === null) return 'Not sent.';
  return `Not sent. ${error.code === 'network_error' ? 'Check your connection.' : getErrorMessage(error)}`;
}

/** Returns "Sent yesterday · 2 replies". */
export function formatThreadActivity({
  createdAt,
  replyCount,
}: Pick<ThreadSummary, 'createdAt' | 'replyCount'>): string {
  const day = formatRelativeDay(createdAt).replace(/Today|Yesterday/, (word) => word.toLowerCase());
  const replies =
    replyCount === 0 ? 'no reply yet' : formatQuantity(replyCount, 'reply', 'replies');
  return `Sent ${day} · ${replies}`;
}
