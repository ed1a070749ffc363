import { formatNumber, formatQuantity } from '../../../format/numbers';
import type { OwnerChannel } from '../../../store/boxes';

/** The server floors `submitCount` to a multiple of this value. */
const SUBMIT_COUNT_STEP = 5;

export function countOpens(channels: OwnerChannel[]): number {
  return channels.reduce((total, { openCount }) => total + openCount, 0);
}

export function describeChannelCounts({ url, openCount, submitCount }: OwnerChannel): string {
  if (url === null) return 'Its link comes when you reconnect';
  if (openCount === 0 && submitCount === 0) return 'Not opened yet';
  const sentCount =
    submitCount === 0 ? `under ${SUBMIT_COUNT_STEP}` : `${formatNumber(submitCount)}+`;
  return `${formatQuantity(openCount, 'open')} · ${sentCount} sent`;
}
