import type { Links } from '../../../src/services';
import { devConfig } from '../../config';
import { showSystemMessage } from './SystemDialog';

function formatMail({ pathname, searchParams }: URL): string {
  const lines = [
    `To: ${decodeURIComponent(pathname)}`,
    `Subject: ${searchParams.get('subject') ?? ''}`,
    searchParams.get('body') ?? '',
  ];
  return lines.join('\n');
}

/** `initialPath` opens as the same path on the server's origin would. */
export function createBrowserLinks(initialPath: string): Links {
  return {
    getInitialUrl: async () => (initialPath === '/' ? null : devConfig.serverUrl + initialPath),
    subscribe: () => () => {},
    async openUrl(url) {
      if (url.startsWith('mailto:')) {
        await showSystemMessage('New email', formatMail(new URL(url)));
      } else {
        window.open(url, '_blank', 'noopener');
      }
    },
    openAppSettings: () =>
      showSystemMessage('System settings', 'On a phone, this opens the settings for Unsaid.'),
  };
}
