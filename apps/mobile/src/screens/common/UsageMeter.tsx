import type { ReactElement } from 'react';

import type { Account, UsageLevel } from '../../api/generated';
import { Column, ProgressBar, Row, Text } from '../../components';
import { formatNumber } from '../../format/numbers';
import { PLAN_NAMES } from '../../format/plans';
import type { ColorName } from '../../theme';

const BAR_COLORS: Record<UsageLevel, ColorName> = {
  ok: 'tint',
  warning: 'warning',
  reached: 'danger',
};

/** This month's suggestion count against the plan's limit. */
export function UsageMeter({ account }: { account: Account }): ReactElement {
  const { submissionCount } = account.usage;
  const limit = account.limits.monthlySubmissions;
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Text color="textSecondary">
          <Text variant="bodyStrong">{formatNumber(submissionCount)}</Text>
          {limit !== null && ` of ${formatNumber(limit)}`} this month
        </Text>
        <Text variant="label" color="textSecondary">
          {PLAN_NAMES[account.plan]}
        </Text>
      </Row>
      <UsageBar account={account} />
    </Column>
  );
}

/** Renders nothing on an unlimited plan. */
export function UsageBar({
  account: { usage, limits },
}: {
  account: Account;
}): ReactElement | null {
  if (limits.monthlySubmissions === null) return null;
  return (
    <ProgressBar
      label="Monthly limit used"
      fraction={usage.submissionCount / limits.monthlySubmissions}
      color={BAR_COLORS[usage.level]}
    />
  );
}
