import { getAccount, type Plan } from '../api/generated';
import { getServices, type Billing, type PurchaseResult, type Unsubscribe } from '../services';

/** Reads the plan from the server, where the operator sets it. A purchase is a mail to support. */
export class ServerBilling implements Billing {
  readonly purchaseMethod: Billing['purchaseMethod'] = 'contact';
  private readonly listeners = new Set<(plan: Plan) => void>();

  async getPlan(): Promise<Plan> {
    return (await getAccount()).data.plan;
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    const { data: account } = await getAccount();
    const subject = encodeURIComponent(`Change my Unsaid plan from ${account.plan} to ${plan}`);
    const body = encodeURIComponent(`Account: ${account.email ?? account.id}`);
    await getServices().links.openUrl(
      `mailto:${account.supportEmail}?subject=${subject}&body=${body}`,
    );
    return 'requested';
  }

  async restore(): Promise<Plan> {
    const plan = await this.getPlan();
    this.notifyListeners(plan);
    return plan;
  }

  onChange(listener: (plan: Plan) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected notifyListeners(plan: Plan): void {
    this.listeners.forEach((listener) => listener(plan));
  }
}
