import { useEffect } from 'react';

import { getServices } from '../services';
import { useSessionStore } from '../store/session';
import { openInbox } from './openInbox';
import { parseLink } from './parseLink';
import type { RootNavigation } from './useRootNavigation';

function openLink(navigation: RootNavigation, url: string): void {
  const link = parseLink(url, getServices().config.serverUrl);
  switch (link?.kind) {
    case 'box':
      navigation.navigate('Submit', { slug: link.slug, channelToken: link.channelToken });
      break;
    case 'signIn':
      navigation.navigate('SignInLink', { token: link.token });
      break;
    case 'replies':
      navigation.navigate('MyReplies');
      break;
    case 'inbox':
      if (useSessionStore.getState().status === 'signedIn') {
        openInbox(navigation);
      }
      break;
  }
}

/** Opens the link that launched the app, and each link that arrives later. */
export function useDeepLinks(navigation: RootNavigation): void {
  useEffect(() => {
    const { links } = getServices();
    void links.getInitialUrl().then((url) => url && openLink(navigation, url));
    return links.subscribe((url) => openLink(navigation, url));
  }, [navigation]);
}
