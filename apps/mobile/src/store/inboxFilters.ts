import { subDays } from 'date-fns/subDays';

import type { Moderation, ResolutionStatus, Suggestion } from '../api/generated';
import type { SuggestionQuery } from '../api/suggestionPages';
import { formatIsoDate } from '../format/dates';

const PRESET_DAY_COUNTS = { last7Days: 7, last30Days: 30 };

export type DatePreset = keyof typeof PRESET_DAY_COUNTS;

/** Inclusive `yyyy-MM-dd` dates in the device's time zone, which is also the account's. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** An undefined filter matches every suggestion. */
export interface InboxFilters {
  moderation: Moderation;
  boxId?: string;
  category?: string;
  read?: boolean;
  starred?: boolean;
  resolutionStatus?: ResolutionStatus;
  replied?: boolean;
  awaitingReply?: boolean;
  date?: DatePreset | DateRange;
}

export const DEFAULT_FILTERS: InboxFilters = { moderation: 'visible' };

const EQUALITY_FILTERS = [
  'moderation',
  'boxId',
  'category',
  'read',
  'starred',
  'resolutionStatus',
  'replied',
  'awaitingReply',
] as const;

export function toSuggestionQuery({ date, ...equalityFilters }: InboxFilters): SuggestionQuery {
  return { ...equalityFilters, ...(date && toDateRange(date)) };
}

/** Mirrors the server's filtering, so that cached rows and queued changes obey the filters. */
export function filterSuggestions(rows: Suggestion[], filters: InboxFilters): Suggestion[] {
  const activeFilters = EQUALITY_FILTERS.filter((name) => filters[name] !== undefined);
  const dateRange = filters.date && toDateRange(filters.date);
  return rows.filter(
    (row) =>
      activeFilters.every((name) => row[name] === filters[name]) &&
      (!dateRange || isInDateRange(row, dateRange)),
  );
}

/** Searches cached rows, ignoring case and accents, while the server's results are unavailable. */
export function searchSuggestions(rows: Suggestion[], search: string): Suggestion[] {
  if (search === '') {
    return rows;
  }
  // A term is a quoted phrase or a single word.
  const quotedTerms = foldText(search).match(/"[^"]+"|[^\s"]+/g) ?? [];
  const terms = quotedTerms.map((term) => term.replaceAll('"', ''));
  return rows.filter((row) => {
    const body = foldText(row.body ?? '');
    return terms.every((term) => body.includes(term));
  });
}

function toDateRange(date: DatePreset | DateRange): DateRange {
  if (typeof date !== 'string') {
    return date;
  }
  const today = new Date();
  const firstDay = subDays(today, PRESET_DAY_COUNTS[date] - 1);
  return { startDate: formatIsoDate(firstDay), endDate: formatIsoDate(today) };
}

function isInDateRange(row: Suggestion, { startDate, endDate }: DateRange): boolean {
  const date = formatIsoDate(new Date(row.createdAt));
  return startDate <= date && date <= endDate;
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}
