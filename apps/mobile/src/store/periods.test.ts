import { formatPeriod, getDateRange, getTrendInterval, type Period } from './periods';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 3, 23, 30) });
});

test('a preset counts today as its last day', () => {
  expect(getDateRange('last7Days')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

test.each<[Period, string]>([
  ['last30Days', '30 days'],
  [{ startDate: '2027-01-02', endDate: '2027-01-02' }, '2 Jan'],
  [{ startDate: '2026-12-30', endDate: '2027-01-02' }, '30 Dec 2026 to 2 Jan'],
])('the period %j is formatted as "%s"', (period, expected) => {
  expect(formatPeriod(period)).toBe(expected);
});

test.each<[Period, string]>([
  ['last30Days', 'day'],
  ['last90Days', 'week'],
])('the trend interval of %s is a %s', (period, expected) => {
  expect(getTrendInterval(period)).toBe(expected);
});
