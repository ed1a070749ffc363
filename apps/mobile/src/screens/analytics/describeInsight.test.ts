import type { Insight } from '../../api/generated';
import { describeInsight } from './describeInsight';

function buildInsight(overrides: Partial<Insight>): Insight {
  return {
    kind: 'top_category',
    category: 'Tools',
    count: 8,
    previousCount: null,
    oldestAgeDays: null,
    ...overrides,
  };
}

test.each([
  ['category_rising', { category: 'Tools' }],
  ['category_falling', { category: 'Tools' }],
  ['top_category', { category: 'Tools' }],
  ['awaiting_reply', { awaitingReply: true }],
  ['flagged', { moderation: 'flagged' }],
] as const)('a %s insight has the inbox filters %j', (kind, expected) => {
  expect(describeInsight(buildInsight({ kind })).filters).toEqual(expected);
});

test('a category that fell to zero opens its suggestions of any date', () => {
  const insight = buildInsight({ kind: 'category_falling', count: 0 });

  expect(describeInsight(insight).filters).toStrictEqual({ category: 'Tools', date: undefined });
});

test('a rising category is compared with the previous period', () => {
  const insight = buildInsight({ kind: 'category_rising', previousCount: 2 });

  expect(describeInsight(insight).caption).toBe('8 suggestions, up from 2');
});

test.each([
  [1, '1 is flagged'],
  [2, '2 are flagged'],
])('the verb agrees with a count of %i', (count, expected) => {
  expect(describeInsight(buildInsight({ kind: 'flagged', count })).title).toBe(expected);
});

test.each([
  [0, 'Since today'],
  [1, 'The oldest is 1 day old'],
])('an oldestAgeDays of %i is described as "%s"', (oldestAgeDays, expected) => {
  const insight = buildInsight({ kind: 'awaiting_reply', oldestAgeDays });

  expect(describeInsight(insight).caption).toBe(expected);
});
