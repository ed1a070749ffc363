import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Column, ErrorText, Text, TextButton } from '../../../components';
import { useIsOffline } from '../../../store/connectivity';
import { type Inbox, loadNextPage, useInboxSearch } from '../../../store/inbox';
import { refreshOwnerData } from '../../../store/refresh';
import { spacing } from '../../../theme';
import { InboxSkeleton } from './InboxSkeleton';

export function InboxListFooter({ inbox }: { inbox: Inbox }): ReactElement | null {
  const isOffline = useIsOffline();
  const isSearching = useInboxSearch() !== '';

  if (inbox.status === 'error' || inbox.nextPageError) {
    return (
      <Column align="center" style={styles.footer}>
        <ErrorText message={getErrorMessage(inbox.nextPageError ?? inbox.error)} align="center" />
        <TextButton label="Retry" onPress={inbox.nextPageError ? loadNextPage : refreshOwnerData} />
      </Column>
    );
  }
  if (inbox.status === 'loading' || inbox.hasNextPage) return <InboxSkeleton rowCount={1} />;
  if (!isOffline && !isSearching) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
      {isOffline ? 'There may be more when you reconnect' : 'No more matches'}
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.screenMargin },
});
