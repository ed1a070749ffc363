import type { ReactElement } from 'react';

import type { Account, Plan, PlanLimits } from '../../../api/generated';
import { Button, ErrorText, Footer } from '../../../components';
import { PLAN_NAMES } from '../../../format/plans';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { getServices } from '../../../services';
import { purchasePlan, restorePurchases } from '../../../store/billing';
import { requestConfirmation } from '../../../store/confirmation';
import { useIsOffline } from '../../../store/connectivity';
import { showToast } from '../../../store/toast';
import { useAsyncAction } from '../../common/useAsyncAction';
import { isDowngrade } from './planOffers';
import { describeDowngrade } from './planText';

interface PlanActionsProps {
  account: Account;
  selectedLimits: PlanLimits;
}

function getPurchaseLabel(account: Account, plan: Plan): string {
  if (plan === account.plan) return 'This is your plan';
  const verb = isDowngrade(account, plan) ? 'Downgrade' : 'Upgrade';
  const isByContact = getServices().billing.purchaseMethod === 'contact';
  return isByContact ? `Contact us to ${verb.toLowerCase()}` : `${verb} to ${PLAN_NAMES[plan]}`;
}

function confirmDowngrade(account: Account, limits: PlanLimits): Promise<boolean> {
  return requestConfirmation({
    title: `Downgrade to ${PLAN_NAMES[limits.plan]}?`,
    message: describeDowngrade(account, limits),
    confirmLabel: 'Downgrade',
    cancelLabel: `Stay on ${PLAN_NAMES[account.plan]}`,
    destructive: true,
  });
}

export function PlanActions({ account, selectedLimits }: PlanActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const { plan } = selectedLimits;

  const purchaseAction = useAsyncAction(async () => {
    const result = await purchasePlan(plan);
    const messages = {
      purchased: `You are now on ${PLAN_NAMES[plan]}`,
      cancelled: 'Purchase cancelled. Your plan is unchanged.',
      requested: 'Send that email, and we will take it from there.',
    };
    showToast({ message: messages[result] });
    if (result === 'purchased' && navigation.isFocused()) navigation.goBack();
  });

  const restoreAction = useAsyncAction(async () => {
    const restoredPlan = await restorePurchases();
    showToast({
      message:
        restoredPlan === 'free'
          ? 'We found no purchases to restore.'
          : `Restored. You are on ${PLAN_NAMES[restoredPlan]}.`,
    });
  });

  async function handlePurchase(): Promise<void> {
    if (isDowngrade(account, plan) && !(await confirmDowngrade(account, selectedLimits))) return;
    await purchaseAction.run();
  }

  return (
    <Footer divider>
      {purchaseAction.error && (
        <ErrorText
          message={`That did not go through, so your plan is unchanged. Try again, or write to ${account.supportEmail}.`}
          align="center"
        />
      )}
      {restoreAction.error && (
        <ErrorText message="We couldn’t restore your purchases. Please try again." align="center" />
      )}
      <Button
        label={getPurchaseLabel(account, plan)}
        disabled={plan === account.plan || isOffline}
        busy={purchaseAction.isBusy}
        onPress={handlePurchase}
      />
      <Button
        label="Restore purchases"
        variant="text"
        disabled={purchaseAction.isBusy || isOffline}
        busy={restoreAction.isBusy}
        onPress={restoreAction.run}
      />
    </Footer>
  );
}
