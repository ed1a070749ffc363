import { formatReplyToken, generateReplyToken, parseReplyToken } from './replyToken';

const REPLY_TOKEN = '7K2M9XQ4TB0HV6RD8WN3FJ5C11';

test('generated tokens are distinct and use the whole Crockford alphabet', () => {
  const replyTokens = Array.from({ length: 200 }, generateReplyToken);

  expect(new Set(replyTokens).size).toBe(200);
  expect(new Set(replyTokens.join('')).size).toBe(32);
  expect(replyTokens.map(parseReplyToken)).toEqual(replyTokens);
});

test.each([
  ['lower case', '7k2m9xq4tb0hv6rd8wn3fj5c11'],
  ['spaces and a line break', ' 7K2M9 XQ4TB 0HV6R\nD8WN3 FJ5C11 '],
  ['hyphens and en dashes', '7K2M9-XQ4TB–0HV6R-D8WN3-FJ5C11'],
  ['invisible characters', '\u200E7K2M9XQ4TB\u200B0HV6RD8WN3FJ5C11'],
  ['O for 0, and I and L for 1', '7K2M9XQ4TBoHV6RD8WN3FJ5CIl'],
])('parseReplyToken accepts %s', (_description, text) => {
  expect(parseReplyToken(text)).toBe(REPLY_TOKEN);
});

test.each(['', REPLY_TOKEN.slice(1), `${REPLY_TOKEN}A`, `U${REPLY_TOKEN.slice(1)}`])(
  'parseReplyToken rejects "%s"',
  (text) => {
    expect(parseReplyToken(text)).toBeNull();
  },
);

test('formatReplyToken makes five groups', () => {
  expect(formatReplyToken(REPLY_TOKEN)).toBe('7K2M9 XQ4TB 0HV6R D8WN3 FJ5C11');
});
