import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { Account, Plan } from '../../../api/generated';
import { Card, IconList, Row, Text } from '../../../components';
import { formatDate } from '../../../format/dates';
import { PLAN_NAMES } from '../../../format/plans';
import { createStyles } from '../../../theme';

interface PlanCardProps {
  account: Account;
  plan: Plan;
  benefits: string[];
  selected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  account,
  plan,
  benefits,
  selected,
  onSelect,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  const isCurrent = plan === account.plan;
  return (
    <Card
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      style={[styles.card, selected && styles.selected]}
    >
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="title">{PLAN_NAMES[plan]}</Text>
        {isCurrent && (
          <Text variant="label" color="textSecondary">
            {account.planRenewsAt
              ? `Current · renews ${formatDate(account.planRenewsAt)}`
              : 'Current'}
          </Text>
        )}
        {selected && !isCurrent && (
          <Text variant="label" color="tint">
            Selected
          </Text>
        )}
      </Row>
      <IconList items={benefits.map((text) => ({ icon: Check, text }))} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.tint },
}));
