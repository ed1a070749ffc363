import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button, TextField } from '../../../components';
import { getCounterProps } from '../../../format/text';
import { createChannel, type OwnerBox } from '../../../store/boxes';
import { useAsyncAction } from '../../common/useAsyncAction';
import { BOX_LIMITS, validateChannelLabel } from '../boxValidation';

interface NewChannelFormProps {
  box: OwnerBox;
  onCreated: () => void;
}

export function NewChannelForm({ box, onCreated }: NewChannelFormProps): ReactElement {
  const [label, setLabel] = useState('');
  const [validationError, setValidationError] = useState<string>();
  const createAction = useAsyncAction(async () => {
    const existingLabels = box.channels.map((channel) => channel.label);
    const error = validateChannelLabel(label, existingLabels);
    setValidationError(error);
    if (error) return;
    await createChannel(box.id, label);
    onCreated();
  });

  return (
    <>
      <TextField
        autoFocus
        label="Channel name"
        placeholder="Intranet, newsletter, Slack…"
        hint="It gets its own link and counts. Only you see the name."
        returnKeyType="done"
        value={label}
        error={validationError ?? (createAction.error && getErrorMessage(createAction.error))}
        onChangeText={(text) => {
          setLabel(text);
          setValidationError(undefined);
          createAction.clearError();
        }}
        onSubmitEditing={createAction.run}
        {...getCounterProps(label, BOX_LIMITS.maxChannelLabelLength)}
      />
      <Button label="Create link" busy={createAction.isBusy} onPress={createAction.run} />
    </>
  );
}
