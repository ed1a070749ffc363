import type { Suggestion } from '../api/generated';
import type { SuggestionPage, SuggestionQuery } from '../api/suggestionPages';
import type { OwnerData } from '../offline/ownerData';
import { evictSuggestions, mergeSuggestions, sortByActivity } from '../offline/suggestionUpdates';
import {
  filterSuggestions,
  type InboxFilters,
  searchSuggestions,
  toSuggestionQuery,
} from './inboxFilters';

/** The `activitySequence` interval in which the cache holds every row of the list. */
interface LoadedRange {
  newestSequence: number;
  oldestSequence: number;
  nextCursor: string | null;
  /** Has a key for each row that the server returned. */
  excerptsById: Record<string, Suggestion['searchExcerpt']>;
}

/**
 * The list holds no rows. They are selected from the cache, where each id exists once, so a row
 * cannot repeat and a changed row enters or leaves the list without a request.
 */
export interface InboxList {
  filters: InboxFilters;
  search: string;
  /** Null until the server has responded for these filters; every cached match is then listed. */
  range: LoadedRange | null;
}

export interface HeadPage extends SuggestionPage {
  /** Whether unfetched rows may lie between this page and the rows loaded earlier. */
  hasGap: boolean;
}

interface MergeResult {
  data: OwnerData;
  range: LoadedRange;
}

export function toListQuery({ filters, search }: InboxList): SuggestionQuery {
  return { ...toSuggestionQuery(filters), search: search || undefined };
}

/** Returns the rows of the list, newest activity first. */
export function selectRows(
  suggestions: OwnerData['suggestions'],
  { filters, search, range }: InboxList,
): Suggestion[] {
  const rows = sortByActivity(filterSuggestions(Object.values(suggestions), filters));
  if (range === null) {
    return searchSuggestions(rows, search);
  }
  if (search === '') {
    return rows.filter((row) => row.activitySequence >= range.oldestSequence);
  }
  return rows.flatMap((row) => {
    const searchExcerpt = range.excerptsById[row.id];
    return searchExcerpt === undefined ? [] : { ...row, searchExcerpt };
  });
}

/** Merges the top of the list. Older loaded rows stay listed unless a gap separates them. */
export function mergeHeadPage(data: OwnerData, list: InboxList, page: HeadPage): MergeResult {
  const pageRange = getPageRange(page);
  return {
    data: replaceRows(data, list, page, Infinity),
    range: list.range === null || page.hasGap ? pageRange : joinRanges(list.range, pageRange),
  };
}

/** Merges the page that follows `list.range`. */
export function mergeNextPage(
  data: OwnerData,
  list: InboxList & { range: LoadedRange },
  page: SuggestionPage,
): MergeResult {
  return {
    data: replaceRows(data, list, page, list.range.oldestSequence),
    range: joinRanges(list.range, getPageRange(page)),
  };
}

/** Evicts each cached match that the page spans but omits: it was deleted or changed elsewhere. */
function replaceRows(
  data: OwnerData,
  list: InboxList,
  page: SuggestionPage,
  endSequence: number,
): OwnerData {
  const startSequence = getOldestSequence(page);
  const pageIds = new Set(page.items.map((row) => row.id));
  const unboundedRange = list.range && { ...list.range, oldestSequence: 0 };
  const staleIds = selectRows(data.suggestions, { ...list, range: unboundedRange })
    .filter((row) => row.activitySequence >= startSequence && row.activitySequence < endSequence)
    .map((row) => row.id)
    .filter((id) => !pageIds.has(id));
  return mergeSuggestions(evictSuggestions(data, staleIds), page.items);
}

/** The last page spans down to 0, and an empty page before it spans nothing. */
function getOldestSequence({ items, nextCursor }: SuggestionPage): number {
  return nextCursor === null ? 0 : Math.min(...items.map((row) => row.activitySequence));
}

function getPageRange(page: SuggestionPage): LoadedRange {
  return {
    newestSequence: page.items[0]?.activitySequence ?? 0,
    oldestSequence: getOldestSequence(page),
    nextCursor: page.nextCursor,
    excerptsById: Object.fromEntries(page.items.map((row) => [row.id, row.searchExcerpt])),
  };
}

function joinRanges(first: LoadedRange, second: LoadedRange): LoadedRange {
  const olderRange = second.oldestSequence < first.oldestSequence ? second : first;
  return {
    ...olderRange,
    newestSequence: Math.max(first.newestSequence, second.newestSequence),
    excerptsById: { ...first.excerptsById, ...second.excerptsById },
  };
}
