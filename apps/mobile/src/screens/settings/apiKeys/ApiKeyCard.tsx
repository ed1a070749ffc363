import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiKey } from '../../../api/generated';
import { Card, Column, ErrorText, Row, StatusLabel, Text, TextButton } from '../../../components';
import { formatDate } from '../../../format/dates';
import { revokeApiKey } from '../../../store/apiKeys';
import { requestConfirmation } from '../../../store/confirmation';
import { useAsyncAction } from '../../common/useAsyncAction';

export function ApiKeyCard({
  apiKey: { id, label, createdAt, revokedAt },
}: {
  apiKey: ApiKey;
}): ReactElement {
  const revokeAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Revoke “${label}”?`,
      message: 'Anything that uses this key stops working at once.',
      confirmLabel: 'Revoke key',
      destructive: true,
    });
    if (isConfirmed) await revokeApiKey(id);
  });

  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text variant="bodyStrong" color={revokedAt ? 'textSecondary' : 'text'}>
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            Created {formatDate(createdAt)}
          </Text>
        </Column>
        {revokedAt ? (
          <StatusLabel label="Revoked" color="textSecondary" />
        ) : (
          <TextButton
            label="Revoke"
            accessibilityLabel={`Revoke ${label}`}
            color="danger"
            disabled={revokeAction.isBusy}
            onPress={revokeAction.run}
          />
        )}
      </Row>
      {revokeAction.error && <ErrorText message={getErrorMessage(revokeAction.error)} />}
    </Card>
  );
}
