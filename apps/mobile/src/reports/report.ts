import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Analytics, Report, ReportSuggestion } from '../api/generated';
import {
  getActedOnStatistic,
  getResponseRateStatistic,
  getTotalStatistic,
  type Statistic,
} from '../charts/statistics';
import { formatNumber, formatQuantity } from '../format/numbers';
import {
  NO_CATEGORY_LABEL,
  RESOLUTION_STATUS_NAMES,
  UNREADABLE_BODY_TEXT,
} from '../format/suggestions';
import { type Html, html } from './html';
import { APP_LOGO, renderDocument } from './htmlDocument';
import { renderCategoryChart, renderHeatmapChart, renderTrendChart } from './reportCharts';
import { REPORT_STYLES } from './reportStyles';

/** A report is kept, so its dates always have a year. */
function formatFullDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

function renderStatistic({ label, value, caption }: Statistic): Html {
  return html`
    <div class="statistic">
      <p class="label">${label}</p>
      <p class="heading">${value}</p>
      <p class="note">${caption}</p>
    </div>
  `;
}

function renderSummary(analytics: Analytics): Html {
  const { counts, advanced } = analytics;
  const advancedStatistics = advanced
    ? [getResponseRateStatistic(counts, advanced), getActedOnStatistic(advanced)]
    : [];
  const statistics = [getTotalStatistic(counts), ...advancedStatistics].map(renderStatistic);
  const breakdowns = advanced &&
    counts.total > 0 && [
      renderCategoryChart(advanced.categories),
      renderHeatmapChart(advanced.heatmap),
    ];
  return html`
    <div class="columns statistics">${statistics}</div>
    ${renderTrendChart(analytics)}
    <div class="columns">${breakdowns}</div>
  `;
}

function renderSuggestion({ body, date, resolutionStatus, replied }: ReportSuggestion): Html {
  const progress = [
    replied && 'Replied',
    resolutionStatus !== 'open' && RESOLUTION_STATUS_NAMES[resolutionStatus],
  ]
    .filter(Boolean)
    .join(' · ');
  return html`
    <div class="suggestion">
      <p class="body" dir="auto">${body ?? UNREADABLE_BODY_TEXT}</p>
      <p class="note">${formatFullDate(date)}<b>${progress}</b></p>
    </div>
  `;
}

function renderCategoryGroup(
  category: string | null,
  allSuggestions: ReportSuggestion[],
): Html | null {
  const suggestions = allSuggestions.filter((suggestion) => suggestion.category === category);
  if (suggestions.length === 0) return null;
  return html`
    <section class="group">
      <header class="spread">
        <h2 dir="auto">${category ?? NO_CATEGORY_LABEL}</h2>
        <span class="note">${formatQuantity(suggestions.length, 'suggestion')}</span>
      </header>
      ${suggestions.map(renderSuggestion)}
    </section>
  `;
}

function describeOmissions({ suggestions, omittedCount }: Report): string {
  const privacyNote = 'Optional names and exact times are left out of this report.';
  if (suggestions.length === 0 || omittedCount === 0) return privacyNote;
  const totalCount = formatNumber(suggestions.length + omittedCount);
  return `${privacyNote} The figures count all ${totalCount} suggestions. The list has the newest ${formatNumber(suggestions.length)}, without hidden or flagged ones.`;
}

/** Returns the HTML of the PDF report: a summary page, then the suggestions by category. */
export function renderReport(
  report: Report,
  { title, whiteLabel }: { title: string; whiteLabel: boolean },
): string {
  const { analytics, suggestions } = report;
  const period = `${formatFullDate(analytics.startDate)} to ${formatFullDate(analytics.endDate)}`;
  const categories = new Set(
    [...(analytics.advanced?.categories ?? []), ...suggestions].map(({ category }) => category),
  );
  const groups = [...categories].map((category) => renderCategoryGroup(category, suggestions));
  const body = html`
    <header class="spread">
      <span class="label">Suggestion report · ${period}</span>
      ${!whiteLabel && APP_LOGO}
    </header>
    <h1 dir="auto">${title}</h1>
    ${renderSummary(analytics)}
    <p class="footnote note">${describeOmissions(report)}</p>
    ${suggestions.length > 0 && html`<div class="suggestions">${groups}</div>`}
  `;
  return renderDocument({ title, styles: REPORT_STYLES, body });
}
