import { type Account, type Box, getAccount, type SuggestionThread } from '../api/generated';
import { fetchBoxes, fetchThread } from '../api/ownerQueries';
import { fetchHeadPage, fetchNonEmptyPage, type HeadPage } from '../api/suggestionPages';
import { replaceBoxes } from '../offline/boxUpdates';
import { evictSuggestions, mergeThread } from '../offline/suggestionUpdates';
import { useCacheStore } from './cache';
import { type InboxList, mergeHeadPage, toListQuery } from './inboxList';
import { useInboxStore } from './inboxState';

/** The owner's visible data. It is fetched and committed together, so rows and counts agree. */
interface Snapshot {
  account: Account;
  boxes: Box[];
  headPage: HeadPage;
  threadId: string | null;
  thread: SuggestionThread | null;
}

/** With `resetRange`, the list restarts at its first page and older pages load again on scroll. */
export async function fetchSnapshot(resetRange: boolean, signal: AbortSignal): Promise<Snapshot> {
  const { filters, search, range, openThreadId: threadId } = useInboxStore.getState();
  const [{ data: account }, boxes, headPage, thread] = await Promise.all([
    getAccount({ signal }),
    fetchBoxes(signal),
    fetchListHead({ filters, search, range: resetRange ? null : range }, signal),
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
  useCacheStore.setState(data);
  useInboxStore.setState({ range: merged.range });
}

async function fetchListHead(list: InboxList, signal: AbortSignal): Promise<HeadPage> {
  const query = toListQuery(list);
  if (list.range === null) {
    return { ...(await fetchNonEmptyPage(query, null, signal)), hasGap: true };
  }
  return fetchHeadPage(query, list.range.newestSequence, signal);
}
