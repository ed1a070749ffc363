import { renderHook } from '@testing-library/react-native';

import { buildSuggestion } from '../../test/factories';
import { buildErrorResponse } from '../../test/httpStub';
import { renderInboxHooks } from '../../test/renderInboxHooks';
import { getToast, runAction, waitForRefresh } from '../../test/testApp';
import { refreshOwnerData, scheduleRefresh, usePullToRefresh } from './refresh';
import { deleteSuggestions, updateSuggestions } from './suggestionActions';

const olderRow = buildSuggestion();
const row = buildSuggestion();
const suggestions = [row, olderRow];

function startRefresh() {
  return runAction(() => void refreshOwnerData());
}

function markRowRead() {
  return runAction(() => updateSuggestions([row.id], { read: true }));
}

function getDistinctUnreadCounts(renders: { unreadCount: number }[]) {
  const counts = renders.map((render) => render.unreadCount);
  return counts.filter((count, index) => count !== counts[index - 1]);
}

test('a delete during a slow refresh stays deleted', async () => {
  const { server, renders } = await renderInboxHooks({ suggestions });
  const releaseResponse = server.delayNextResponse('GET /suggestions');
  await startRefresh();
  renders.length = 0;

  await runAction(() => deleteSuggestions([row.id]));
  await runAction(releaseResponse);
  await waitForRefresh();

  expect(new Set(renders.flatMap((render) => render.ids))).toEqual(new Set([olderRow.id]));
});

test('a count changes once across a write, its acknowledgement and the next refresh', async () => {
  const { server, renders } = await renderInboxHooks({ suggestions });
  const releaseResponse = server.delayNextResponse('PATCH /suggestions');

  await markRowRead();
  await startRefresh();
  await runAction(releaseResponse);
  await waitForRefresh();

  expect(getDistinctUnreadCounts(renders)).toEqual([2, 1]);
});

test('a write whose response was lost is not counted twice after a refresh', async () => {
  const { server, renders } = await renderInboxHooks({ suggestions });
  server.dropNextResponse('PATCH /suggestions');

  await markRowRead();
  await startRefresh();

  expect(getDistinctUnreadCounts(renders)).toEqual([2, 1]);
});

test('a new row and its count appear in the same render', async () => {
  const { server, inbox, renders } = await renderInboxHooks({ suggestions });
  server.addSuggestions([buildSuggestion()]);
  const releaseResponse = server.delayNextResponse('GET /boxes');

  await startRefresh();
  await runAction(releaseResponse);

  expect(inbox.current.unreadCount).toBe(3);
  expect(renders.filter((render) => render.rows.length !== render.unreadCount)).toEqual([]);
});

test('a superseded refresh does not replace the result of a newer one', async () => {
  const { server, inbox } = await renderInboxHooks({ suggestions });
  const releaseResponse = server.delayNextResponse('GET /suggestions');
  await startRefresh();
  server.addSuggestions([buildSuggestion()]);

  await startRefresh();
  await runAction(releaseResponse);

  expect(inbox.current.rows).toHaveLength(3);
});

test('a refresh scheduled during an active one runs after it', async () => {
  const { server, inbox } = await renderInboxHooks({ suggestions });
  const releaseResponse = server.delayNextResponse('GET /suggestions');
  await startRefresh();
  server.addSuggestions([buildSuggestion()]);

  scheduleRefresh();
  await waitForRefresh();
  await runAction(releaseResponse);
  await waitForRefresh();

  expect(inbox.current.rows).toHaveLength(3);
});

test('a failed pull to refresh shows a message and keeps the rows', async () => {
  const { server, inbox } = await renderInboxHooks({ suggestions });
  const { result } = renderHook(usePullToRefresh);
  server.on('GET /suggestions', () => buildErrorResponse(500, 'internal_error'));

  await runAction(result.current.onRefresh);

  expect(result.current.refreshing).toBe(false);
  expect(getToast()?.message).toContain('on our side');
  expect(inbox.current).toMatchObject({ status: 'ready', rows: suggestions });
});
