import { NavigationContext } from '@react-navigation/native';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durationsMs, radius, sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { UnmountListener } from './UnmountListener';

const HANDLE_WIDTH = 36;
const HANDLE_AREA_HEIGHT = spacing.xs + 2 * spacing.sm;

export interface SheetHandle {
  open(): void;
  /** Resolves once the sheet is gone, so that another modal can be presented. */
  close(): Promise<void>;
}

interface SheetProps {
  ref: Ref<SheetHandle>;
  title: string;
  /** A text action beside the title. */
  titleAction?: ReactNode;
  /** False for content that spans the sheet's width, such as list rows. */
  padded?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls if it exceeds the screen. */
export function Sheet({
  ref,
  title,
  titleAction,
  padded = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const durationMs = useReducedMotion() ? 0 : durationsMs.transition;
  const bottomSheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);
  const dismissalRef = useRef(Promise.resolve());
  const resolveDismissalRef = useRef<() => void>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const availableHeight = useWindowDimensions().height - insets.top - keyboardHeight;
  const maxHeight = availableHeight - spacing.section - HANDLE_AREA_HEIGHT;

  // The library animates to `height` only inside open(), so call it again after each measurement.
  useEffect(() => {
    if (isOpen) bottomSheetRef.current?.open();
  }, [isOpen, contentHeight]);

  function openSheet(): void {
    Keyboard.dismiss();
    dismissalRef.current = new Promise((resolve) => {
      resolveDismissalRef.current = resolve;
    });
    setIsOpen(true);
  }

  function closeSheet(): Promise<void> {
    if (isOpen) bottomSheetRef.current?.close();
    setIsOpen(false);
    return dismissalRef.current;
  }

  // A link can open another screen at any time, and a native modal would stay above it.
  useEffect(() => navigation?.addListener('blur', closeSheet));

  useImperativeHandle(ref, () => ({ open: openSheet, close: closeSheet }));

  return (
    <BottomSheet
      ref={bottomSheetRef}
      height={HANDLE_AREA_HEIGHT + contentHeight}
      openDuration={durationMs}
      closeDuration={durationMs}
      draggable
      closeOnPressBack
      onClose={() => setIsOpen(false)}
      customStyles={{
        wrapper: styles.backdrop,
        container: styles.sheet,
        draggableIcon: styles.handle,
      }}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
    >
      <UnmountListener onUnmount={() => resolveDismissalRef.current?.()} />
      <View
        collapsable={false}
        style={[styles.content, { maxHeight }, !isOpen && styles.closing]}
        onAccessibilityEscape={closeSheet}
        onLayout={(event) => setContentHeight(Math.ceil(event.nativeEvent.layout.height))}
      >
        <Row gap="md" justify="space-between" style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {titleAction}
        </Row>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={padded && styles.paddedContent}
        >
          {children}
        </ScrollView>
        <View
          style={[Boolean(footer) && styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {footer}
        </View>
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    outlineColor: colors.divider,
    outlineStyle: 'solid',
    outlineWidth: 1,
    backgroundColor: colors.background,
  },
  handle: {
    width: HANDLE_WIDTH,
    height: spacing.xs,
    margin: spacing.sm,
    borderRadius: 0,
    backgroundColor: colors.border,
  },
  // Absolute, so that the sheet's animated height does not constrain the measurement.
  content: { position: 'absolute', top: HANDLE_AREA_HEIGHT, left: 0, right: 0 },
  // A second tap during the animation would repeat the action that closed the sheet.
  closing: { pointerEvents: 'none' },
  // Yoga stretches a parent to its maximum height if a child can grow.
  scrollView: { flexGrow: 0 },
  header: { minHeight: sizes.control, paddingHorizontal: spacing.screenMargin },
  paddedContent: {
    gap: spacing.xl,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.lg },
}));
