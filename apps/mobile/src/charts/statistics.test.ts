import { getResponseRateStatistic, getTotalStatistic } from './statistics';

const NO_COUNTS = { total: 0, previousTotal: 0, unread: 0, flagged: 0 };

test.each([
  [148, 120, 'Up 23% on last period'],
  [0, 4, 'Down 100% on last period'],
  [7, 7, 'Level with last period'],
  [5, 0, 'None last period'],
])('%d after %d reads %j', (total, previousTotal, expected) => {
  expect(getTotalStatistic({ ...NO_COUNTS, total, previousTotal }).caption).toBe(expected);
});

test('the response rate without suggestions is "No data"', () => {
  expect(getResponseRateStatistic(NO_COUNTS, { responseRate: null, repliedCount: 0 }).value).toBe(
    'No data',
  );
});
