import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import type { Account } from '../../api/generated';
import { Banner, Button, Card, Column, Text } from '../../components';
import { formatQuantity } from '../../format/numbers';
import { formatResetDate } from '../../format/plans';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAccount } from '../../store/account';

function describeUsage({ usage, limits }: Account): { title: string; description: string } {
  const resetDate = formatResetDate(usage);
  const hasOneBox = usage.boxCount <= 1;
  if (usage.level === 'reached') {
    const subject = hasOneBox ? 'Your box opens' : 'Your boxes open';
    return {
      title: 'Monthly limit reached',
      description: `${subject} again on ${resetDate}. Replies still work.`,
    };
  }
  const remainingCount = (limits.monthlySubmissions ?? Infinity) - usage.submissionCount;
  return {
    title: `${formatQuantity(remainingCount, 'suggestion')} left this month`,
    description: `At the limit, your ${hasOneBox ? 'box closes' : 'boxes close'} until ${resetDate}.`,
  };
}

interface UsageWarning {
  isLimitReached: boolean;
  title: string;
  description: string;
  action: { label: string; onPress: () => void };
}

/** Returns null below 80% of the monthly limit. */
function useUsageWarning(): UsageWarning | null {
  const navigation = useRootNavigation();
  const account = useAccount();
  if (!account || account.usage.level === 'ok') return null;
  return {
    ...describeUsage(account),
    isLimitReached: account.usage.level === 'reached',
    action: {
      label: 'See plans',
      onPress: () => navigation.navigate('Plans', { reason: 'monthlyLimit' }),
    },
  };
}

/** The monthly limit warning as a card, inside the screen margins. */
export function UsageNotice(): ReactElement | null {
  const warning = useUsageWarning();
  if (!warning) return null;
  return (
    <Card variant="outlined">
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="title">{warning.title}</Text>
          <Text color="textSecondary">{warning.description}</Text>
        </Column>
        <Button variant={warning.isLimitReached ? 'primary' : 'secondary'} {...warning.action} />
      </Column>
    </Card>
  );
}

/** The monthly limit warning in compact form, across the screen's width. */
export function UsageBanner(): ReactElement | null {
  const warning = useUsageWarning();
  if (!warning) return null;
  const { isLimitReached, ...bannerProps } = warning;
  return <Banner icon={Gauge} iconColor={isLimitReached ? 'danger' : 'warning'} {...bannerProps} />;
}
