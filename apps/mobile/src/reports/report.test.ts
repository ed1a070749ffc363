import type { Report } from '../api/generated';
import { renderReport } from './report';

const MARKUP = '<img src=x onerror=alert(1)>';

function buildReport(text = 'Tools'): Report {
  return {
    analytics: {
      startDate: '2020-03-01',
      endDate: '2020-03-01',
      timeZone: 'UTC',
      interval: 'day',
      counts: { total: 3, previousTotal: 0, unread: 0, flagged: 2 },
      trend: [{ date: '2020-03-01', count: 3 }],
      advanced: {
        repliedCount: 0,
        responseRate: 0,
        statusCounts: { open: 3, planned: 0, done: 0, declined: 0 },
        categories: [{ category: text, count: 3 }],
        heatmap: [[3]],
        insights: [],
      },
    },
    suggestions: [
      { date: '2020-03-01', category: text, body: text, resolutionStatus: 'open', replied: false },
    ],
    omittedCount: 2,
  };
}

test('markup in the title, a category or a body is escaped', () => {
  expect(renderReport(buildReport(MARKUP), { title: MARKUP, whiteLabel: false })).not.toContain(
    '<img',
  );
});

test('a white-label report does not name the app', () => {
  expect(renderReport(buildReport(), { title: 'Ideas', whiteLabel: true })).not.toMatch(/unsaid/i);
});

test('the report states how many of the counted suggestions it lists', () => {
  expect(renderReport(buildReport(), { title: 'Ideas', whiteLabel: false })).toContain(
    'count all 3 suggestions. The list has the newest 1,',
  );
});
