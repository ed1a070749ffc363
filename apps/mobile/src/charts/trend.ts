import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Analytics, TrendInterval, TrendPoint } from '../api/generated';
import { formatDate } from '../format/dates';
import { formatNumber, formatQuantity } from '../format/numbers';

const MARGIN = { top: 10, right: 6, bottom: 26 };
const AXIS_CHARACTER_WIDTH = 7;
const AXIS_GAP = 10;
const MAX_DAYS_WITHOUT_YEAR = 180;

interface PlottedPoint extends TrendPoint {
  x: number;
  y: number;
}

/** SVG geometry, shared by the screen's chart and the report's. */
interface TrendLayout {
  points: PlottedPoint[];
  linePath: string;
  areaPath: string;
  gridPath: string;
  labels: { text: string; x: number; y: number; anchor: 'start' | 'middle' | 'end' }[];
}

/** Returns a round axis maximum whose half is also a whole number. */
function getAxisMaximum(maxCount: number): number {
  const half = Math.max(maxCount / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = Math.max(magnitude / 2, 1);
  return 2 * step * Math.ceil(half / step);
}

function getDateFormat([firstPoint, ...laterPoints]: TrendPoint[]): string {
  const lastPoint = laterPoints.pop();
  const dayCount =
    firstPoint && lastPoint ? differenceInCalendarDays(lastPoint.date, firstPoint.date) : 0;
  return dayCount > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM';
}

function listDateLabels(points: PlottedPoint[], y: number): TrendLayout['labels'] {
  const lastIndex = points.length - 1;
  const anchorsByIndex = new Map<number, 'start' | 'middle' | 'end'>([
    [Math.floor(lastIndex / 2), 'middle'],
  ]);
  if (lastIndex > 0) anchorsByIndex.set(0, 'start').set(lastIndex, 'end');
  return points.flatMap(({ date, x }, index) => {
    const anchor = anchorsByIndex.get(index);
    return anchor ? { text: format(parseISO(date), getDateFormat(points)), x, y, anchor } : [];
  });
}

export function computeTrendLayout(
  trend: TrendPoint[],
  width: number,
  height: number,
): TrendLayout {
  const axisMaximum = getAxisMaximum(Math.max(...trend.map(({ count }) => count)));
  const left = formatNumber(axisMaximum).length * AXIS_CHARACTER_WIDTH + AXIS_GAP;
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const getY = (count: number): number => bottom - ((bottom - MARGIN.top) * count) / axisMaximum;
  const getX = (index: number): number =>
    left + (right - left) * (trend.length === 1 ? 0.5 : index / (trend.length - 1));

  const points = trend.map((point, index) => ({ ...point, x: getX(index), y: getY(point.count) }));
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const tickCounts = [0, axisMaximum / 2, axisMaximum];
  const countLabels = tickCounts.map((count) => ({
    text: formatNumber(count),
    x: 0,
    y: getY(count) + 4,
    anchor: 'start' as const,
  }));
  return {
    points,
    linePath,
    areaPath: `${linePath}V${bottom}H${getX(0)}Z`,
    gridPath: tickCounts.map((count) => `M${left} ${getY(count)}H${right}`).join(''),
    labels: [...countLabels, ...listDateLabels(points, height - 5)],
  };
}

/** Returns the latest of the highest points, or undefined if every count is 0. */
export function findPeakPoint<Point extends TrendPoint>(points: Point[]): Point | undefined {
  const maxCount = Math.max(...points.map(({ count }) => count));
  return maxCount > 0 ? points.filter(({ count }) => count === maxCount).pop() : undefined;
}

export function findNearestPoint(points: PlottedPoint[], x: number): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

export function describeTrendPoint({ date, count }: TrendPoint, interval: TrendInterval): string {
  const prefix = interval === 'week' ? 'Week of ' : '';
  return `${prefix}${formatDate(date)}: ${formatQuantity(count, 'suggestion')}`;
}

export function describeTrend({ trend, interval }: Analytics): string {
  const peakPoint = findPeakPoint(trend);
  return peakPoint
    ? `Peak · ${describeTrendPoint(peakPoint, interval)}`
    : 'No suggestions in this period';
}
