import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Column, ErrorText, Text, TextButton } from '../../../components';
import { useIsOffline } from '../../../store/connectivity';
import { type Inbox, retryInboxLoad, useInboxSearch } from '../../../store/inbox';
import { spacing } from '../../../theme';
import { InboxSkeleton } from './InboxSkeleton';

export function InboxListFooter({ inbox }: { inbox: Inbox }): ReactElement | null {
  const isOffline = useIsOffline();
  const isSearching = useInboxSearch() !== '';

  if (inbox.error) {
    return (
      <Column align="center" style={styles.footer}>
        <ErrorText message={getErrorMessage(inbox.error)} align="center" />
        <TextButton label="Retry" onPress={retryInboxLoad} />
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
