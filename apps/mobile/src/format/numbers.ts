/** The server stops counting inbox rows one past this value. */
const MAX_EXACT_COUNT = 999;

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats an unread, flagged or filter count, which stops at "999+". */
export function formatCappedCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

/** Returns, for example, "1 reply" or "1,200 replies". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns, for example, "1 suggestion" or "999+ suggestions". */
export function formatCappedQuantity(count: number, singular: string): string {
  return count === 1 ? `1 ${singular}` : `${formatCappedCount(count)} ${singular}s`;
}
