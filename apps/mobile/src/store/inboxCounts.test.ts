import { renderHook } from '@testing-library/react-native';

import { buildBox, buildSuggestions, getIds } from '../../test/factories';
import { buildErrorResponse } from '../../test/httpStub';
import { advanceTime, runAction, startTestApp } from '../../test/testApp';
import { PAGE_SIZE } from '../api/suggestionPages';
import { useMatchCount, useUnreadCount } from './inboxCounts';
import { DEFAULT_FILTERS, type InboxFilters } from './inboxFilters';
import { updateSuggestions } from './suggestionActions';

const UNREAD_FILTERS: InboxFilters = { ...DEFAULT_FILTERS, read: false };
const suggestions = buildSuggestions(60);

async function renderMatchCount() {
  const hook = renderHook(useMatchCount, { initialProps: UNREAD_FILTERS });
  await advanceTime();
  return hook;
}

test.each([
  [undefined, 7],
  ['box-2', 4],
])('the unread count for boxId %s is %i', async (boxId, expectedCount) => {
  const boxes = [buildBox({ unreadCount: 3 }), buildBox({ id: 'box-2', unreadCount: 4 })];
  await startTestApp({ boxes });

  const { result } = renderHook(() => useUnreadCount(boxId));

  expect(result.current).toBe(expectedCount);
});

describe('the match count', () => {
  test('includes rows that are not cached', async () => {
    await startTestApp({ suggestions });

    const { result } = await renderMatchCount();

    expect(result.current).toBe(60);
  });

  test('includes queued changes', async () => {
    const { server } = await startTestApp({ suggestions });
    server.on('PATCH /suggestions', () => buildErrorResponse(500, 'internal_error'));
    await runAction(() => updateSuggestions(getIds(suggestions).slice(0, 3), { read: true }));

    const { result } = await renderMatchCount();

    expect(result.current).toBe(57);
  });

  test('is null while the count for new filters is loading', async () => {
    const { server } = await startTestApp({ suggestions });
    const { result, rerender } = await renderMatchCount();
    server.delayNextResponse('GET /suggestions/count');

    rerender({ ...DEFAULT_FILTERS, starred: true });

    expect(result.current).toBeNull();
  });

  test('covers the cached rows while offline', async () => {
    const { setConnected } = await startTestApp({ suggestions });
    await setConnected(false);

    const { result } = await renderMatchCount();

    expect(result.current).toBe(PAGE_SIZE);
  });
});
