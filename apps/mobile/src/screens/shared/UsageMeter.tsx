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

/** This month's suggestion count against the plan's limit. An unlimited plan has no bar. */
export function UsageMeter({ account }: { account: Account }): ReactElement {
  const { submissionCount, level } = account.usage;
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
      {limit !== null && (
        <ProgressBar
          label="Monthly limit used"
          fraction={submissionCount / limit}
          color={BAR_COLORS[level]}
        />
      )}
    </Column>
  );
}
