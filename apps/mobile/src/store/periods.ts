import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subDays } from 'date-fns/subDays';

import type { TrendInterval } from '../api/generated';
import { formatDate, formatIsoDate } from '../format/dates';

const PRESET_DAY_COUNTS = { last7Days: 7, last30Days: 30, last90Days: 90, last365Days: 365 };
const MAX_DAILY_TREND_DAYS = 62;

export type PeriodPreset = keyof typeof PRESET_DAY_COUNTS;

/** Inclusive `yyyy-MM-dd` dates in the device's time zone, which is also the account's. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** A preset always ends today. */
export type Period = PeriodPreset | DateRange;

export function getDateRange(period: Period): DateRange {
  if (typeof period !== 'string') return period;
  const today = new Date();
  const firstDay = subDays(today, PRESET_DAY_COUNTS[period] - 1);
  return { startDate: formatIsoDate(firstDay), endDate: formatIsoDate(today) };
}

/** Returns, for example, "30 days" or "1 Jan to 9 Jan". */
export function formatPeriod(period: Period): string {
  if (typeof period === 'string') return `${PRESET_DAY_COUNTS[period]} days`;
  if (period.startDate === period.endDate) return formatDate(period.startDate);
  return `${formatDate(period.startDate)} to ${formatDate(period.endDate)}`;
}

/** Returns the interval that keeps the trend of `period` legible. */
export function getTrendInterval(period: Period): TrendInterval {
  const { startDate, endDate } = getDateRange(period);
  return differenceInCalendarDays(endDate, startDate) > MAX_DAILY_TREND_DAYS ? 'week' : 'day';
}
