import { type ReactElement, useCallback, useEffect } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import {
  Column,
  ErrorState,
  RefreshControl,
  Row,
  Skeleton,
  SkeletonBlock,
  StatusLabel,
  Text,
} from '../../../components';
import { subscribeToPublicThread } from '../../../store/publicThreadUpdates';
import {
  deleteUnsentFollowUp,
  deliverFollowUp,
  saveFollowUpDraft,
  sendFollowUp,
  useFollowUpDraft,
  useUnsentFollowUps,
} from '../../../store/submitter/followUps';
import { useMessages } from '../../../store/submitter/messages';
import { type SavedReply, updateSavedReply } from '../../../store/submitter/savedReplies';
import { refreshThread } from '../../../store/submitter/threads';
import { sizes, spacing } from '../../../theme';
import { Composer } from '../../conversation/Composer';
import { ConversationLayout } from '../../conversation/ConversationLayout';
import { MessageList } from '../../conversation/MessageList';
import { RESOLUTION_STATUS_LABELS } from '../../conversation/resolutionStatuses';
import { SuggestionBody } from '../../conversation/SuggestionBody';
import { UnsentMessage } from '../../conversation/UnsentMessage';
import { RefreshErrorBanner } from './RefreshErrorBanner';
import { getFollowUpErrorMessage } from './replyMessages';
import { useRefresh } from './useRefresh';

export function SubmitterConversation({ savedReply }: { savedReply: SavedReply }): ReactElement {
  const { replyToken, replyCount } = savedReply;
  const messages = useMessages(replyToken);
  const unsentFollowUps = useUnsentFollowUps(replyToken);
  const messageCount = (messages?.length ?? 0) + unsentFollowUps.length;
  const { refresh, error, refreshControlProps } = useRefresh(
    useCallback(() => refreshThread(replyToken), [replyToken]),
  );

  useEffect(() => {
    void refresh();
    return subscribeToPublicThread(replyToken, refresh);
  }, [replyToken, refresh]);

  useEffect(() => {
    if (messages) updateSavedReply(replyToken, { seenReplyCount: replyCount });
  }, [replyToken, replyCount, messages]);

  return (
    <>
      {messages && <RefreshErrorBanner error={error} onRetry={refresh} />}
      <ConversationLayout
        header={<ThreadHeader savedReply={savedReply} />}
        messageCount={messageCount}
        composer={<FollowUpComposer savedReply={savedReply} />}
        refreshControl={<RefreshControl {...refreshControlProps} />}
      >
        {messages ? (
          <MessageList messages={messages} viewer="submitter" />
        ) : (
          <MessagesPlaceholder error={error} onRetry={refresh} />
        )}
        {messages && messageCount === 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            No reply yet. Check back here: we keep no way to contact you.
          </Text>
        )}
        {unsentFollowUps.map((followUp) => (
          <UnsentMessage
            key={followUp.id}
            body={followUp.body}
            errorMessage={followUp.isSending ? null : getFollowUpErrorMessage(followUp.error)}
            onRetry={() => deliverFollowUp(followUp)}
            onDiscard={() => deleteUnsentFollowUp(followUp.id)}
          />
        ))}
      </ConversationLayout>
    </>
  );
}

function ThreadHeader({ savedReply }: { savedReply: SavedReply }): ReactElement {
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {savedReply.question}
      </Text>
      <SuggestionBody body={savedReply.body} />
      <Row gap="md" wrap>
        <StatusLabel {...RESOLUTION_STATUS_LABELS[savedReply.resolutionStatus]} />
        {savedReply.displayName !== null && (
          <Text variant="caption" color="textSecondary">
            Sent as {savedReply.displayName}
          </Text>
        )}
      </Row>
    </>
  );
}

function FollowUpComposer({ savedReply }: { savedReply: SavedReply }): ReactElement {
  const { replyToken, displayName } = savedReply;
  const draft = useFollowUpDraft(replyToken);
  return (
    <Composer
      label={displayName === null ? 'Follow up anonymously' : 'Write a follow-up'}
      draft={draft}
      onChangeDraft={(text) => saveFollowUpDraft(replyToken, text)}
      onSend={(body) => sendFollowUp(replyToken, body)}
    />
  );
}

interface MessagesPlaceholderProps {
  error: ApiError | null;
  onRetry: () => void;
}

function MessagesPlaceholder({ error, onRetry }: MessagesPlaceholderProps): ReactElement {
  if (error) {
    return (
      <ErrorState
        title="We couldn’t load the replies"
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <Skeleton>
      <Column gap="sm">
        <SkeletonBlock width="75%" height={sizes.control} />
        <SkeletonBlock width="35%" height={spacing.md} />
      </Column>
    </Skeleton>
  );
}
