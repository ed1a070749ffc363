import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createStyles, durationsMs, radius, spacing } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';
import { UnmountListener } from './UnmountListener';

const MAX_DIALOG_WIDTH = 400;

interface DialogProps {
  visible: boolean;
  title: string;
  message: string;
  /** Called for a press on the backdrop and for Android's Back button. */
  onCancel: () => void;
  /** Called once the dialog is gone. */
  onHidden: () => void;
  /** The dialog's buttons. */
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  onCancel,
  onHidden,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationsMs.fade}
      animationOutTiming={durationsMs.fade}
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={onCancel} style={styles.backdrop} />
      }
      backdropOpacity={1}
      backdropTransitionInTiming={durationsMs.fade}
      backdropTransitionOutTiming={durationsMs.fade}
      deviceHeight={frame.y + frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      onBackButtonPress={onCancel}
      style={styles.modal}
    >
      <UnmountListener onUnmount={onHidden} />
      <View collapsable={false} style={styles.dialog} onAccessibilityEscape={onCancel}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  modal: {
    alignItems: 'center',
    marginHorizontal: spacing.screenMargin,
    marginVertical: spacing.section,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  // Yoga stretches a parent to its maximum height if a child can grow.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.xxl, padding: spacing.xxl },
}));
