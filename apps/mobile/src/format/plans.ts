import { format } from 'date-fns/format';

import type { Plan, Usage } from '../api/generated';

export const PLAN_NAMES: Record<Plan, string> = {
  free: 'Free',
  pro: 'Pro',
  enterprise: 'Enterprise',
};

/** Returns "1 February", the local date on which the monthly count restarts. */
export function formatResetDate({ resetsAt }: Usage): string {
  return format(resetsAt, 'd MMMM');
}
