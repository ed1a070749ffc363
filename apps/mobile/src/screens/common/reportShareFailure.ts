import { getServices } from '../../services';
import { showToast } from '../../store/toast';

export function reportShareFailure(error: unknown): void {
  getServices().crashReporter.recordError(error);
  showToast({ message: 'We couldn’t share that. Please try again.' });
}
