import type { Message, Suggestion, SuggestionThread } from '../api/generated';
import { appendMissing, applyPatch, omitKeys } from './collections';
import { adjustCount, type OwnerBox, type OwnerData } from './ownerData';

export function patchSuggestions(
  data: OwnerData,
  ids: string[],
  changes: Partial<Suggestion>,
): OwnerData {
  const oldRows = getSuggestions(data, ids);
  const newRows = oldRows.map((row) => applyPatch(row, changes));
  return { ...mergeSuggestions(data, newRows), boxes: adjustBoxCounts(data, oldRows, newRows) };
}

/** Removes deleted suggestions and subtracts them from their boxes' counts. */
export function removeSuggestions(data: OwnerData, ids: string[]): OwnerData {
  const boxes = adjustBoxCounts(data, getSuggestions(data, ids), []);
  return { ...evictSuggestions(data, ids), boxes };
}

/** Removes stale copies. The counts stay, because the server's already reflect the change. */
export function evictSuggestions(data: OwnerData, ids: string[]): OwnerData {
  return {
    ...data,
    suggestions: omitKeys(data.suggestions, ids),
    threads: omitKeys(data.threads, ids),
  };
}

/** Merges by id. Responses can arrive out of order, so a row never replaces later activity. */
export function mergeSuggestions(data: OwnerData, rows: Suggestion[]): OwnerData {
  const suggestions = { ...data.suggestions };
  for (const row of rows) {
    if (row.activitySequence >= (suggestions[row.id]?.activitySequence ?? 0)) {
      // An excerpt belongs to one search, so the list's range holds it.
      suggestions[row.id] = { ...row, searchExcerpt: null };
    }
  }
  return { ...data, suggestions };
}

export function mergeThread(data: OwnerData, thread: SuggestionThread): OwnerData {
  const { messages, flaggedWords, ...row } = thread;
  // Messages are never deleted singly, so one that `thread` lacks is newer than `thread`.
  const allMessages = appendMissing(messages, data.threads[row.id]?.messages ?? []);
  const otherThreads = omitKeys(data.threads, [row.id]);
  return {
    ...mergeSuggestions(data, [row]),
    threads: { ...otherThreads, [row.id]: { messages: allMessages, flaggedWords } },
  };
}

export function addReply(data: OwnerData, suggestionId: string, message: Message): OwnerData {
  const thread = data.threads[suggestionId] ?? { messages: [], flaggedWords: [] };
  if (thread.messages.some(({ id }) => id === message.id)) {
    return data;
  }
  const changes = { replied: true, awaitingReply: false, hasFollowUp: false };
  const messages = [...thread.messages, message];
  return {
    ...patchSuggestions(data, [suggestionId], changes),
    threads: { ...data.threads, [suggestionId]: { ...thread, messages } },
  };
}

export function getSuggestions(data: OwnerData, ids: string[]): Suggestion[] {
  return ids.flatMap((id) => data.suggestions[id] ?? []);
}

/** Returns `rows` in inbox order: latest activity first. */
export function sortByActivity(rows: Suggestion[]): Suggestion[] {
  return [...rows].sort((first, second) => second.activitySequence - first.activitySequence);
}

function isUnread(row: Suggestion): boolean {
  return !row.read && row.moderation === 'visible';
}

function isFlagged(row: Suggestion): boolean {
  return row.moderation === 'flagged';
}

function adjustBoxCounts(
  data: OwnerData,
  oldRows: Suggestion[],
  newRows: Suggestion[],
): OwnerBox[] {
  return data.boxes.map((box) => {
    function getDelta(predicate: (row: Suggestion) => boolean): number {
      const isCounted = (row: Suggestion): boolean => row.boxId === box.id && predicate(row);
      return newRows.filter(isCounted).length - oldRows.filter(isCounted).length;
    }
    return {
      ...box,
      unreadCount: adjustCount(box.unreadCount, getDelta(isUnread)),
      flaggedCount: adjustCount(box.flaggedCount, getDelta(isFlagged)),
    };
  });
}
