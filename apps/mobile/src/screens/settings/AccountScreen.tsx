import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Account } from '../../api/generated';
import {
  AppBar,
  Button,
  Field,
  Footer,
  Screen,
  ScreenBody,
  Text,
  TextField,
} from '../../components';
import { getCounterProps, getExcessLengthError, normalizeText } from '../../format/text';
import type { StackScreenProps } from '../../navigation/routes';
import { updateAccount, useAccount } from '../../store/account';
import { showToast } from '../../store/toast';
import { AccountLoader } from '../common/AccountLoader';
import { OfflineBanner } from '../common/OfflineBanner';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';

const MAX_NAME_LENGTH = 60;

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const account = useAccount();
  return (
    <Screen>
      <OfflineBanner />
      <AppBar title="Account" onBack={navigation.goBack} />
      {account ? <AccountForm account={account} /> : <AccountLoader />}
    </Screen>
  );
}

function AccountForm({ account }: { account: Account }): ReactElement {
  const [nameInput, setNameInput] = useState(account.displayName);
  const displayName = normalizeText(nameInput);
  const isChanged = displayName !== account.displayName;
  const validationError = getExcessLengthError(displayName, MAX_NAME_LENGTH);
  const saveAction = useAsyncAction(async () => {
    await updateAccount({ displayName });
    showToast({ message: 'Name saved' });
  });
  useLeaveConfirmation(isChanged);

  return (
    <ScreenBody
      footer={
        <Footer>
          <Button
            label="Save changes"
            disabled={!isChanged || validationError !== null}
            busy={saveAction.isBusy}
            onPress={saveAction.run}
          />
        </Footer>
      }
    >
      <TextField
        label="Name"
        hint="Senders never see it."
        placeholder="Your name or team"
        autoComplete="name"
        returnKeyType="done"
        value={nameInput}
        error={validationError ?? (saveAction.error && getErrorMessage(saveAction.error))}
        onChangeText={(text) => {
          setNameInput(text);
          saveAction.clearError();
        }}
        {...getCounterProps(nameInput, MAX_NAME_LENGTH)}
      />
      <Field label="Signs in with">
        <Text selectable>{account.email ?? 'Apple'}</Text>
      </Field>
      <Field label="Time zone" hint="From this phone. Analytics and exports use it.">
        <Text>{account.timeZone.replaceAll('_', ' ')}</Text>
      </Field>
    </ScreenBody>
  );
}
