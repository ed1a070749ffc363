import type { Plan } from '../src/api/generated';
import { ServerBilling } from '../src/native/billing';
import type { PurchaseResult } from '../src/services';
import { setPlan } from './devApi';
import { useDevSettings } from './devSettings';

const SLOW_RESPONSE_MS = 3000;

async function simulateStoreRequest(): Promise<void> {
  const { billingOutcome, isOffline } = useDevSettings.getState();
  if (isOffline || billingOutcome === 'fail') {
    throw new Error(
      `FakeBilling refused: billingOutcome=${billingOutcome}, isOffline=${isOffline}.`,
    );
  }
  if (billingOutcome === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
}

/** Acts as an app store whose outcome is chosen in the dev panel. */
export class FakeBilling extends ServerBilling {
  override readonly purchaseMethod = 'in_app';

  override async purchase(plan: Plan): Promise<PurchaseResult> {
    await simulateStoreRequest();
    if (useDevSettings.getState().billingOutcome === 'cancel') return 'cancelled';
    await setPlan(plan);
    this.notifyListeners(plan);
    return 'purchased';
  }

  override async restore(): Promise<Plan> {
    await simulateStoreRequest();
    return super.restore();
  }
}
