import { formatNumber } from './numbers';

/** Applies the server's normalization: CRLF becomes LF, and outer whitespace is removed. */
export function normalizeText(text: string): string {
  return text.replaceAll('\r\n', '\n').trim();
}

/** Measures `text` as the server does: in code points, after normalization. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns the `TextField` props for a counter such as "96 / 2,000". */
export function getCounterProps(
  text: string,
  maxLength: number,
): { note: string; noteColor: 'danger' | 'textSecondary' } {
  const length = countCharacters(text);
  return {
    note: `${formatNumber(length)} / ${formatNumber(maxLength)}`,
    noteColor: length > maxLength ? 'danger' : 'textSecondary',
  };
}
