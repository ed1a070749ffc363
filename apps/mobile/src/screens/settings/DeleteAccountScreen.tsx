import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  AppBar,
  Button,
  Card,
  Column,
  ErrorText,
  Footer,
  IconList,
  Screen,
  ScreenBody,
  SectionLabel,
  Text,
} from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { requestConfirmation } from '../../store/confirmation';
import { deleteAccount } from '../../store/session';
import { showToast } from '../../store/toast';
import { OfflineBanner } from '../common/OfflineBanner';
import { useAsyncAction } from '../common/useAsyncAction';

const DELETED_DATA = [
  { icon: Archive, text: 'All your boxes. Their links and QR codes stop working.' },
  { icon: Inbox, text: 'Every suggestion and conversation, for you and for the senders.' },
  { icon: KeyRound, text: 'Your plan, your API keys and your sign-in on every phone.' },
];

function confirmAccountDeletion(): Promise<boolean> {
  return requestConfirmation({
    title: 'Delete everything?',
    message: 'Nobody can bring your account back, not even us.',
    confirmLabel: 'Delete everything',
    destructive: true,
  });
}

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const deleteAction = useAsyncAction(async () => {
    await deleteAccount();
    showToast({ message: 'Your account and its data are deleted.' });
  });

  async function handleDelete(): Promise<void> {
    if (await confirmAccountDeletion()) await deleteAction.run();
  }

  return (
    <Screen>
      <OfflineBanner description="Deleting your account needs a connection" />
      <AppBar title="Delete account" onBack={navigation.goBack} />
      <ScreenBody
        footer={
          <Footer>
            {deleteAction.error && (
              <ErrorText message={getErrorMessage(deleteAction.error)} align="center" />
            )}
            <Button
              label="Delete my account"
              variant="danger"
              busy={deleteAction.isBusy}
              onPress={handleDelete}
            />
          </Footer>
        }
      >
        <Column gap="sm">
          <Text role="heading" variant="headline">
            This cannot be undone
          </Text>
          <Text color="textSecondary">
            Your data is deleted at once, and leaves our backups within 30 days.
          </Text>
        </Column>
        <Card>
          <SectionLabel label="What goes with it" />
          <IconList items={DELETED_DATA} />
        </Card>
        <Text variant="caption" color="textSecondary">
          Suggestions that you sent to other people’s boxes were never linked to this account. You
          can withdraw them in My replies.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
