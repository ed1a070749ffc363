import { isSameDay } from 'date-fns/isSameDay';
import { Fragment, type ReactElement } from 'react';

import type { Message, MessageAuthor } from '../../api/generated';
import { Text } from '../../components';
import { formatHour, formatRelativeDay, formatTime } from '../../format/dates';
import { MessageBubble } from './MessageBubble';

const AUTHOR_NAMES: Record<MessageAuthor, string> = { owner: 'Box owner', submitter: 'Sender' };

function formatByline({ author, createdAt }: Message, viewer: MessageAuthor): string {
  const name = author === viewer ? 'You' : AUTHOR_NAMES[author];
  const time = author === 'owner' ? formatTime(createdAt) : `around ${formatHour(createdAt)}`;
  return `${name} · ${time}`;
}

interface MessageListProps {
  messages: readonly Message[];
  /** The author whose messages are outgoing. */
  viewer: MessageAuthor;
}

/** Delivered messages, with a label above the first one of each day. */
export function MessageList({ messages, viewer }: MessageListProps): ReactElement[] {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const isFirstOfDay =
      !previousMessage || !isSameDay(previousMessage.createdAt, message.createdAt);
    return (
      <Fragment key={message.id}>
        {isFirstOfDay && (
          <Text variant="label" color="textSecondary" align="center">
            {formatRelativeDay(message.createdAt)}
          </Text>
        )}
        <MessageBubble body={message.body} outgoing={message.author === viewer}>
          <Text variant="caption" color="textSecondary">
            {formatByline(message, viewer)}
          </Text>
        </MessageBubble>
      </Fragment>
    );
  });
}
