import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services';

export const haptics: Haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
};
