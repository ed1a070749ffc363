import { type ReactElement, useState } from 'react';

import type { Account } from '../../../api/generated';
import { AppBar, Column, Screen, ScreenBody, Text } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAccount } from '../../../store/account';
import { brandPalette } from '../../../theme';
import { AccountLoader } from '../../common/AccountLoader';
import { OfflineBanner } from '../../common/OfflineBanner';
import { UsageBar } from '../../common/UsageMeter';
import { PlanActions } from './PlanActions';
import { PlanCard } from './PlanCard';
import { getSuggestedPlan, UPGRADE_HEADLINES, type UpgradeReason } from './planOffers';
import { describeUsage, listPlanBenefits } from './planText';

export function PlansScreen({ navigation, route }: StackScreenProps<'Plans'>): ReactElement {
  const account = useAccount();
  return (
    <Screen palette={brandPalette}>
      <OfflineBanner description="Changing your plan needs a connection" />
      <AppBar title="Plans" onClose={navigation.goBack} />
      {account ? (
        <PlanSelector account={account} reason={route.params?.reason} />
      ) : (
        <AccountLoader />
      )}
    </Screen>
  );
}

interface PlanSelectorProps {
  account: Account;
  reason: UpgradeReason | undefined;
}

function PlanSelector({ account, reason }: PlanSelectorProps): ReactElement {
  const [selectedPlan, setSelectedPlan] = useState(() => getSuggestedPlan(account, reason));
  const selectedLimits = account.plans.find(({ plan }) => plan === selectedPlan) ?? account.limits;
  return (
    <ScreenBody footer={<PlanActions account={account} selectedLimits={selectedLimits} />}>
      <Column gap="sm">
        <Text role="heading" variant="headline">
          {reason ? UPGRADE_HEADLINES[reason] : 'Choose your plan'}
        </Text>
        <Text color="textSecondary">{describeUsage(account)}</Text>
        <UsageBar account={account} />
      </Column>
      <Column role="radiogroup" aria-label="Plan" gap="md">
        {account.plans.map((limits, index) => (
          <PlanCard
            key={limits.plan}
            account={account}
            plan={limits.plan}
            benefits={listPlanBenefits(limits, account.plans[index - 1])}
            selected={limits.plan === selectedPlan}
            onSelect={() => setSelectedPlan(limits.plan)}
          />
        ))}
      </Column>
    </ScreenBody>
  );
}
