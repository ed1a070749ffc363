import type { AdvancedAnalytics, AnalyticsCounts } from '../api/generated';
import { formatNumber } from '../format/numbers';

/** A headline figure, as the screen and the report show it. */
export interface Statistic {
  label: string;
  value: string;
  caption: string;
}

function describeChange({ total, previousTotal }: AnalyticsCounts): string {
  if (previousTotal === 0) return 'None last period';
  const percentage = Math.round((100 * Math.abs(total - previousTotal)) / previousTotal);
  if (percentage === 0) return 'Level with last period';
  return `${total > previousTotal ? 'Up' : 'Down'} ${formatNumber(percentage)}% on last period`;
}

export function getTotalStatistic(counts: AnalyticsCounts): Statistic {
  return {
    label: 'Suggestions',
    value: formatNumber(counts.total),
    caption: describeChange(counts),
  };
}

export function getUnreadStatistic({ unread, flagged }: AnalyticsCounts): Statistic {
  return {
    label: 'Unread',
    value: formatNumber(unread),
    caption: flagged === 0 ? 'None flagged' : `${formatNumber(flagged)} more flagged`,
  };
}

export function getResponseRateStatistic(
  { total }: AnalyticsCounts,
  { responseRate, repliedCount }: Pick<AdvancedAnalytics, 'responseRate' | 'repliedCount'>,
): Statistic {
  const label = 'Response rate';
  if (responseRate === null) return { label, value: 'No data', caption: 'Nothing to reply to' };
  return {
    label,
    value: `${Math.round(responseRate * 100)}%`,
    caption: `${formatNumber(repliedCount)} of ${formatNumber(total)} replied`,
  };
}

export function getActedOnStatistic({
  statusCounts: { planned, done },
}: AdvancedAnalytics): Statistic {
  return {
    label: 'Acted on',
    value: formatNumber(planned + done),
    caption: `${formatNumber(planned)} planned, ${formatNumber(done)} done`,
  };
}
