import { formatQuantity } from '../../format/numbers';
import { requestConfirmation } from '../../store/confirmation';
import { signOut } from '../../store/session';
import { hasUnsentText } from '../../store/unsentText';
import { useWriteQueueStore } from '../../store/writeQueue';

/** Returns null if signing out deletes nothing that exists only on this device. */
function getDataLossWarning(): string | null {
  const pendingWriteCount = useWriteQueueStore.getState().writes.length;
  if (pendingWriteCount > 0) {
    const changes = formatQuantity(pendingWriteCount, 'unsent change');
    return `You will lose ${changes}. To keep your work, reconnect first.`;
  }
  return hasUnsentText() ? 'You will lose the replies or box edits that you have not sent.' : null;
}

export async function confirmSignOut(): Promise<void> {
  const warning = getDataLossWarning();
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: warning ?? 'Your boxes stay open. Any reply codes stay on this phone.',
    confirmLabel: 'Sign out',
    destructive: warning !== null,
  });
  if (isConfirmed) await signOut();
}
