import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import type { Account } from '../../api/generated';
import { Banner, Button, Card, Text } from '../../components';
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

interface UsageNoticeProps {
  /** A `banner` spans the screen's width. A `card` sits inside the screen margins. */
  variant: 'card' | 'banner';
}

/** Renders nothing below 80% of the monthly limit. */
export function UsageNotice({ variant }: UsageNoticeProps): ReactElement | null {
  const navigation = useRootNavigation();
  const account = useAccount();
  if (!account || account.usage.level === 'ok') return null;

  const isLimitReached = account.usage.level === 'reached';
  const { title, description } = describeUsage(account);
  const action = {
    label: 'See plans',
    onPress: () => navigation.navigate('Plans', { reason: 'monthlyLimit' }),
  };
  if (variant === 'banner') {
    return (
      <Banner
        icon={Gauge}
        iconColor={isLimitReached ? 'danger' : 'warning'}
        title={title}
        description={description}
        action={action}
      />
    );
  }
  return (
    <Card variant="outlined">
      <Text variant="title">{title}</Text>
      <Text color="textSecondary">{description}</Text>
      <Button variant={isLimitReached ? 'primary' : 'secondary'} {...action} />
    </Card>
  );
}
