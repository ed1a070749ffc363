import type { CategoryCount } from '../api/generated';
import { NO_CATEGORY_LABEL } from '../format/suggestions';

/** The number of categories that a summary shows. */
export const TOP_CATEGORY_COUNT = 8;

interface CategoryBar {
  label: string;
  count: number;
  /** The bar's length relative to the longest one. */
  percentage: number;
}

export function listCategoryBars(categories: CategoryCount[]): CategoryBar[] {
  const maxCount = Math.max(...categories.map(({ count }) => count));
  return categories.map(({ category, count }) => ({
    label: category ?? NO_CATEGORY_LABEL,
    count,
    percentage: (100 * count) / maxCount,
  }));
}
