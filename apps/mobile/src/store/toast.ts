import { create } from 'zustand';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if any. */
export function showToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
