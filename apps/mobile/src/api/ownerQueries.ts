import { hasErrorCode } from './errors';
import { type Box, getSuggestion, listBoxes, type SuggestionThread } from './generated';

export async function fetchBoxes(signal: AbortSignal): Promise<Box[]> {
  const { data } = await listBoxes({ signal });
  return data.items;
}

/** Resolves to null if the suggestion was deleted or withdrawn. */
export async function fetchThread(
  suggestionId: string,
  signal: AbortSignal,
): Promise<SuggestionThread | null> {
  try {
    const { data } = await getSuggestion({ path: { id: suggestionId }, signal });
    return data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}
