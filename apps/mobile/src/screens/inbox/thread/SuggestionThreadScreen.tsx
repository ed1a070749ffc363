import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { BoxIllustration } from '../../../brand/BoxIllustration';
import { AppBar, EmptyState, Screen, ScreenBody, useFontScale } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { sendReply } from '../../../store/replies';
import { useThread } from '../../../store/thread';
import { setReplyDraft, useReplyDraft } from '../../../store/unsentText';
import { Composer } from '../../conversation/Composer';
import { ConversationLayout } from '../../conversation/ConversationLayout';
import { OfflineBanner } from '../../common/OfflineBanner';
import { ModerationBanner } from './ModerationBanner';
import { ThreadActions } from './ThreadActions';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

/** Below this width the title does not fit beside the four actions. */
const MIN_TITLE_WINDOW_WIDTH = 340;

export function SuggestionThreadScreen({
  navigation,
  route,
}: StackScreenProps<'SuggestionThread'>): ReactElement {
  const { suggestionId } = route.params;
  const thread = useThread(suggestionId);
  const { suggestion } = thread;
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();

  return (
    <Screen>
      <OfflineBanner />
      <AppBar
        title={width >= MIN_TITLE_WINDOW_WIDTH * fontScale ? 'Suggestion' : undefined}
        divider
        onBack={navigation.goBack}
        iconButtons={suggestion && <ThreadActions suggestion={suggestion} />}
      />
      {suggestion ? (
        <>
          <ModerationBanner suggestion={suggestion} flaggedWords={thread.flaggedWords} />
          <ConversationLayout
            key={suggestionId}
            header={<ThreadHeader suggestion={suggestion} />}
            messageCount={thread.messages.length}
            composer={<ReplyComposer suggestionId={suggestionId} />}
          >
            <ThreadMessages thread={thread} />
          </ConversationLayout>
        </>
      ) : (
        <ScreenBody>
          {thread.status === 'deleted' ? (
            <EmptyState
              illustration={<BoxIllustration variant="empty" />}
              title="This suggestion is gone"
              description="It was deleted, or its sender withdrew it."
              action={{
                label: 'Back to the inbox',
                variant: 'secondary',
                onPress: navigation.goBack,
              }}
            />
          ) : (
            <ThreadMessages thread={thread} />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}

function ReplyComposer({ suggestionId }: { suggestionId: string }): ReactElement {
  const draft = useReplyDraft(suggestionId);
  return (
    <Composer
      label="Write a reply"
      draft={draft}
      onChangeDraft={(text) => setReplyDraft(suggestionId, text)}
      onSend={(body) => sendReply(suggestionId, body)}
    />
  );
}
