import type { ResolutionStatus } from '../api/generated';

export const RESOLUTION_STATUS_NAMES: Record<ResolutionStatus, string> = {
  open: 'Open',
  planned: 'Planned',
  done: 'Done',
  declined: 'Declined',
};

export const NO_CATEGORY_LABEL = 'No category';

/** Shown in place of a `body` that the server could not decrypt. */
export const UNREADABLE_BODY_TEXT = 'This text could not be opened.';
