const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const HOURS_PER_DAY = 24;
const LABELED_HOURS = [0, 6, 12, 18];
const LABEL_WIDTH = 34;
const LABEL_HEIGHT = 18;
const ROW_HEIGHT = 18;
const CELL_GAP = 2;

export const HEATMAP_HEIGHT = WEEKDAY_NAMES.length * ROW_HEIGHT + LABEL_HEIGHT;

/** From an empty cell to the busiest. Any count above 0 gets at least the second opacity. */
export const HEATMAP_OPACITIES = [0.08, 0.32, 0.54, 0.77, 1];

/** SVG geometry, shared by the screen's chart and the report's. */
interface HeatmapLayout {
  cells: { x: number; y: number; width: number; height: number; opacity: number }[];
  labels: { text: string; x: number; y: number }[];
}

function formatHourOfDay(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

function getCellOpacity(count: number, maxCount: number): number {
  return HEATMAP_OPACITIES[Math.ceil((count / maxCount) * (HEATMAP_OPACITIES.length - 1))] ?? 1;
}

/** `heatmap` holds counts by [weekday][hour], with Monday first. */
export function computeHeatmapLayout(heatmap: number[][], width: number): HeatmapLayout {
  const maxCount = Math.max(...heatmap.flat(), 1);
  const columnWidth = (width - LABEL_WIDTH + CELL_GAP) / HOURS_PER_DAY;
  const getX = (hour: number): number => LABEL_WIDTH + hour * columnWidth;
  return {
    cells: heatmap.flatMap((counts, weekday) =>
      counts.map((count, hour) => ({
        x: getX(hour),
        y: weekday * ROW_HEIGHT,
        width: columnWidth - CELL_GAP,
        height: ROW_HEIGHT - CELL_GAP,
        opacity: getCellOpacity(count, maxCount),
      })),
    ),
    labels: [
      ...WEEKDAY_NAMES.map((name, weekday) => ({
        text: name.slice(0, 3),
        x: 0,
        y: weekday * ROW_HEIGHT + 12,
      })),
      ...LABELED_HOURS.map((hour) => ({
        text: formatHourOfDay(hour),
        x: getX(hour),
        y: HEATMAP_HEIGHT - 3,
      })),
    ],
  };
}

/** Returns, for example, "Busiest: Tuesday, 2 PM". */
export function describeHeatmap(heatmap: number[][]): string {
  const counts = heatmap.flat();
  const maxCount = Math.max(...counts);
  if (maxCount === 0) return 'No activity';
  const index = counts.indexOf(maxCount);
  const weekdayName = WEEKDAY_NAMES[Math.floor(index / HOURS_PER_DAY)];
  return `Busiest: ${weekdayName}, ${formatHourOfDay(index % HOURS_PER_DAY)}`;
}
