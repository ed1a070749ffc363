import type { Analytics, CategoryCount } from '../api/generated';
import { listCategoryBars, TOP_CATEGORY_COUNT } from '../charts/categoryBars';
import {
  computeHeatmapLayout,
  describeHeatmap,
  HEATMAP_HEIGHT,
  HEATMAP_OPACITIES,
} from '../charts/heatmap';
import { computeTrendLayout, describeTrend, findPeakPoint } from '../charts/trend';
import { formatNumber } from '../format/numbers';
import { lightPalette as colors } from '../theme';
import { type Html, html } from './html';

const TREND_WIDTH = 660;
const TREND_HEIGHT = 220;
const HEATMAP_WIDTH = 330;

function renderChart(label: string, note: string, chart: Html | Html[]): Html {
  return html`
    <section class="chart">
      <div class="spread"><span class="label">${label}</span><span class="note">${note}</span></div>
      ${chart}
    </section>
  `;
}

export function renderTrendChart(analytics: Analytics): Html {
  const layout = computeTrendLayout(analytics.trend, TREND_WIDTH, TREND_HEIGHT);
  const peakPoint = findPeakPoint(layout.points) ?? null;
  const marker =
    peakPoint &&
    html`<path
      d="M${peakPoint.x} ${peakPoint.y}m-5-5h10v10h-10z"
      fill="${colors.accent}"
      stroke="${colors.tint}"
    />`;
  const labels = layout.labels.map(
    ({ text, x, y, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  const chart = html`
    <svg viewBox="0 0 ${TREND_WIDTH} ${TREND_HEIGHT}" stroke-width="2" stroke-linejoin="round">
      <path d="${layout.gridPath}" stroke="${colors.divider}" stroke-width="1" />
      <path d="${layout.areaPath}" fill="${colors.tint}" fill-opacity="0.12" />
      <path d="${layout.linePath}" fill="none" stroke="${colors.tint}" />
      ${marker} ${labels}
    </svg>
  `;
  return renderChart('Trend', describeTrend(analytics), chart);
}

export function renderCategoryChart(categories: CategoryCount[]): Html {
  const bars = listCategoryBars(categories.slice(0, TOP_CATEGORY_COUNT)).map(
    ({ label, count, percentage }) => html`
      <div class="bar">
        <span class="bar-label" dir="auto">${label}</span>
        <span class="bar-track"><span style="width: ${percentage}%"></span></span>
        <b>${formatNumber(count)}</b>
      </div>
    `,
  );
  const note = bars.length < categories.length ? `Top ${bars.length} of ${categories.length}` : '';
  return renderChart('Categories', note, bars);
}

export function renderHeatmapChart(heatmap: number[][]): Html {
  const layout = computeHeatmapLayout(heatmap, HEATMAP_WIDTH);
  const cells = layout.cells.map(
    ({ x, y, width, height, opacity }) =>
      html`<rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        fill-opacity="${opacity}"
      />`,
  );
  const labels = layout.labels.map(
    ({ text, x, y }) => html`<text x="${x}" y="${y}">${text}</text>`,
  );
  const swatches = HEATMAP_OPACITIES.map((opacity) => html`<i style="opacity: ${opacity}"></i>`);
  const chart = html`
    <svg viewBox="0 0 ${HEATMAP_WIDTH} ${HEATMAP_HEIGHT}" fill="${colors.tint}">
      ${cells}${labels}
    </svg>
    <p class="legend note">Fewer ${swatches} More</p>
  `;
  return renderChart('Peak activity', describeHeatmap(heatmap), chart);
}
