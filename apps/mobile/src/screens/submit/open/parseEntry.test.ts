import { parseEntry } from './parseEntry';

const SERVER_URL = 'https://unsaid.example';

test.each([
  ['a typed slug, only trimmed and lower-cased', ' Olive-OIL ', { kind: 'box', slug: 'olive-oil' }],
  ['a random slug', 'k7m2q9x4', { kind: 'box', slug: 'k7m2q9x4' }],
  ['a long slug with dates', 'town-hall-2027-01-09-q1', { kind: 'box' }],
  ['a long slug with a digit inside a word', 'b2b-q1-2027-sales-feedback', { kind: 'box' }],
  [
    'a link within a message',
    `Tell us: ${SERVER_URL}/b/northwind?c=abc`,
    { kind: 'box', slug: 'northwind', channelToken: 'abc' },
  ],
  ['the replies link', `${SERVER_URL}/replies`, { kind: 'replies' }],
  [
    'a reply token, which is never used as a slug',
    '7k2m9-xq4tb-0hv6r-d8wn3-fj5cza',
    { kind: 'replyToken', replyToken: '7K2M9XQ4TB0HV6RD8WN3FJ5CZA', fallbackSlug: null },
  ],
  [
    'a custom slug that has the form of a reply token',
    'northwind-staff-feedback-2027',
    { kind: 'replyToken', fallbackSlug: 'northwind-staff-feedback-2027' },
  ],
])('recognizes %s', (_description, text, expectedEntry) => {
  expect(parseEntry(text, SERVER_URL)).toMatchObject(expectedEntry);
});

test.each([
  ['empty text', ' '],
  ['a link to another host', 'https://menu.example/b/northwind'],
  ['a sign-in link', `${SERVER_URL}/sign-in#token=abc`],
  ['a reply token with a missing character', '7K2M9XQ4TB0HV6RD8WN3FJ5CZ'],
  ['a truncated reply token with only two digits', 'KKZM9XQATBGHV6RDPWNEFJSCZ'],
])('rejects %s', (_description, text) => {
  expect(parseEntry(text, SERVER_URL)).toBeNull();
});
