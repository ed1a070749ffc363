import { renderPoster } from '../../../reports/poster';
import { shareTemporaryFile } from '../../../reports/shareFile';
import { getServices, type ShareTarget } from '../../../services';
import { copyText } from '../../common/copyText';
import { getChannelUrl, type LinkedBox } from './boxLinks';

export function copyBoxLink(box: LinkedBox): void {
  copyText(getChannelUrl(box, 'copied_link'), 'Link copied');
}

export function shareBoxLink(box: LinkedBox, target: ShareTarget): Promise<void> {
  // The system sheet can lead to any app, as a copied link can.
  const url = getChannelUrl(box, target === 'system' ? 'copied_link' : target);
  const message = `${box.question}\n\nAnswer anonymously, with no app or account:\n${url}`;
  return getServices().sharing.shareText({ target, subject: box.question, message });
}

export async function shareQrCodeImage(box: LinkedBox, base64: string): Promise<void> {
  const fileName = `qr-code-${box.slug}.png`;
  const file = await getServices().files.writeFile({ fileName, mimeType: 'image/png', base64 });
  await shareTemporaryFile(file);
}

export async function sharePoster(box: LinkedBox, whiteLabel: boolean): Promise<void> {
  const html = await renderPoster({ box, whiteLabel, qrCodeUrl: getChannelUrl(box, 'qr_code') });
  const fileName = `poster-${box.slug}.pdf`;
  const file = await getServices().pdfRenderer.renderPdf({ fileName, html });
  await shareTemporaryFile(file);
}
