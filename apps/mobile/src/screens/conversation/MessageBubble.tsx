import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Text } from '../../components';
import { UNREADABLE_BODY_TEXT } from '../../format/suggestions';
import { createStyles, radius, spacing } from '../../theme';

interface MessageBubbleProps {
  body: string | null;
  outgoing: boolean;
  /** The line under the bubble. */
  children: ReactNode;
}

export function MessageBubble({ body, outgoing, children }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" align={outgoing ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, outgoing && styles.outgoing]}>
        <Text selectable color={outgoing ? 'onAccent' : 'text'}>
          {body ?? UNREADABLE_BODY_TEXT}
        </Text>
      </View>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  outgoing: { backgroundColor: colors.accent },
}));
