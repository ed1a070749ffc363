import { computeTrendLayout, findNearestPoint, findPeakPoint } from './trend';

function buildTrend(...counts: number[]) {
  return counts.map((count, index) => ({ date: `2020-03-0${index + 1}`, count }));
}

test.each([
  [0, ['0', '1', '2']],
  [1, ['0', '1', '2']],
  [11, ['0', '6', '12']],
  [21, ['0', '15', '30']],
  [100_000, ['0', '50,000', '100,000']],
])('a maximum count of %d gives the axis labels %j', (maxCount, expected) => {
  const { labels } = computeTrendLayout(buildTrend(0, maxCount), 300, 150);

  expect(labels.slice(0, 3).map(({ text }) => text)).toEqual(expected);
});

test('the first, middle and last dates are labeled', () => {
  const { labels } = computeTrendLayout(buildTrend(1, 2, 3, 4, 5), 300, 150);

  expect(labels.slice(3).map(({ text }) => text)).toEqual(['1 Mar', '3 Mar', '5 Mar']);
});

test('a single point is centered', () => {
  const { points } = computeTrendLayout(buildTrend(3), 300, 150);

  expect(points[0]?.x).toBeCloseTo(150, -2);
});

test('a touch beyond the plot selects the last point', () => {
  const { points } = computeTrendLayout(buildTrend(1, 2, 3), 300, 150);

  expect(findNearestPoint(points, 500).date).toBe('2020-03-03');
});

test('a trend of zeros has no peak', () => {
  expect(findPeakPoint(buildTrend(0, 0))).toBeUndefined();
});

test('the dates of a year-long trend are labeled with their year', () => {
  const trend = ['2020-01-06', '2021-01-04'].map((date) => ({ date, count: 1 }));

  const { labels } = computeTrendLayout(trend, 300, 150);

  expect(labels.slice(3).map(({ text }) => text)).toEqual(['Jan 2020', 'Jan 2021']);
});
