import type { CategoryCount } from '../api/generated';
import { NO_CATEGORY_LABEL } from '../format/suggestions';

const MAX_BAR_COUNT = 8;

export interface CategoryBar {
  label: string;
  count: number;
  /** The bar's length relative to the longest one. */
  percentage: number;
}

/** `categories` is sorted largest first. Those past the limit share the last bar. */
export function listCategoryBars(
  categories: CategoryCount[],
  maxBarCount = MAX_BAR_COUNT,
): CategoryBar[] {
  const bars = categories.map(({ category, count }) => ({
    label: category ?? NO_CATEGORY_LABEL,
    count,
  }));
  if (bars.length > maxBarCount) {
    const otherBars = bars.splice(maxBarCount - 1);
    bars.push({
      label: `${otherBars.length} others`,
      count: otherBars.reduce((sum, { count }) => sum + count, 0),
    });
  }
  const maxCount = Math.max(...bars.map(({ count }) => count));
  return bars.map((bar) => ({ ...bar, percentage: (100 * bar.count) / maxCount }));
}
