import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import { Keyboard, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durationsMs, radius, sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

const HANDLE_WIDTH = 36;
const HANDLE_AREA_HEIGHT = spacing.xs + 2 * spacing.sm;

export interface SheetHandle {
  open(): void;
  /** Resolves once the sheet is gone. iOS cannot present another modal before then. */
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
  const durationMs = useReducedMotion() ? 0 : durationsMs.transition;
  const bottomSheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);
  const resolveCloseRef = useRef<() => void>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const maxHeight = useWindowDimensions().height - insets.top - spacing.section;
  const naturalHeight = HANDLE_AREA_HEIGHT + headerHeight + contentHeight + footerHeight;
  const height = Math.min(Math.ceil(naturalHeight), maxHeight);

  // The library animates to `height` only inside open(), so call it again after each measurement.
  useEffect(() => {
    if (isOpen) bottomSheetRef.current?.open();
  }, [isOpen, height]);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeSheet(): Promise<void> {
    return new Promise((resolve) => {
      resolveCloseRef.current = resolve;
      setIsOpen(false);
      bottomSheetRef.current?.close();
    });
  }

  function handleDismiss(): void {
    resolveCloseRef.current?.();
  }

  function handleClose(): void {
    setIsOpen(false);
    // Only iOS dismisses a modal asynchronously and reports it through onDismiss.
    if (Platform.OS !== 'ios') handleDismiss();
  }

  useImperativeHandle(ref, () => ({ open: openSheet, close: closeSheet }));

  return (
    <BottomSheet
      ref={bottomSheetRef}
      height={height}
      openDuration={durationMs}
      closeDuration={durationMs}
      draggable
      closeOnPressBack
      onClose={handleClose}
      customStyles={{
        wrapper: styles.backdrop,
        container: styles.sheet,
        draggableIcon: styles.handle,
      }}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: handleDismiss,
      }}
    >
      <Row
        gap="md"
        justify="space-between"
        style={styles.header}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        {titleAction}
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={closeSheet}
        onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
      >
        <View style={padded && styles.paddedContent}>{children}</View>
      </ScrollView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[Boolean(footer) && styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {footer}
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
  header: { minHeight: sizes.control, paddingHorizontal: spacing.screenMargin },
  paddedContent: {
    gap: spacing.xl,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.lg },
}));
