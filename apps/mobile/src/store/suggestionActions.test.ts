import { buildSuggestion, buildSuggestions, getIds } from '../../test/factories';
import { renderInboxHooks } from '../../test/renderInboxHooks';
import { getToast, runAction, waitForRefresh } from '../../test/testApp';
import { setInboxFilters } from './inbox';
import { hideSuggestions, updateSuggestions } from './suggestionActions';

test('marking 3 rows read lowers the badge and the box count before the response', async () => {
  const suggestions = buildSuggestions(5);
  const { server, inbox } = await renderInboxHooks({ suggestions });
  server.delayNextResponse('PATCH /suggestions');

  await runAction(() => updateSuggestions(getIds(suggestions).slice(0, 3), { read: true }));

  expect(inbox.current).toMatchObject({ unreadCount: 2, boxes: [{ unreadCount: 2 }] });
});

test('more than 500 ids are sent in batches', async () => {
  const ids = getIds(buildSuggestions(501));
  const { server } = await renderInboxHooks();

  await runAction(() => updateSuggestions(ids, { read: true }));

  expect(server.getRequests('PATCH /suggestions').map((request) => request.body)).toEqual([
    { ids: ids.slice(0, 500), read: true },
    { ids: ids.slice(500), read: true },
  ]);
});

test('hiding removes the rows and offers Undo', async () => {
  const suggestions = buildSuggestions(2);
  const { inbox } = await renderInboxHooks({ suggestions });

  await runAction(() => hideSuggestions(getIds(suggestions)));

  expect(inbox.current).toMatchObject({ rows: [], unreadCount: 0 });
  expect(getToast()).toMatchObject({ message: '2 suggestions hidden', action: { label: 'Undo' } });
});

test.each(['visible', 'flagged'] as const)('Undo restores a %s row', async (moderation) => {
  const row = buildSuggestion({ moderation });
  const { server, inbox } = await renderInboxHooks({ suggestions: [row] });
  await runAction(() => setInboxFilters({ moderation }));
  await runAction(() => hideSuggestions([row.id]));
  await waitForRefresh();

  await runAction(() => getToast()?.action?.onPress());

  expect(inbox.current.rows).toEqual([row]);
  expect(server.suggestions[0]?.moderation).toBe(moderation);
});
