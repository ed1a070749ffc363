import { hasErrorCode } from './errors';
import { listSuggestions, type ListSuggestionsData, type Suggestion } from './generated';

export const PAGE_SIZE = 50;
const MAX_HEAD_PAGE_COUNT = 10;

export type SuggestionQuery = Omit<NonNullable<ListSuggestionsData['query']>, 'cursor' | 'limit'>;

/** Consecutive rows in descending `activitySequence` order. */
export interface SuggestionPage {
  items: Suggestion[];
  nextCursor: string | null;
}

export interface HeadPage extends SuggestionPage {
  /** Whether unfetched rows may lie between this page and the rows loaded earlier. */
  hasGap: boolean;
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

/** Fetches the first page, extended until it reaches `knownSequence`, the newest loaded row. */
export async function fetchHeadPage(
  query: SuggestionQuery,
  knownSequence: number,
  signal: AbortSignal,
): Promise<HeadPage> {
  const head: HeadPage = { items: [], nextCursor: null, hasGap: true };
  for (let pageCount = 0; head.hasGap && pageCount < MAX_HEAD_PAGE_COUNT; pageCount += 1) {
    const { items, nextCursor } = await fetchPage(query, head.nextCursor, signal);
    const newRowCount = items.filter((row) => row.activitySequence > knownSequence).length;
    head.items.push(...items);
    head.nextCursor = nextCursor;
    head.hasGap = nextCursor !== null && newRowCount === PAGE_SIZE;
  }
  return head;
}
