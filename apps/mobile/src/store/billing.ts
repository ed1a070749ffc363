import type { Plan } from '../api/generated';
import { getServices, type PurchaseResult } from '../services';
import { refreshOwnerData } from './refresh';

/** Never queued. Resolves once the account and its boxes reflect the new plan. */
export async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
  const result = await getServices().billing.purchase(plan);
  if (result === 'purchased') await refreshOwnerData();
  return result;
}

export async function restorePurchases(): Promise<Plan> {
  const plan = await getServices().billing.restore();
  await refreshOwnerData();
  return plan;
}
