import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmationRequest extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/**
 * Shows a dialog and resolves to the user's answer once the dialog is gone.
 * Resolves to false at once if a dialog is already open, as after a double tap.
 */
export async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  if (useConfirmationStore.getState().request) return false;
  const isConfirmed = await new Promise<boolean>((resolve) => {
    useConfirmationStore.setState({ request: { ...confirmation, resolve } });
  });
  useConfirmationStore.setState({ request: null });
  return isConfirmed;
}

export function cancelConfirmation(): void {
  useConfirmationStore.getState().request?.resolve(false);
}
