import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles, durationsMs, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: ToastProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.fade)} style={styles.toast}>
      <Text role="status" color="background" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton color="background" {...action} />}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    // The light palette's fill equals the brand background.
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
