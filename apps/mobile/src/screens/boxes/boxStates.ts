import type { EffectiveState } from '../../api/generated';
import type { StatusLabelProps } from '../../components';

export const BOX_STATE_LABELS: Record<EffectiveState, StatusLabelProps> = {
  draft: { label: 'Draft', color: 'textSecondary' },
  active: { label: 'Active', color: 'success' },
  inactive: { label: 'Inactive', color: 'textSecondary' },
  expired: { label: 'Expired', color: 'warning' },
  full: { label: 'Full', color: 'warning' },
  over_quota: { label: 'Limit reached', color: 'danger' },
};
