import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '../../components';
import { hideToast, useToastStore } from '../../store/toast';
import { sizes, spacing } from '../../theme';

export const TOAST_TIMEOUT_MS = 4_000;
const ACTION_TOAST_TIMEOUT_MS = 7_000;
/** Clears the tab bar, or a footer with one line of buttons. */
const BOTTOM_OFFSET = sizes.control + spacing.xxxl + spacing.xs;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        !action && styles.passThrough,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Toast message={message} action={action && { label: action.label, onPress: handleAction }} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: 'none' },
});
