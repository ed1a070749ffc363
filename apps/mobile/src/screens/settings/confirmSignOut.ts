import { formatQuantity } from '../../format/numbers';
import { requestConfirmation } from '../../store/confirmation';
import { signOut } from '../../store/session';
import { useWriteQueueStore } from '../../store/writeQueue';

export async function confirmSignOut(): Promise<void> {
  const pendingWriteCount = useWriteQueueStore.getState().writes.length;
  const hasPendingWrites = pendingWriteCount > 0;
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: hasPendingWrites
      ? `You will lose ${formatQuantity(pendingWriteCount, 'unsent change')}. To keep your work, reconnect first.`
      : 'Your boxes stay open. Any reply codes stay on this phone.',
    confirmLabel: 'Sign out',
    destructive: hasPendingWrites,
  });
  if (isConfirmed) await signOut();
}
