import { Linking } from 'react-native';
import Share, { Social } from 'react-native-share';

import type { Sharing } from '../services';

export const sharing: Sharing = {
  /** Opens the system share sheet if the app for `target` is not installed. */
  async shareText({ target, subject, message }) {
    if (target === 'whatsapp' && (await Linking.canOpenURL('whatsapp://send'))) {
      await Share.shareSingle({ social: Social.Whatsapp, message });
    } else if (target === 'email' && (await Linking.canOpenURL('mailto:'))) {
      // Social.Email ignores the default mail app and opens only Apple Mail or Gmail.
      await Linking.openURL(
        `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(message)}`,
      );
    } else {
      await Share.open({ subject, message, failOnCancel: false });
    }
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
