import { parseEmailCode } from './emailCode';

test.each([
  ['48', '48'],
  ['481 902', '481902'],
  ['4819027', '481902'],
  ['For 10 minutes, your code is 481902.', '481902'],
  ['abc', ''],
])('parseEmailCode reads "%s" as "%s"', (text, expectedCode) => {
  expect(parseEmailCode(text)).toBe(expectedCode);
});
