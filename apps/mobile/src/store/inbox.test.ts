import {
  BOX_ID,
  buildSuggestion,
  buildSuggestions,
  getIds,
  getNextSequence,
} from '../../test/factories';
import { buildErrorResponse } from '../../test/httpStub';
import { renderInboxHooks } from '../../test/renderInboxHooks';
import { runAction } from '../../test/testApp';
import type { Suggestion } from '../api/generated';
import { PAGE_SIZE } from '../api/suggestionPages';
import { loadNextPage, retryInboxLoad, setInboxFilters, setInboxSearch } from './inbox';
import { DEFAULT_FILTERS, type InboxFilters } from './inboxFilters';
import { useInboxStore } from './inboxState';
import { refreshOwnerData } from './refresh';
import { updateSuggestions } from './suggestionActions';

function applyFilters(filters: Partial<InboxFilters>) {
  return runAction(() => setInboxFilters({ ...DEFAULT_FILTERS, ...filters }));
}

async function failNextPage(suggestions: Suggestion[]) {
  const app = await renderInboxHooks({ suggestions });
  const removeHandler = app.server.on('GET /suggestions', () =>
    buildErrorResponse(500, 'internal_error'),
  );
  await runAction(loadNextPage);
  removeHandler();
  return app;
}

describe('paging', () => {
  const suggestions = buildSuggestions(PAGE_SIZE + 10);
  const ids = getIds(suggestions);

  test('the list starts with one page', async () => {
    const { inbox } = await renderInboxHooks({ suggestions });

    expect(inbox.current).toMatchObject({ ids: ids.slice(0, PAGE_SIZE), hasNextPage: true });
  });

  test('concurrent calls append the next page with one request', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });

    await runAction(() => Promise.all([loadNextPage(), loadNextPage()]));

    expect(inbox.current).toMatchObject({ ids, hasNextPage: false });
    expect(server.requests).toHaveLength(1);
  });

  test('a failed next page keeps the rows and exposes the error', async () => {
    const { inbox } = await failNextPage(suggestions);

    expect(inbox.current.rows).toHaveLength(PAGE_SIZE);
    expect(inbox.current.error?.code).toBe('internal_error');
  });

  test('a retry loads the page that failed', async () => {
    const { inbox } = await failNextPage(suggestions);

    await runAction(retryInboxLoad);

    expect(inbox.current).toMatchObject({ ids, error: null });
  });

  test('a page error is cleared when a refresh reaches the end of the list', async () => {
    const { server, inbox } = await failNextPage(suggestions);
    server.deleteSuggestions(ids.slice(1));

    await runAction(refreshOwnerData);

    expect(inbox.current.error).toBeNull();
  });

  test.each([1, PAGE_SIZE, 2 * PAGE_SIZE + 20])(
    'no row repeats or goes missing when %i new ones arrive',
    async (newRowCount) => {
      const { server, inbox } = await renderInboxHooks({ suggestions });
      const newRows = buildSuggestions(newRowCount);
      server.addSuggestions(newRows);

      await runAction(refreshOwnerData);
      await runAction(loadNextPage);

      expect(inbox.current.ids).toEqual([...getIds(newRows), ...ids]);
    },
  );

  test('paging continues without a gap when more rows arrive than a refresh fetches', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    const newRows = buildSuggestions(12 * PAGE_SIZE);
    server.addSuggestions(newRows);

    await runAction(refreshOwnerData);
    await runAction(loadNextPage);

    expect(inbox.current.ids).toEqual(getIds(newRows).slice(0, 11 * PAGE_SIZE));
  });

  test('a follow-up moves its row to the top without repeating it', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    await runAction(loadNextPage);
    server.updateSuggestions(ids.slice(-1), { activitySequence: getNextSequence() });

    await runAction(refreshOwnerData);

    expect(inbox.current.ids).toEqual([...ids.slice(-1), ...ids.slice(0, -1)]);
  });

  test('a refresh removes a row deleted elsewhere and keeps later pages', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    await runAction(loadNextPage);
    server.deleteSuggestions(ids.slice(0, 1));

    await runAction(refreshOwnerData);

    expect(inbox.current.ids).toEqual(ids.slice(1));
  });

  test('a cached row deleted elsewhere does not return with its page', async () => {
    const { server, inbox, restartApp } = await renderInboxHooks({ suggestions });
    await runAction(loadNextPage);
    server.deleteSuggestions(ids.slice(-1));

    await restartApp();
    await runAction(loadNextPage);

    expect(inbox.current.ids).toEqual(ids.slice(0, -1));
  });

  test('a page that arrives after the range was reset is discarded', async () => {
    const rows = buildSuggestions(3 * PAGE_SIZE);
    const { server, inbox } = await renderInboxHooks({ suggestions: rows });
    await runAction(loadNextPage);
    const releaseResponse = server.delayNextResponse('GET /suggestions');
    await runAction(() => void loadNextPage());

    await runAction(() => refreshOwnerData({ scope: 'firstPage' }));
    await runAction(releaseResponse);

    expect(inbox.current).toMatchObject({ rows: rows.slice(0, PAGE_SIZE), hasNextPage: true });
  });
});

