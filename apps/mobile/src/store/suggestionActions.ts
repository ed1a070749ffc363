import { formatNumber } from '../format/numbers';
import { getSuggestions } from '../offline/suggestionUpdates';
import type { SuggestionChanges } from '../offline/writes';
import { getOptimisticData } from './optimisticData';
import { showToast } from './toast';
import { discardUnsentReplies } from './unsentText';
import { enqueueWrite } from './writeQueue';

const MAX_IDS_PER_REQUEST = 500;

export function updateSuggestions(ids: string[], changes: SuggestionChanges): void {
  for (const batch of splitIntoBatches(ids)) {
    enqueueWrite({ type: 'updateSuggestions', ids: batch, changes });
  }
}

export function deleteSuggestions(ids: string[]): void {
  for (const batch of splitIntoBatches(ids)) {
    enqueueWrite({ type: 'deleteSuggestions', ids: batch });
  }
  discardUnsentReplies(ids);
}

/** Hides the suggestions and shows a toast whose Undo restores each one's previous moderation. */
export function hideSuggestions(ids: string[]): void {
  const previousRows = getSuggestions(getOptimisticData(), ids);

  function undoHide(): void {
    for (const moderation of ['visible', 'flagged'] as const) {
      const rows = previousRows.filter((row) => row.moderation === moderation);
      const rowIds = rows.map((row) => row.id);
      updateSuggestions(rowIds, { moderation });
    }
  }

  // Shown first, so that the message of an immediate rejection replaces it.
  showToast({
    message:
      ids.length === 1 ? 'Suggestion hidden' : `${formatNumber(ids.length)} suggestions hidden`,
    action: { label: 'Undo', onPress: undoHide },
  });
  updateSuggestions(ids, { moderation: 'hidden' });
}

function splitIntoBatches(ids: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < ids.length; index += MAX_IDS_PER_REQUEST) {
    batches.push(ids.slice(index, index + MAX_IDS_PER_REQUEST));
  }
  return batches;
}
