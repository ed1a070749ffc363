import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Column, ErrorText, Skeleton, SkeletonBlock, Text, TextButton } from '../../../components';
import { useIsOffline } from '../../../store/connectivity';
import { retryReply } from '../../../store/replies';
import type { Thread } from '../../../store/thread';
import { discardFailedReply } from '../../../store/unsentText';
import { sizes, spacing } from '../../../theme';
import { MessageList } from '../../conversation/MessageList';
import { UnsentMessage } from '../../conversation/UnsentMessage';

export function ThreadMessages({ thread }: { thread: Thread }): ReactElement {
  const sentMessages = thread.messages.filter(({ deliveryStatus }) => deliveryStatus === 'sent');
  const unsentMessages = thread.messages.filter(({ deliveryStatus }) => deliveryStatus !== 'sent');
  return (
    <>
      <LoadStatusNotice thread={thread} />
      <MessageList messages={sentMessages} viewer="owner" />
      {unsentMessages.map(({ id, body, deliveryStatus }) => (
        <UnsentMessage
          key={id}
          body={body}
          errorMessage={deliveryStatus === 'failed' ? 'Not sent' : null}
          onRetry={() => retryReply(id)}
          onDiscard={() => discardFailedReply(id)}
        />
      ))}
    </>
  );
}

function LoadStatusNotice({ thread }: { thread: Thread }): ReactElement | null {
  const isOffline = useIsOffline();
  if (thread.status === 'ready') {
    return thread.messages.length > 0 ? null : (
      <Note text="No replies yet. The sender stays anonymous when you answer." />
    );
  }
  if (isOffline) return <Note text="Any earlier messages will load when you reconnect." />;
  if (thread.status === 'error') {
    return (
      <Column align="center">
        <ErrorText message={getErrorMessage(thread.error)} align="center" />
        <TextButton label="Retry" onPress={thread.reload} />
      </Column>
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="70%" height={sizes.control} />
    </Skeleton>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.section, paddingVertical: spacing.md },
  skeleton: { alignItems: 'flex-end' },
});
