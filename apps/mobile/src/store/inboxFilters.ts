import type { Moderation, ResolutionStatus, Suggestion } from '../api/generated';
import type { SuggestionQuery } from '../api/suggestionPages';
import { formatIsoDate } from '../format/dates';
import { type DateRange, getDateRange, type Period } from './periods';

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
  date?: Period;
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
  return { ...equalityFilters, ...(date && getDateRange(date)) };
}

/** Mirrors the server's filtering, so that cached rows and queued changes obey the filters. */
export function filterSuggestions(rows: Suggestion[], filters: InboxFilters): Suggestion[] {
  const activeFilters = EQUALITY_FILTERS.filter((name) => filters[name] !== undefined);
  const dateRange = filters.date && getDateRange(filters.date);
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
