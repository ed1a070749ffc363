import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import {
  AppBar,
  Button,
  Card,
  Column,
  Field,
  Footer,
  Row,
  Screen,
  ScreenBody,
  SectionLabel,
  Text,
  TextField,
} from '../../../components';
import { getCounterProps } from '../../../format/text';
import type { StackScreenProps } from '../../../navigation/routes';
import { getServices } from '../../../services';
import { createApiKey } from '../../../store/apiKeys';
import { copyText } from '../../common/copyText';
import { OfflineBanner } from '../../common/OfflineBanner';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useLeaveConfirmation } from '../../common/useLeaveConfirmation';

const MAX_LABEL_LENGTH = 60;

export function NewApiKeyScreen({ navigation }: StackScreenProps<'NewApiKey'>): ReactElement {
  const [secretKey, setSecretKey] = useState<string | null>(null);
  return (
    <Screen>
      <OfflineBanner description="API keys need a connection" />
      <AppBar title="New API key" onClose={navigation.goBack} />
      {secretKey === null ? (
        <LabelForm onCreated={setSecretKey} />
      ) : (
        <CreatedKey secretKey={secretKey} onDone={navigation.goBack} />
      )}
    </Screen>
  );
}

function getLabelErrorMessage(error: ApiError): string {
  return error.code === 'validation_failed'
    ? `Enter a name of up to ${MAX_LABEL_LENGTH} characters.`
    : getErrorMessage(error);
}

function LabelForm({ onCreated }: { onCreated: (secretKey: string) => void }): ReactElement {
  const [label, setLabel] = useState('');
  const createAction = useAsyncAction(async () => onCreated(await createApiKey(label)));
  return (
    <ScreenBody
      footer={
        <Footer>
          <Button label="Create key" busy={createAction.isBusy} onPress={createAction.run} />
        </Footer>
      }
    >
      <TextField
        label="Key name"
        placeholder="People dashboard"
        hint="Name it after the tool that will use it."
        autoFocus
        returnKeyType="done"
        value={label}
        error={createAction.error && getLabelErrorMessage(createAction.error)}
        onChangeText={(text) => {
          setLabel(text);
          createAction.clearError();
        }}
        onSubmitEditing={createAction.run}
        {...getCounterProps(label, MAX_LABEL_LENGTH)}
      />
    </ScreenBody>
  );
}

function CreatedKey({
  secretKey,
  onDone,
}: {
  secretKey: string;
  onDone: () => void;
}): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  useLeaveConfirmation(!isCopied, {
    title: 'Leave without copying?',
    message: 'You will not see this key again.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });

  function copyKey(): void {
    copyText(secretKey, 'Key copied');
    setIsCopied(true);
  }

  return (
    <ScreenBody
      footer={
        <Footer>
          <Row gap="md">
            <Button fill label="Done" variant="secondary" onPress={onDone} />
            <Button fill label="Copy key" icon={Copy} onPress={copyKey} />
          </Row>
        </Footer>
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="headline">
          Copy your key now
        </Text>
        <Text color="textSecondary">
          It is shown once. Anyone who has it can read your suggestions.
        </Text>
      </Column>
      <Card>
        <SectionLabel label="Your key" />
        <Text selectable variant="bodyStrong">
          {secretKey}
        </Text>
      </Card>
      <Field label="API address" hint="Send the key as a Bearer token.">
        <Text selectable>{getServices().config.serverUrl}/v1</Text>
      </Field>
    </ScreenBody>
  );
}
