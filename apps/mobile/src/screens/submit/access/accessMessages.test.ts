import { formatDomains } from './accessMessages';

test.each([
  [['a.edu'], 'a.edu'],
  [['a.edu', 'b.edu'], 'a.edu or b.edu'],
  [['a.edu', 'b.edu', 'c.edu'], 'a.edu, b.edu or c.edu'],
  [['a.edu', 'b.edu', 'c.edu', 'd.edu', 'e.edu'], 'a.edu, b.edu, c.edu or 2 other domains'],
])('formatDomains lists %j as "%s"', (domains, expectedText) => {
  expect(formatDomains(domains)).toBe(expectedText);
});
