import { renderHook } from '@testing-library/react-native';

import {
  buildMessage,
  buildSuggestion,
  buildSuggestions,
  getNextSequence,
} from '../../test/factories';
import { getLastSocket } from '../../test/fakeSocket';
import { buildErrorResponse } from '../../test/httpStub';
import { advanceTime, runAction, startTestApp, waitForRefresh } from '../../test/testApp';
import { PAGE_SIZE } from '../api/suggestionPages';
import { setInboxFilters } from './inbox';
import { DEFAULT_FILTERS } from './inboxFilters';
import { refreshOwnerData } from './refresh';
import { updateSuggestions } from './suggestionActions';
import { useAdjacentSuggestionIds, useThread } from './thread';

const message = buildMessage();
const olderRow = buildSuggestion();
const row = { ...buildSuggestion(), messages: [message] };

async function openThread() {
  const hook = renderHook(() => useThread(row.id));
  await advanceTime();
  return hook;
}

describe('useThread', () => {
  test('loads the messages', async () => {
    await startTestApp({ suggestions: [row] });

    const { result } = await openThread();

    expect(result.current).toMatchObject({ status: 'ready', messages: [message] });
  });

  test('marks the suggestion read with one request', async () => {
    const { server } = await startTestApp({ suggestions: [row] });

    await openThread();
    await waitForRefresh();

    const expectedRequest = { body: { ids: [row.id], read: true } };
    expect(server.getRequests('PATCH /suggestions')).toMatchObject([expectedRequest]);
  });

  test('does not undo "Mark unread"', async () => {
    await startTestApp({ suggestions: [row] });
    const { result } = await openThread();

    await runAction(() => updateSuggestions([row.id], { read: false }));
    await waitForRefresh();

    expect(result.current.suggestion?.read).toBe(false);
  });

  test('shows a follow-up after its event and marks it read', async () => {
    const { server } = await startTestApp({ suggestions: [{ ...row, read: true }] });
    const { result } = await openThread();
    const messages = [message, buildMessage({ author: 'submitter' })];
    const activitySequence = getNextSequence();
    server.updateSuggestions([row.id], { messages, read: false, activitySequence });

    getLastSocket().receiveEvent('message:new', { suggestionId: row.id });
    await waitForRefresh();

    expect(result.current).toMatchObject({ messages, suggestion: { read: true } });
  });

  test('reports a suggestion that was withdrawn before it was opened', async () => {
    const { server } = await startTestApp({ suggestions: [row] });
    server.deleteSuggestions([row.id]);

    const { result } = await openThread();

    expect(result.current.status).toBe('deleted');
  });

  test('reports a suggestion that is withdrawn while open', async () => {
    const { server } = await startTestApp({ suggestions: [row] });
    const { result } = await openThread();
    server.deleteSuggestions([row.id]);

    await runAction(refreshOwnerData);

    expect(result.current.status).toBe('deleted');
  });

  test('shows a previously opened thread after an offline cold start', async () => {
    const { setConnected, restartApp } = await startTestApp({ suggestions: [row] });
    (await openThread()).unmount();
    await setConnected(false);
    await restartApp();

    const { result } = await openThread();

    expect(result.current).toMatchObject({ status: 'ready', messages: [message] });
  });

  test('keeps the cached row when the messages fail to load', async () => {
    const { server } = await startTestApp({ suggestions: [row] });
    server.on('GET /suggestions/:id', () => buildErrorResponse(500, 'internal_error'));

    const { result } = await openThread();

    expect(result.current).toMatchObject({ status: 'error', suggestion: { body: row.body } });
  });

  test('loads the messages on reconnect', async () => {
    const { setConnected } = await startTestApp({ suggestions: [row] });
    await setConnected(false);
    const { result } = await openThread();

    await setConnected(true);

    expect(result.current).toMatchObject({ status: 'ready', error: null, messages: [message] });
  });
});

describe('useAdjacentSuggestionIds', () => {
  test('finds the adjacent rows of a suggestion that has left the list', async () => {
    const newerRow = buildSuggestion();
    await startTestApp({ suggestions: [buildSuggestion(), newerRow, row, olderRow] });
    await runAction(() => setInboxFilters({ ...DEFAULT_FILTERS, read: false }));
    await openThread();

    const { result } = renderHook(() => useAdjacentSuggestionIds(row.id));

    expect(result.current).toEqual({ previousId: newerRow.id, nextId: olderRow.id });
  });

  test('loads the next page at the last loaded row', async () => {
    await startTestApp({ suggestions: [...buildSuggestions(PAGE_SIZE - 1), row, olderRow] });

    const { result } = renderHook(() => useAdjacentSuggestionIds(row.id));
    await advanceTime();

    expect(result.current.nextId).toBe(olderRow.id);
  });
});
