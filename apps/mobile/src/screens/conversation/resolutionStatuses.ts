import type { ResolutionStatus } from '../../api/generated';
import type { Option, StatusLabelProps } from '../../components';
import { RESOLUTION_STATUS_NAMES } from '../../format/suggestions';

export const RESOLUTION_STATUS_LABELS: Record<ResolutionStatus, StatusLabelProps> = {
  open: { label: RESOLUTION_STATUS_NAMES.open, color: 'textSecondary' },
  planned: { label: RESOLUTION_STATUS_NAMES.planned, color: 'success' },
  done: { label: RESOLUTION_STATUS_NAMES.done, color: 'success' },
  declined: { label: RESOLUTION_STATUS_NAMES.declined, color: 'warning' },
};

export const RESOLUTION_STATUS_OPTIONS: Option<ResolutionStatus>[] = (
  ['open', 'planned', 'done', 'declined'] as const
).map((value) => ({ value, label: RESOLUTION_STATUS_NAMES[value] }));
