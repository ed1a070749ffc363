import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { type Confirmation, requestConfirmation } from '../../store/confirmation';

const DISCARD_CHANGES: Confirmation = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** While `isEnabled`, asks before the screen closes by a button, a swipe or Android's Back. */
export function useLeaveConfirmation(isEnabled: boolean, confirmation = DISCARD_CHANGES): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await requestConfirmation(confirmation)) navigation.dispatch(data.action);
  });
}
