import { brandPalette, type Palette } from './palettes';

const BLACK = '#000000';
const WHITE = '#FFFFFF';
/** The relative luminance at which black and white text have the same WCAG contrast ratio. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

function getLinearChannel(hexColor: string, startIndex: number): number {
  const channel = parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** `hexColor` has the form #RRGGBB. */
export function isDarkColor(hexColor: string): boolean {
  const luminance =
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5);
  return luminance < EQUAL_CONTRAST_LUMINANCE;
}

export function getContrastingColor(hexColor: string): string {
  return isDarkColor(hexColor) ? WHITE : BLACK;
}

/** Returns the palette of a header filled with `brandColor`, or `brandPalette` if it is null. */
export function createBoxPalette(brandColor: string | null): Palette {
  if (brandColor === null) return brandPalette;
  const text = getContrastingColor(brandColor);
  return {
    ...brandPalette,
    background: brandColor,
    surfacePressed: `${text}22`,
    text,
    textSecondary: text,
    tint: text,
  };
}
