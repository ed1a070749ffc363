import { formatCappedQuantity, formatQuantity } from './numbers';

test.each([
  [0, '0 replies'],
  [1, '1 reply'],
  [1_200, '1,200 replies'],
])('a quantity of %i is "%s"', (count, expected) => {
  expect(formatQuantity(count, 'reply', 'replies')).toBe(expected);
});

test.each([
  [1, '1 suggestion'],
  [999, '999 suggestions'],
  [1_000, '999+ suggestions'],
])('a capped quantity of %i is "%s"', (count, expected) => {
  expect(formatCappedQuantity(count, 'suggestion')).toBe(expected);
});
