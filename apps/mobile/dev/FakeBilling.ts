import type { Plan } from '../src/api/generated';
import { getServices, type Billing, type PurchaseResult, type Unsubscribe } from '../src/services';
import { setPlan } from './devApi';
import { useDevSettings } from './devSettings';

export const SLOW_RESPONSE_MS = 3000;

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
export class FakeBilling implements Billing {
  readonly purchaseMethod = 'in_app';
  private readonly listeners = new Set<(plan: Plan) => void>();

  async getPlan(): Promise<Plan> {
    const { config, sessionTokenStorage } = getServices();
    const headers = { Authorization: `Bearer ${await sessionTokenStorage.readToken()}` };
    return (await (await fetch(`${config.serverUrl}/account`, { headers })).json()).plan;
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    await simulateStoreRequest();
    if (useDevSettings.getState().billingOutcome === 'cancel') return 'cancelled';
    await setPlan(plan, await getServices().sessionTokenStorage.readToken());
    this.listeners.forEach((listener) => listener(plan));
    return 'purchased';
  }

  async restore(): Promise<Plan> {
    await simulateStoreRequest();
    return this.getPlan();
  }

  onChange(listener: (plan: Plan) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
