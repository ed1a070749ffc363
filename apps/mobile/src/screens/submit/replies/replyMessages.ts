import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import { formatRelativeDay } from '../../../format/dates';
import { formatQuantity } from '../../../format/numbers';
import type { ThreadSummary } from '../../../store/submitter/savedReplies';

/** `error` is null if the app exited before the attempt ended. */
export function getFollowUpErrorMessage(error: ApiError | null): string {
  if (error === null) return 'Not sent.';
  const reason = error.code === 'network_error' ? 'Check your connection.' : getErrorMessage(error);
  return `Not sent. ${reason}`;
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
