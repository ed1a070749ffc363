import { parseLink } from './parseLink';

const SERVER_URL = 'https://unsaid.example';

test.each([
  'https://unsaid.example/b/northwind',
  'unsaid.example/b/northwind/',
  ' HTTPS://Unsaid.Example/b/Northwind\n',
  'unsaid://b/northwind',
  'Tell us what you think (https://unsaid.example/b/northwind).',
])('%j is a box link', (text) => {
  expect(parseLink(text, SERVER_URL)).toEqual({ kind: 'box', slug: 'northwind' });
});

test('a box link keeps its channel token among other query parameters', () => {
  const link = parseLink(`${SERVER_URL}/b/northwind?utm_source=chat&c=Ab3_x`, SERVER_URL);

  expect(link).toEqual({ kind: 'box', slug: 'northwind', channelToken: 'Ab3_x' });
});

test('a sign-in link takes its token from the fragment', () => {
  const link = parseLink(`${SERVER_URL}/sign-in#token=Ab-3_x`, SERVER_URL);

  expect(link).toEqual({ kind: 'signIn', token: 'Ab-3_x' });
});

test.each(['replies', 'inbox'])('/%s is a link to that screen', (path) => {
  expect(parseLink(`${SERVER_URL}/${path}`, SERVER_URL)).toEqual({ kind: path });
});

test.each([
  'https://other.example/b/northwind',
  'https://unsaid.example.other.example/b/northwind',
  'https://other.example/unsaid.example/b/northwind',
  'https://unsaid.example/sign-in',
  'northwind',
  '',
])('%j is not an app link', (text) => {
  expect(parseLink(text, SERVER_URL)).toBeNull();
});
