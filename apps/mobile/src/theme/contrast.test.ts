import { createBoxPalette, getContrastingColor } from './contrast';
import { brandPalette } from './palettes';

test.each([
  ['#2F5FD0', '#FFFFFF'],
  ['#f4c84a', '#000000'],
  ['#757575', '#FFFFFF'],
  ['#777777', '#000000'],
])('the contrasting color of %s is %s', (background, expected) => {
  expect(getContrastingColor(background)).toBe(expected);
});

test('a box without a brand color uses the brand palette', () => {
  expect(createBoxPalette(null)).toBe(brandPalette);
});
