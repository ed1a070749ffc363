import { buildSuggestion } from '../../test/factories';
import {
  DEFAULT_FILTERS,
  filterSuggestions,
  type InboxFilters,
  searchSuggestions,
  toSuggestionQuery,
} from './inboxFilters';

test.each<Partial<InboxFilters>>([
  { moderation: 'hidden' },
  { boxId: 'box-2' },
  { category: 'Tools' },
  { read: true },
  { starred: true },
  { resolutionStatus: 'planned' },
  { awaitingReply: false },
])('%j selects only the matching row', (filter) => {
  const match = buildSuggestion(filter);

  const rows = filterSuggestions([buildSuggestion(), match], { ...DEFAULT_FILTERS, ...filter });

  expect(rows).toEqual([match]);
});

test('a row must match every filter', () => {
  const rows = [buildSuggestion({ starred: true }), buildSuggestion({ read: true })];

  expect(filterSuggestions(rows, { ...DEFAULT_FILTERS, starred: true, read: true })).toEqual([]);
});

test('a date range includes both of its days in local time', () => {
  const rows = ['03-01T23:00', '03-02T00:00', '03-03T23:00', '03-04T00:00'].map((localTime) =>
    buildSuggestion({ createdAt: new Date(`2026-${localTime}`).toISOString() }),
  );
  const date = { startDate: '2026-03-02', endDate: '2026-03-03' };

  expect(filterSuggestions(rows, { ...DEFAULT_FILTERS, date })).toEqual(rows.slice(1, 3));
});

test.each([
  ['last7Days', '2026-03-25'],
  ['last30Days', '2026-03-02'],
] as const)('%s counts today as its last day', (date, startDate) => {
  jest.useFakeTimers({ now: new Date('2026-03-31T12:00') });

  const query = toSuggestionQuery({ ...DEFAULT_FILTERS, date });

  expect(query).toEqual({ moderation: 'visible', startDate, endDate: '2026-03-31' });
});

test.each([
  ['EARLY cafe', 1],
  ['“too early”', 1],
  ['"early too"', 0],
  ['cafe late', 0],
])('the cached search for %s has %i matches', (search, expectedCount) => {
  const rows = [
    buildSuggestion({ body: 'The café closes too early.' }),
    buildSuggestion({ body: null }),
  ];

  expect(searchSuggestions(rows, search)).toHaveLength(expectedCount);
});
