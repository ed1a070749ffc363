import type { ReactElement } from 'react';

import { Column, ErrorText, Row, Text, TextButton } from '../../components';
import { MessageBubble } from './MessageBubble';

interface UnsentMessageProps {
  body: string | null;
  /** The user-facing reason for a failed delivery, or null while the message is being sent. */
  errorMessage: string | null;
  onRetry: () => void;
  onDiscard: () => void;
}

/** An outgoing message that the server has not confirmed. */
export function UnsentMessage({
  body,
  errorMessage,
  onRetry,
  onDiscard,
}: UnsentMessageProps): ReactElement {
  return (
    <MessageBubble body={body} outgoing>
      {errorMessage === null ? (
        <Text variant="caption" color="textSecondary">
          Sending…
        </Text>
      ) : (
        <Column align="flex-end">
          <ErrorText message={errorMessage} align="right" />
          <Row gap="xl">
            <TextButton label="Discard" color="textSecondary" onPress={onDiscard} />
            <TextButton label="Retry" onPress={onRetry} />
          </Row>
        </Column>
      )}
    </MessageBubble>
  );
}
