import { getServices } from '../../services';
import { showToast } from '../../store/toast';

export function copyText(text: string, confirmationMessage: string): void {
  const { clipboard, haptics } = getServices();
  clipboard.writeText(text);
  haptics.playSelection();
  showToast({ message: confirmationMessage });
}
