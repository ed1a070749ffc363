import { hasErrorCode } from './errors';
import { listSuggestions, type ListSuggestionsData, type Suggestion } from './generated';

export const PAGE_SIZE = 50;
export const MAX_HEAD_ROW_COUNT = 10 * PAGE_SIZE;

export type SuggestionQuery = Omit<NonNullable<ListSuggestionsData['query']>, 'cursor' | 'limit'>;

/** Consecutive rows in descending `activitySequence` order. */
export interface SuggestionPage {
  items: Suggestion[];
  nextCursor: string | null;
}

async function fetchPage(
  query: SuggestionQuery,
  cursor: string | null,
  signal: AbortSignal,
): Promise<SuggestionPage> {
  try {
    const response = await listSuggestions({
      query: { ...query, cursor, limit: PAGE_SIZE },
      signal,
    });
    return response.data;
  } catch (error) {
    // `query.boxId` was deleted on another device. The rest of the refresh must still succeed.
    if (hasErrorCode(error, 'not_found')) {
      return { items: [], nextCursor: null };
    }
    throw error;
  }
}

/** Skips empty pages, which a search returns for each scanned batch without a match. */
export async function fetchNonEmptyPage(
  query: SuggestionQuery,
  cursor: string | null,
  signal: AbortSignal,
): Promise<SuggestionPage> {
  let page = await fetchPage(query, cursor, signal);
  while (page.items.length === 0 && page.nextCursor !== null) {
    page = await fetchPage(query, page.nextCursor, signal);
  }
  return page;
}

/** Fetches the first page, extended down to `targetSequence` or to `MAX_HEAD_ROW_COUNT` rows. */
export async function fetchHeadPage(
  query: SuggestionQuery,
  targetSequence: number,
  signal: AbortSignal,
): Promise<SuggestionPage> {
  let page = await fetchPage(query, null, signal);
  const items = [...page.items];
  while (isTruncatedBefore(page, PAGE_SIZE, targetSequence) && items.length < MAX_HEAD_ROW_COUNT) {
    page = await fetchPage(query, page.nextCursor, signal);
    items.push(...page.items);
  }
  return { items, nextCursor: page.nextCursor };
}

/** Whether `page` was cut off at `maxRowCount` rows before it reached `sequence`. */
export function isTruncatedBefore(
  page: SuggestionPage,
  maxRowCount: number,
  sequence: number,
): boolean {
  const lastRow = page.items[maxRowCount - 1];
  return page.nextCursor !== null && lastRow !== undefined && lastRow.activitySequence > sequence;
}
