import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { Moderation, ResolutionStatus, Suggestion } from '../api/generated';
import type { SuggestionQuery } from '../api/suggestionPages';
import { type DateRange, getDateRange, type Period } from './periods';

/** An undefined filter matches every suggestion. */
export interface InboxFilters {
  moderation: Moderation;
  boxId?: string;
  category?: string;
  read?: boolean;
  starred?: boolean;
  resolutionStatus?: ResolutionStatus;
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
  'awaitingReply',
] as const;

export function areFiltersEqual(first: InboxFilters, second: InboxFilters): boolean {
  return (
    first.date === second.date && EQUALITY_FILTERS.every((name) => first[name] === second[name])
  );
}

export function toSuggestionQuery({ date, ...equalityFilters }: InboxFilters): SuggestionQuery {
  return { ...equalityFilters, ...(date && getDateRange(date)) };
}

/** Mirrors the server's filtering, so that cached rows and queued changes obey the filters. */
export function filterSuggestions(rows: Suggestion[], filters: InboxFilters): Suggestion[] {
  const activeFilters = EQUALITY_FILTERS.filter((name) => filters[name] !== undefined);
  const matches = rows.filter((row) => activeFilters.every((name) => row[name] === filters[name]));
  return filters.date ? filterByDateRange(matches, getDateRange(filters.date)) : matches;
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

function filterByDateRange(rows: Suggestion[], { startDate, endDate }: DateRange): Suggestion[] {
  const startMs = parseISO(startDate).getTime();
  const endMs = endOfDay(parseISO(endDate)).getTime();
  return rows.filter((row) => {
    const createdAtMs = Date.parse(row.createdAt);
    return startMs <= createdAtMs && createdAtMs <= endMs;
  });
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}
