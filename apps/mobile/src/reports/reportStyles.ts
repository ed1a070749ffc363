import { lightPalette as colors } from '../theme';

export const REPORT_STYLES = `
  @page {
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      color: ${colors.textSecondary};
      font: 8pt system-ui, sans-serif;
    }
  }
  h1 { margin: 8mm 0 7mm; font-size: 26pt; }
  h2 { font-size: 16pt; }
  .app-logo { font-size: 12pt; }
  .spread { display: flex; align-items: baseline; justify-content: space-between; gap: 5mm; }
  .label {
    color: ${colors.textSecondary};
    font-size: 7pt;
    font-weight: 600;
    letter-spacing: 0.14em;
    text-transform: uppercase;
  }
  .note { color: ${colors.textSecondary}; font-size: 8.5pt; }

  .columns { display: flex; gap: 8mm; }
  .columns > * { flex: 1; min-width: 0; }
  .statistics { gap: 3mm; }
  .statistic { padding: 4mm; border-radius: 1mm; background: ${colors.surface}; }
  .statistic .heading { margin: 1.5mm 0; font-size: 22pt; }

  .chart { margin-top: 8mm; break-inside: avoid; }
  .chart .spread { margin-bottom: 3mm; }
  .chart svg { display: block; width: 100%; }
  .chart text { fill: ${colors.textSecondary}; font-size: 10.5px; }
  .bar { display: flex; align-items: center; gap: 2mm; margin-top: 1mm; font-size: 9pt; }
  .bar b { min-width: 9mm; text-align: right; white-space: nowrap; }
  .bar-label { width: 36%; line-height: 1.2; text-align: left; }
  .bar-track { flex: 1; }
  .bar-track span { display: block; min-width: 1px; height: 3.2mm; background: ${colors.tint}; }
  .legend { margin-top: 1mm; text-align: right; }
  .legend i { display: inline-block; width: 2.4mm; height: 2.4mm; margin: 0 0.3mm; background: ${colors.tint}; }
  .footnote { margin-top: 10mm; padding-top: 3mm; border-top: 1px solid ${colors.divider}; }

  .suggestions { break-before: page; }
  .group + .group { margin-top: 9mm; }
  .group header { padding-bottom: 2.5mm; border-bottom: 2px solid; break-after: avoid; }
  .suggestion {
    display: flex;
    gap: 6mm;
    padding: 3mm 0;
    border-bottom: 1px solid ${colors.divider};
    break-inside: avoid;
  }
  .suggestion .body { flex: 1; white-space: pre-wrap; }
  .suggestion .note { width: 30mm; text-align: right; }
  .suggestion b { display: block; color: ${colors.tint}; font-weight: 600; }
`;
