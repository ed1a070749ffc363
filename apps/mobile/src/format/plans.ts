import { format } from 'date-fns/format';

import type { Plan, Usage } from '../api/generated';

export const PLAN_NAMES: Record<Plan, string> = {
  free: 'Free',
  pro: 'Pro',
  enterprise: 'Enterprise',
};

/** Returns "1 February", with a no-break space: the local date of the next usage reset. */
export function formatResetDate({ resetsAt }: Usage): string {
  return format(resetsAt, 'd\u00a0MMMM');
}
