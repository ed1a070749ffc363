import { type Account, type Box, getAccount, type SuggestionThread } from '../api/generated';
import { fetchBoxes, fetchThread } from '../api/ownerQueries';
import {
  fetchHeadPage,
  fetchNonEmptyPage,
  isTruncatedBefore,
  MAX_HEAD_ROW_COUNT,
} from '../api/suggestionPages';
import { replaceBoxes } from '../offline/boxUpdates';
import { evictSuggestions, mergeThread } from '../offline/suggestionUpdates';
import { useCacheStore } from './cache';
import { type HeadPage, type InboxList, mergeHeadPage, toListQuery } from './inboxList';
import { useInboxStore } from './inboxState';

/** The owner's visible data. It is fetched and committed together, so rows and counts agree. */
interface Snapshot {
  account: Account;
  boxes: Box[];
  headPage: HeadPage;
  threadId: string | null;
  thread: SuggestionThread | null;
}

/**
 * The part of the list that a refresh fetches:
 * - `newRows`: the first page and any further new rows.
 * - `loadedRows`: also the later pages, which may have missed an event.
 * - `firstPage`: the list restarts, and later pages load again on scroll.
 */
export type RefreshScope = 'newRows' | 'loadedRows' | 'firstPage';

export async function fetchSnapshot(scope: RefreshScope, signal: AbortSignal): Promise<Snapshot> {
  const { openThreadId: threadId, ...list } = useInboxStore.getState();
  const [{ data: account }, boxes, headPage, thread] = await Promise.all([
    getAccount({ signal }),
    fetchBoxes(signal),
    fetchListHead(list, scope, signal),
    threadId === null ? null : fetchThread(threadId, signal),
  ]);
  return { account, boxes, headPage, threadId, thread };
}

export function commitSnapshot({ account, boxes, headPage, threadId, thread }: Snapshot): void {
  const merged = mergeHeadPage(useCacheStore.getState(), useInboxStore.getState(), headPage);
  let data = replaceBoxes({ ...merged.data, account, hasLoadedBoxes: true }, boxes);
  if (threadId !== null) {
    data = thread ? mergeThread(data, thread) : evictSuggestions(data, [threadId]);
  }
  // The range is set first, because a cache subscriber resets it if the filtered box is gone.
  useInboxStore.setState({ range: merged.range });
  useCacheStore.setState(data);
}

async function fetchListHead(
  list: InboxList,
  scope: RefreshScope,
  signal: AbortSignal,
): Promise<HeadPage> {
  const query = toListQuery(list);
  if (list.range === null || scope === 'firstPage') {
    return { ...(await fetchNonEmptyPage(query, null, signal)), hasGap: true };
  }
  const { newestSequence, oldestSequence } = list.range;
  const targetSequence = scope === 'newRows' ? newestSequence : oldestSequence;
  const page = await fetchHeadPage(query, targetSequence, signal);
  return { ...page, hasGap: isTruncatedBefore(page, MAX_HEAD_ROW_COUNT, newestSequence) };
}
