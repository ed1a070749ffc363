import { useCallback, useEffect, useState } from 'react';

import type { ApiError } from '../api/errors';
import type { Suggestion, SuggestionThread } from '../api/generated';
import { fetchThread } from '../api/ownerQueries';
import { evictSuggestions, mergeThread } from '../offline/suggestionUpdates';
import { runQuery, useCacheStore } from './cache';
import { subscribeToReconnect } from './connectivity';
import { loadNextPage, useInbox } from './inbox';
import { useInboxStore } from './inboxState';
import { getOptimisticData, useOptimisticData } from './optimisticData';
import { getLoadStatus, type LoadStatus, scheduleRefresh } from './refresh';
import { type ThreadMessage, useThreadMessages } from './replies';
import { updateSuggestions } from './suggestionActions';

export interface Thread {
  /** Available before the messages if its row is cached. */
  suggestion: Suggestion | undefined;
  messages: ThreadMessage[];
  flaggedWords: string[];
  /** The load status of `messages` and `flaggedWords`. */
  status: LoadStatus | 'deleted';
  error: ApiError | null;
  reload: () => void;
}

interface ThreadRequest {
  hasLoaded: boolean;
  error: ApiError | null;
  reload: () => void;
}

/** Loads the thread, keeps it current while mounted, and marks it read. */
export function useThread(suggestionId: string): Thread {
  const suggestion = useOptimisticData((data) => data.suggestions[suggestionId]);
  const cachedThread = useCacheStore((data) => data.threads[suggestionId]);
  const messages = useThreadMessages(suggestionId);
  const { hasLoaded, error, reload } = useThreadRequest(suggestionId);

  useEffect(() => {
    useInboxStore.setState({ openThreadId: suggestionId });
    return () => {
      // A replacing screen mounts before the replaced one unmounts.
      if (useInboxStore.getState().openThreadId === suggestionId) {
        useInboxStore.setState({ openThreadId: null });
      }
    };
  }, [suggestionId]);

  // Runs on opening and on each follow-up. It does not depend on `read`, so "Mark unread" holds.
  useEffect(() => {
    if (getOptimisticData().suggestions[suggestionId]?.read === false) {
      updateSuggestions([suggestionId], { read: true });
    }
  }, [suggestionId, suggestion?.activitySequence]);

  const isDeleted = hasLoaded && suggestion === undefined;
  return {
    suggestion,
    messages,
    flaggedWords: cachedThread?.flaggedWords ?? [],
    status: isDeleted ? 'deleted' : getLoadStatus(cachedThread !== undefined, error),
    error,
    reload,
  };
}

/** The rows above and below a suggestion in the current list, even if it has left that list. */
export function useAdjacentSuggestionIds(suggestionId: string): {
  previousId: string | null;
  nextId: string | null;
} {
  const { rows, hasNextPage } = useInbox();
  const sequence = useOptimisticData((data) => data.suggestions[suggestionId]?.activitySequence);
  const newerRows = rows.filter((row) => sequence !== undefined && row.activitySequence > sequence);
  const nextRow = rows.find((row) => sequence !== undefined && row.activitySequence < sequence);
  const needsNextPage = sequence !== undefined && nextRow === undefined && hasNextPage;

  useEffect(() => {
    if (needsNextPage) {
      void loadNextPage();
    }
  }, [needsNextPage]);

  return { previousId: newerRows.pop()?.id ?? null, nextId: nextRow?.id ?? null };
}

function useThreadRequest(suggestionId: string): ThreadRequest {
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; error: ApiError | null }>();
  const requestKey = `${suggestionId}:${reloadCount}`;

  useEffect(() => {
    const controller = new AbortController();
    void loadThread(suggestionId, controller.signal).then((error) => {
      if (!controller.signal.aborted) {
        setResult({ requestKey, error });
      }
    });
    return () => controller.abort();
  }, [suggestionId, requestKey]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  useEffect(() => subscribeToReconnect(reload), [reload]);

  return result?.requestKey === requestKey
    ? { hasLoaded: result.error === null, error: result.error, reload }
    : { hasLoaded: false, error: null, reload };
}

function loadThread(suggestionId: string, signal: AbortSignal): Promise<ApiError | null> {
  function commitThread(thread: SuggestionThread | null): void {
    if (thread) {
      useCacheStore.setState((data) => mergeThread(data, thread));
    } else {
      useCacheStore.setState((data) => evictSuggestions(data, [suggestionId]));
      // The box's counts may still include the deleted suggestion.
      scheduleRefresh();
    }
  }
  return runQuery(() => fetchThread(suggestionId, signal), commitThread, signal);
}
