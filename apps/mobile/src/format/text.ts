import { formatNumber, formatQuantity } from './numbers';

/** Applies the server's normalization: CRLF becomes LF, and outer whitespace is removed. */
export function normalizeText(text: string): string {
  return text.replaceAll('\r\n', '\n').trim();
}

/** Measures `text` as the server does: in code points, after normalization. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function getExcessLengthError(text: string, maxLength: number): string | null {
  const excessLength = countCharacters(text) - maxLength;
  return excessLength > 0 ? `That is ${formatQuantity(excessLength, 'character')} too long.` : null;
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
