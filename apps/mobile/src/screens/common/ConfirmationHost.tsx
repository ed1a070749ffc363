import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Dialog } from '../../components';
import { type ConfirmationRequest, useConfirmationStore } from '../../store/confirmation';

export function ConfirmationHost(): ReactElement | null {
  const request = useConfirmationStore((state) => state.request);
  return request && <ConfirmationDialog key={request.title} {...request} />;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  resolve,
}: ConfirmationRequest): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState<boolean | null>(null);
  useEffect(() => Keyboard.dismiss(), []);

  // The buttons and the backdrop still receive taps while the dialog fades out.
  function setFirstAnswer(answer: boolean): void {
    setIsConfirmed((previousAnswer) => previousAnswer ?? answer);
  }

  return (
    <Dialog
      visible={isConfirmed === null}
      title={title}
      message={message}
      onCancel={() => setFirstAnswer(false)}
      onHidden={() => resolve(isConfirmed ?? false)}
    >
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => setFirstAnswer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => setFirstAnswer(false)} />
    </Dialog>
  );
}
