import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;

/** A `Date`, an ISO timestamp, or an ISO date, which is read in the local time zone. */
type DateInput = Date | string;

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** Returns "2027-01-29", the form that the API takes. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns "29 Jan", with the year unless it is the current one. */
export function formatDate(date: DateInput): string {
  const parsedDate = parseDate(date);
  return format(parsedDate, isThisYear(parsedDate) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "4:12 PM". */
export function formatTime(date: DateInput): string {
  return format(parseDate(date), 'h:mm a');
}

/** Returns "2 PM". A submitter's timestamps have no finer precision. */
export function formatHour(date: DateInput): string {
  return format(parseDate(date), 'h a');
}

/** Returns "Fri 29 Jan, 5:00 PM". */
export function formatDateTime(date: DateInput): string {
  return `${format(parseDate(date), 'EEE')} ${formatDate(date)}, ${formatTime(date)}`;
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else the date. */
export function formatRelativeDay(date: DateInput): string {
  const ageInDays = differenceInCalendarDays(new Date(), parseDate(date));
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return format(parseDate(date), 'EEE');
  return formatDate(date);
}

/** Returns "14:52". */
export function formatCountdown(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
