import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

interface ScreenBodyProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** False for content that spans the screen's width, such as list rows. */
  padded?: boolean;
  /** A `Footer` that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The space between the focused field and the keyboard. By default it clears the footer. */
  bottomOffset?: number;
}

/** Scrolling content that keeps the focused field clear of the keyboard and the footer. */
export function ScreenBody({
  padded = true,
  footer,
  ...scrollViewProps
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const paddingBottom = footer ? spacing.lg : spacing.xl + bottomInset;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padded && styles.padded, { paddingBottom }]}
        {...scrollViewProps}
      />
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: spacing.xl, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xl },
});
