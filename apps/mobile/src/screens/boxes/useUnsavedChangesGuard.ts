import { usePreventRemove } from '@react-navigation/native';

import { useRootNavigation } from '../../navigation/useRootNavigation';
import { requestConfirmation } from '../../store/confirmation';

/** Asks before the screen closes by any means, including Android's Back button and swiping. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useRootNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
