import type { Account, Plan } from '../../../api/generated';

/** The limit or locked feature that led the owner to Plans. */
export type UpgradeReason = 'boxLimit' | 'monthlyLimit' | 'branding' | 'analytics' | 'apiAccess';

export const UPGRADE_HEADLINES: Record<UpgradeReason, string> = {
  boxLimit: 'Room for more boxes',
  monthlyLimit: 'Room for more suggestions',
  branding: 'Make your box your own',
  analytics: 'See the whole picture',
  apiAccess: 'Connect your own tools',
};

/** `account.plans` is ordered from the lowest plan to the highest. */
function getPlanIndex(account: Account, plan: Plan): number {
  return account.plans.findIndex((limits) => limits.plan === plan);
}

export function isDowngrade(account: Account, plan: Plan): boolean {
  return getPlanIndex(account, plan) < getPlanIndex(account, account.plan);
}

/** Returns the lowest higher plan that resolves `reason`, or the current plan if there is none. */
export function getSuggestedPlan(account: Account, reason: UpgradeReason | undefined): Plan {
  const higherPlans = account.plans.slice(getPlanIndex(account, account.plan) + 1);
  const suggestedLimits = higherPlans.find(
    (limits) => reason !== 'apiAccess' || limits.features.includes('api_access'),
  );
  return suggestedLimits?.plan ?? account.plan;
}
