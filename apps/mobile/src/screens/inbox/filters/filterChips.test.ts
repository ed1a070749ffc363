import { DEFAULT_FILTERS } from '../../../store/inboxFilters';
import { applyQuickFilter, findQuickFilter, listActiveFilters, removeFilter } from './filterChips';

test('a quick filter replaces every filter except the box', () => {
  const filters = applyQuickFilter(
    { moderation: 'hidden', boxId: 'box-1', category: 'Tools' },
    'Unread',
  );

  expect(filters).toEqual({ moderation: 'visible', boxId: 'box-1', read: false });
});

test('a single filter matches its quick filter in any box', () => {
  expect(findQuickFilter({ moderation: 'flagged', boxId: 'box-1', read: undefined })).toBe(
    'Flagged',
  );
});

test('combined filters match no quick filter', () => {
  expect(findQuickFilter({ ...DEFAULT_FILTERS, read: false, starred: true })).toBeUndefined();
});

test('removing the moderation filter restores its default', () => {
  expect(removeFilter({ moderation: 'hidden' }, 'moderation')).toEqual(DEFAULT_FILTERS);
});

test('the default filters list nothing as active', () => {
  expect(listActiveFilters(DEFAULT_FILTERS)).toEqual([]);
});

test('each active filter has a label', () => {
  const activeFilters = listActiveFilters({
    moderation: 'hidden',
    read: false,
    category: 'Tools',
    resolutionStatus: 'planned',
    date: { startDate: '2020-03-01', endDate: '2020-03-05' },
  });

  expect(activeFilters.map(({ label }) => label)).toEqual([
    'Hidden',
    'Unread',
    'Tools',
    'Planned',
    '1 Mar 2020 to 5 Mar 2020',
  ]);
});
