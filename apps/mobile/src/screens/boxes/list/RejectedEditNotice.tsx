import type { ReactElement } from 'react';

import { Button, Card, Column, Row, StatusLabel, Text } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useBox } from '../../../store/boxes';
import { requestConfirmation } from '../../../store/confirmation';
import { discardRejectedBoxEdit, type RejectedBoxEdit } from '../../../store/unsentText';

/** Reports a queued box write that the server rejected, and leads back to its input. */
export function RejectedEditNotice({ edit }: { edit: RejectedBoxEdit }): ReactElement {
  const { boxId, fields, errorMessage } = edit;
  const navigation = useRootNavigation();
  const box = useBox(boxId);
  const hasEditorInput = Object.keys(fields).some((field) => field !== 'status');
  const initialField = edit.errorCode === 'slug_taken' ? 'slug' : undefined;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: edit.isNewBox ? 'Discard this box?' : 'Discard these changes?',
      message: 'What you typed was never saved, so it can’t be brought back.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) discardRejectedBoxEdit(boxId);
  }

  return (
    <Card variant="outlined">
      <Column gap="lg">
        <Column gap="sm">
          <StatusLabel label="Not saved" color="danger" />
          <Text variant="title" numberOfLines={2}>
            {fields.question ?? box?.question ?? 'A deleted box'}
          </Text>
          <Text color="textSecondary">{errorMessage}</Text>
        </Column>
        {hasEditorInput ? (
          <Row gap="md">
            <Button fill variant="secondary" label="Discard" onPress={confirmDiscard} />
            <Button
              fill
              variant="secondary"
              label="Review"
              onPress={() => navigation.navigate('BoxEditor', { boxId, initialField })}
            />
          </Row>
        ) : (
          <Button
            variant="secondary"
            label="Dismiss"
            onPress={() => discardRejectedBoxEdit(boxId)}
          />
        )}
      </Column>
    </Card>
  );
}
