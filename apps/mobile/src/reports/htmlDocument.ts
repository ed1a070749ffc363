import { lightPalette as colors } from '../theme';
import headingFont from './headingFont.json';
import { type Html, html, trustMarkup } from './html';

/** The font is inlined because the web view that renders a PDF cannot read the app's assets. */
const PAGE_STYLES = `
  @font-face {
    font-family: Heading;
    font-weight: 700;
    font-display: swap;
    src: url(data:font/woff2;base64,${headingFont.woff2Base64}) format('woff2');
  }
  @page { size: A4; margin: 18mm; }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${colors.text};
    font: 10pt/1.4 system-ui, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1, h2, h3, .heading, .app-logo {
    font-family: Heading, system-ui, sans-serif;
    font-weight: 700;
    line-height: 1.1;
    letter-spacing: -0.025em;
  }
  .secondary { color: ${colors.textSecondary}; }
  .app-logo { display: inline-flex; flex: none; align-items: center; gap: 0.35em; }
  .app-logo svg { width: 1.25em; height: 1.25em; }
`;

/** Scales with the font size. White-label documents leave it out. */
export const APP_LOGO = html`
  <span class="app-logo">
    <svg viewBox="0 0 64 64" aria-hidden="true">
      <path d="M6 30h8v22h36V30h8v30H6Z" fill="${colors.text}" />
      <path d="M22 6h23v36H22Z" transform="rotate(12 33 24)" fill="${colors.accent}" />
    </svg>
    unsaid
  </span>
`;

interface DocumentParts {
  title: string;
  /** CSS that follows the page styles. It is not escaped, so it must contain no user input. */
  styles: string;
  body: Html;
}

/** Returns a complete A4 document for `PdfRenderer`. */
export function renderDocument({ title, styles, body }: DocumentParts): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trustMarkup(`<style>${PAGE_STYLES}${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
