import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { BoxIllustration } from '../../../brand/BoxIllustration';
import { AppBar, EmptyState, RefreshControl, Screen, ScreenBody } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { subscribeToRefreshTriggers } from '../../../store/refreshTriggers';
import { draftStore } from '../../../store/submitter/drafts';
import { useSavedReplies } from '../../../store/submitter/savedReplies';
import { refreshSavedThreads } from '../../../store/submitter/threads';
import { OfflineBanner } from '../../common/OfflineBanner';
import { RefreshErrorBanner } from './RefreshErrorBanner';
import { ReplyCodeForm } from './ReplyCodeForm';
import { DraftRow, SavedReplyRow } from './ReplyRow';
import { useRefresh } from './useRefresh';

export function MyRepliesScreen({ navigation }: StackScreenProps<'MyReplies'>): ReactElement {
  const drafts = draftStore.useRecords();
  const savedReplies = useSavedReplies();
  const { refresh, error, refreshControlProps } = useRefresh(refreshSavedThreads);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      return subscribeToRefreshTriggers(refresh);
    }, [refresh]),
  );

  return (
    <Screen>
      <OfflineBanner description="New replies show when you reconnect" />
      <AppBar title="My replies" onBack={navigation.goBack} />
      <RefreshErrorBanner error={error} onRetry={refresh} />
      <ScreenBody
        padded={false}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        footer={<ReplyCodeForm />}
      >
        {drafts.map((draft) => (
          <DraftRow key={draft.slug} draft={draft} />
        ))}
        {savedReplies.map((savedReply) => (
          <SavedReplyRow key={savedReply.replyToken} savedReply={savedReply} />
        ))}
        {drafts.length + savedReplies.length === 0 && (
          <EmptyState
            illustration={<BoxIllustration variant="empty" width={96} />}
            title="Nothing here yet"
            description="Suggestions you send from this phone show here, with their replies."
            action={{
              label: 'Open a box',
              variant: 'secondary',
              onPress: () => navigation.navigate('OpenBox', undefined, { pop: true }),
            }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
