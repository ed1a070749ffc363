import { computeHeatmapLayout, describeHeatmap, HEATMAP_OPACITIES } from './heatmap';

function buildHeatmap(countsByCellIndex: Record<number, number> = {}) {
  return Array.from({ length: 7 }, (_, weekday) =>
    Array.from({ length: 24 }, (_, hour) => countsByCellIndex[weekday * 24 + hour] ?? 0),
  );
}

test.each([
  [0, 'Busiest: Monday, 12 AM'],
  [24 + 14, 'Busiest: Tuesday, 2 PM'],
  [6 * 24 + 12, 'Busiest: Sunday, 12 PM'],
])('a peak at cell %d is described as %j', (cellIndex, expected) => {
  expect(describeHeatmap(buildHeatmap({ [cellIndex]: 2 }))).toBe(expected);
});

test('an empty heatmap names no peak', () => {
  expect(describeHeatmap(buildHeatmap())).toBe('No activity');
});

test('a count of 1 beside a large peak differs from an empty cell', () => {
  const { cells } = computeHeatmapLayout(buildHeatmap({ 1: 1, 2: 100_000 }), 350);

  expect(cells.slice(0, 3).map(({ opacity }) => opacity)).toEqual([
    HEATMAP_OPACITIES[0],
    HEATMAP_OPACITIES[1],
    1,
  ]);
});
