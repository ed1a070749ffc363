import type { ReactElement } from 'react';

import { ErrorText, Row, Text, TextButton } from '../../components';
import { requestConfirmation } from '../../store/confirmation';
import { MessageBubble } from './MessageBubble';

interface UnsentMessageProps {
  body: string | null;
  /** Null while the message is being sent. */
  errorMessage: string | null;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentMessage({
  body,
  errorMessage,
  onRetry,
  onDiscard,
}: UnsentMessageProps): ReactElement {
  async function discardMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this message?',
      message: 'It was not sent, and its text will be lost.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <MessageBubble body={body} outgoing>
      {errorMessage === null ? (
        <Text variant="caption" color="textSecondary">
          Sending…
        </Text>
      ) : (
        <>
          <ErrorText message={errorMessage} align="right" />
          <Row gap="lg">
            <TextButton label="Discard" color="textSecondary" onPress={discardMessage} />
            <TextButton label="Retry" onPress={onRetry} />
          </Row>
        </>
      )}
    </MessageBubble>
  );
}
