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
  const [answer, setAnswer] = useState<'confirmed' | 'cancelled' | null>(null);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog
      visible={answer === null}
      title={title}
      message={message}
      onCancel={() => setAnswer(answer ?? 'cancelled')}
      onHidden={() => resolve(answer === 'confirmed')}
    >
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => setAnswer('confirmed')}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => setAnswer('cancelled')} />
    </Dialog>
  );
}
