import { getErrorMessage } from '../../../api/errorMessages';
import { hasErrorCode } from '../../../api/errors';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { getServices } from '../../../services';
import { updateBox } from '../../../store/boxes';
import { showToast } from '../../../store/toast';

/** Returns a function that changes the box's status at once, and shows a toast if it is refused. */
export function useSetBoxStatus(boxId: string): (status: 'active' | 'inactive') => Promise<void> {
  const navigation = useRootNavigation();
  const plansAction = {
    label: 'See plans',
    onPress: () => navigation.navigate('Plans', { reason: 'boxLimit' }),
  };

  return async (status) => {
    getServices().haptics.playSelection();
    try {
      await updateBox(boxId, { status });
    } catch (error) {
      const action = hasErrorCode(error, 'active_box_limit_reached') ? plansAction : undefined;
      showToast({ message: getErrorMessage(error), action });
    }
  };
}
