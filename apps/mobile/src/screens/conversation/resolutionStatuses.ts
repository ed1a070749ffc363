import type { ResolutionStatus } from '../../api/generated';
import type { Option, StatusLabelProps } from '../../components';

export const RESOLUTION_STATUS_LABELS: Record<ResolutionStatus, StatusLabelProps> = {
  open: { label: 'Open', color: 'textSecondary' },
  planned: { label: 'Planned', color: 'success' },
  done: { label: 'Done', color: 'success' },
  declined: { label: 'Declined', color: 'warning' },
};

export const RESOLUTION_STATUS_OPTIONS: Option<ResolutionStatus>[] = (
  ['open', 'planned', 'done', 'declined'] as const
).map((value) => ({ value, label: RESOLUTION_STATUS_LABELS[value].label }));
