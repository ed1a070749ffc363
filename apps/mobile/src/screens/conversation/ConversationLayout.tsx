import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components';
import { createStyles, spacing } from '../../theme';

interface ConversationLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** The suggestion that the conversation is about. */
  header: ReactNode;
  /** The view scrolls to its end whenever this count rises. */
  messageCount: number;
  composer: ReactNode;
  /** The message bubbles. */
  children: ReactNode;
}

/** The layout of both the owner's and the submitter's thread. */
export function ConversationLayout({
  header,
  messageCount,
  composer,
  refreshControl,
  children,
}: ConversationLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const previousMessageCountRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function scrollToNewMessage(): void {
    const previousMessageCount = previousMessageCountRef.current;
    previousMessageCountRef.current = messageCount;
    if (messageCount > previousMessageCount) {
      scrollViewRef.current?.scrollToEnd({ animated: previousMessageCount > 0 });
    }
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onContentSizeChange={scrollToNewMessage}
      >
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
        <Column gap="lg" style={styles.messages}>
          {children}
        </Column>
      </ScrollView>
      {composer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  header: {
    padding: spacing.screenMargin,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  messages: { padding: spacing.screenMargin },
}));
