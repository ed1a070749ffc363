import type { ShareTarget, Sharing } from '../../../src/services';
import { showSystemMessage } from './SystemDialog';

const TITLES: Record<ShareTarget, string> = {
  whatsapp: 'Share to WhatsApp',
  email: 'Share by email',
  system: 'Share with another app',
};

export const browserSharing: Sharing = {
  shareText: ({ target, subject, message }) =>
    showSystemMessage(
      TITLES[target],
      target === 'email' ? `Subject: ${subject}\n\n${message}` : message,
    ),

  async shareFile({ uri, fileName }) {
    const anchor = document.createElement('a');
    anchor.href = uri;
    anchor.download = fileName;
    anchor.click();
  },
};
