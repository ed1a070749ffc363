import { formatCountdown, formatDate, formatDateTime, formatRelativeDay } from './dates';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 0, 30) });
});

test.each([
  ['2027-01-01', '1 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('the date %s has a year only if it is not the current one', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

test('a date and time has the weekday and a 12-hour clock', () => {
  expect(formatDateTime(new Date(2027, 0, 29, 17))).toBe('Fri 29 Jan, 5:00 PM');
});

test.each([
  ['2027-01-15T00:00', 'Today'],
  ['2027-01-14T23:00', 'Yesterday'],
  ['2027-01-09T12:00', 'Sat'],
  ['2027-01-08T12:00', '8 Jan'],
  ['2027-01-16T12:00', '16 Jan'],
])('the relative day of %s is "%s"', (date, expected) => {
  expect(formatRelativeDay(date)).toBe(expected);
});

test('a countdown pads its seconds', () => {
  expect(formatCountdown(65)).toBe('1:05');
});