describe('filters', () => {
  const flaggedRow = buildSuggestion({ moderation: 'flagged' });
  const starredRow = buildSuggestion({ starred: true, read: true });
  const unreadRow = buildSuggestion();
  const suggestions = [unreadRow, starredRow, flaggedRow];

  test('the default list omits a flagged row and counts it', async () => {
    const { inbox } = await renderInboxHooks({ suggestions });

    expect(inbox.current).toMatchObject({ rows: [unreadRow, starredRow], flaggedCount: 1 });
  });

  test('a filter loads rows that are not cached', async () => {
    const { inbox } = await renderInboxHooks({ suggestions });

    await applyFilters({ moderation: 'flagged' });

    expect(inbox.current).toMatchObject({ status: 'ready', rows: [flaggedRow] });
  });

  test('cached matches are listed while the response is pending', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    server.delayNextResponse('GET /suggestions');

    await applyFilters({ starred: true });

    expect(inbox.current).toMatchObject({ status: 'loading', rows: [starredRow] });
  });

  test('a late response for the previous filters is ignored', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    const releaseResponse = server.delayNextResponse('GET /suggestions');
    await applyFilters({ moderation: 'flagged' });

    await applyFilters({ starred: true });
    await runAction(releaseResponse);

    expect(inbox.current.rows).toEqual([starredRow]);
  });

  test('a failed first load has the error status', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    server.on('GET /suggestions', () => buildErrorResponse(500, 'internal_error'));

    await applyFilters({ moderation: 'hidden' });

    expect(inbox.current.status).toBe('error');
  });

  test('the box filter is cleared when its box is deleted on another device', async () => {
    const { server } = await renderInboxHooks({ suggestions });
    await applyFilters({ boxId: BOX_ID, starred: true });
    server.boxes = [];
    server.on('GET /suggestions', () => buildErrorResponse(404, 'not_found'));

    await runAction(refreshOwnerData);

    expect(useInboxStore.getState().filters).toEqual({ ...DEFAULT_FILTERS, starred: true });
  });

  test('offline, filters apply to the cached rows with their queued changes', async () => {
    const { inbox, setConnected } = await renderInboxHooks({ suggestions });
    await setConnected(false);
    await runAction(() => updateSuggestions([unreadRow.id], { resolutionStatus: 'done' }));

    await applyFilters({ resolutionStatus: 'done' });

    expect(inbox.current).toMatchObject({ status: 'ready', ids: [unreadRow.id] });
  });
});

describe('search', () => {
  const match = buildSuggestion({ body: 'The café closes too early.' });
  const suggestions = [buildSuggestion(), match];

  test('matches are listed with their excerpts', async () => {
    const { inbox } = await renderInboxHooks({ suggestions });

    await runAction(() => setInboxSearch('  café '));

    const searchExcerpt = [{ text: match.body, highlighted: true }];
    expect(inbox.current.rows).toEqual([{ ...match, searchExcerpt }]);
  });

  test('empty pages are followed until one has a match', async () => {
    const { server, inbox } = await renderInboxHooks();
    const pages = [
      { items: [], nextCursor: '1' },
      { items: [], nextCursor: '2' },
      { items: [match], nextCursor: '3' },
    ];
    server.on('GET /suggestions', ({ query }) => pages[Number(query.cursor ?? 0)]);

    await runAction(() => setInboxSearch('café'));

    expect(inbox.current).toMatchObject({ status: 'ready', ids: [match.id], hasNextPage: true });
  });

  test('a refresh whose first page is empty keeps older matches and does not rescan', async () => {
    const { server, inbox } = await renderInboxHooks({ suggestions });
    await runAction(() => setInboxSearch('café'));
    server.on('GET /suggestions', () => ({ items: [], nextCursor: '1' }));

    await runAction(refreshOwnerData);

    expect(inbox.current).toMatchObject({ ids: [match.id], hasNextPage: false });
  });

  test('a search does not evict other rows or leave excerpts in the cache', async () => {
    const { inbox, setConnected } = await renderInboxHooks({ suggestions });
    await runAction(() => setInboxSearch('café'));
    await setConnected(false);

    await runAction(() => setInboxSearch(''));

    expect(inbox.current.rows).toEqual(suggestions);
  });

  test('offline, cached rows are searched ignoring case and accents', async () => {
    const { inbox, setConnected } = await renderInboxHooks({ suggestions });
    await setConnected(false);

    await runAction(() => setInboxSearch('CAFE'));

    expect(inbox.current.ids).toEqual([match.id]);
  });
});
