import { toString as renderQrCode } from 'qrcode';

import type { Box } from '../api/generated';
import { countCharacters } from '../format/text';
import { formatUrl } from '../format/urls';
import { createBoxPalette, lightPalette } from '../theme';
import { html, trustMarkup } from './html';
import { APP_LOGO, renderDocument } from './htmlDocument';

type PosterBox = Pick<
  Box,
  'question' | 'url' | 'brandColor' | 'logoUrl' | 'hasPassword' | 'emailMode' | 'allowedDomains'
>;

interface PosterOptions {
  box: PosterBox;
  whiteLabel: boolean;
  qrCodeUrl: string;
}

const MAX_NAMED_DOMAIN_COUNT = 2;

/**
 * The height follows from the width and is just under A4's, because iOS and Android print at
 * different scales. The QR code takes the height that the text leaves.
 */
const POSTER_STYLES = `
  @page { margin: 0; }
  main {
    display: flex;
    flex-direction: column;
    max-width: 210mm;
    aspect-ratio: 210 / 295;
    margin: auto;
    padding: 18mm;
    overflow: hidden;
  }
  header { padding: 10mm; border-radius: 1.5mm; }
  header img {
    display: block;
    max-width: 60mm;
    height: 19mm;
    margin-bottom: 6mm;
    padding: 1.5mm;
    border-radius: 1.5mm;
    background: white;
    object-fit: contain;
  }
  .qr-code { position: relative; flex: 1; margin: 3mm 0; }
  .qr-code svg { position: absolute; width: 100%; height: 100%; }
  .instruction, .link { font-size: 23pt; text-align: center; }
  .link { margin-top: 6mm; color: ${lightPalette.tint}; }
  footer {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 10mm;
    margin-top: 10mm;
    padding-top: 6mm;
    border-top: 1px solid ${lightPalette.divider};
    font-size: 13pt;
  }
  footer .app-logo { font-size: 19pt; }
`;

function getQuestionFontSizePt(question: string): number {
  const length = countCharacters(question);
  if (length <= 60) return 42;
  return length <= 120 ? 31 : 24;
}

function describeEmail({ emailMode, allowedDomains }: PosterBox): string {
  const canNameDomains = emailMode === 'domains' && allowedDomains.length <= MAX_NAMED_DOMAIN_COUNT;
  return canNameDomains ? `your ${allowedDomains.join(' or ')} email` : 'your email';
}

function describeAccess(box: PosterBox): string {
  const sentences = [
    'No app or account needed.',
    box.hasPassword && 'You will need the box’s password.',
    box.emailMode !== 'off' && `You will confirm ${describeEmail(box)}; the owner never sees it.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns the HTML of a one-page A4 poster. */
export async function renderPoster({ box, whiteLabel, qrCodeUrl }: PosterOptions): Promise<string> {
  const headerColors = createBoxPalette(box.brandColor);
  const qrCodeSvg = await renderQrCode(qrCodeUrl, {
    type: 'svg',
    color: { dark: lightPalette.text },
  });
  const body = html`
    <main>
      <header style="background: ${headerColors.background}; color: ${headerColors.text}">
        ${box.logoUrl !== null && html`<img src="${box.logoUrl}" alt="" />`}
        <h1 dir="auto" style="font-size: ${getQuestionFontSizePt(box.question)}pt">
          ${box.question}
        </h1>
      </header>
      <div class="qr-code" role="img" aria-label="QR code">${trustMarkup(qrCodeSvg)}</div>
      <p class="heading instruction">Scan. Write. Stay anonymous.</p>
      <p class="heading link">${formatUrl(box.url)}</p>
      <footer>
        <p class="secondary">${describeAccess(box)}</p>
        ${!whiteLabel && APP_LOGO}
      </footer>
    </main>
  `;
  return renderDocument({ title: box.question, styles: POSTER_STYLES, body });
}
