import type { EffectiveState } from '../../api/generated';
import type { StatusLabelProps } from '../../components';
import type { OwnerBox } from '../../store/boxes';

export const BOX_STATE_LABELS: Record<EffectiveState, StatusLabelProps> = {
  draft: { label: 'Draft', color: 'textSecondary' },
  active: { label: 'Active', color: 'success' },
  inactive: { label: 'Inactive', color: 'textSecondary' },
  expired: { label: 'Expired', color: 'warning' },
  full: { label: 'Full', color: 'warning' },
  over_quota: { label: 'Limit reached', color: 'danger' },
};

/** The label of a box that was published offline and has not reached the server. */
export const UNSENT_BOX_LABEL: StatusLabelProps = { label: 'Waiting to send', color: 'warning' };

const STATE_ORDER: EffectiveState[] = [
  'active',
  'over_quota',
  'full',
  'expired',
  'inactive',
  'draft',
];

/** Returns open boxes first and drafts last; within a state, by unread count, then newest first. */
export function sortBoxes(boxes: OwnerBox[]): OwnerBox[] {
  return [...boxes].sort(
    (first, second) =>
      STATE_ORDER.indexOf(first.effectiveState) - STATE_ORDER.indexOf(second.effectiveState) ||
      second.unreadCount - first.unreadCount ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
