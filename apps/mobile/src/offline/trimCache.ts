import type { OwnerData } from './ownerData';
import { getSuggestions, sortByActivity } from './suggestionUpdates';

/** Android cannot read a value over about 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
export const MAX_JSON_LENGTH = 600_000;
const MAX_ROW_COUNT = 500;
const MAX_THREAD_COUNT = 50;

/** Selects what is persisted: boxes, then recently opened threads, then the newest rows. */
export function trimCache(data: OwnerData): OwnerData {
  let usedLength = 0;

  function reserveSpace(value: unknown, maxLength: number): boolean {
    const newLength = usedLength + JSON.stringify(value).length;
    if (newLength > maxLength) {
      return false;
    }
    usedLength = newLength;
    return true;
  }

  const boxes = data.boxes.filter((box) => reserveSpace(box, MAX_JSON_LENGTH));
  const trimmed: OwnerData = { ...data, boxes, suggestions: {}, threads: {} };

  // Threads get half of the space at most, so that long ones cannot displace the inbox.
  const recentThreadIds = Object.keys(data.threads).slice(-MAX_THREAD_COUNT).reverse();
  for (const row of getSuggestions(data, recentThreadIds)) {
    const thread = data.threads[row.id];
    if (thread && reserveSpace([row, thread], MAX_JSON_LENGTH / 2)) {
      trimmed.suggestions[row.id] = row;
      trimmed.threads = { [row.id]: thread, ...trimmed.threads };
    }
  }

  const newestRows = sortByActivity(Object.values(data.suggestions)).slice(0, MAX_ROW_COUNT);
  for (const row of newestRows) {
    if (!(row.id in trimmed.suggestions) && reserveSpace(row, MAX_JSON_LENGTH)) {
      trimmed.suggestions[row.id] = row;
    }
  }
  return trimmed;
}
