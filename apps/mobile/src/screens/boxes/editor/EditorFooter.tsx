import type { ReactElement } from 'react';

import { Button, ErrorText, Footer, Row } from '../../../components';
import { useAsyncAction } from '../../common/useAsyncAction';

interface EditorFooterProps {
  /** A published box never returns to draft, so it has one button. */
  isPublished: boolean;
  errorMessage: string | undefined;
  onSave: (options: { publish: boolean }) => Promise<void>;
}

export function EditorFooter({
  isPublished,
  errorMessage,
  onSave,
}: EditorFooterProps): ReactElement {
  const saveAction = useAsyncAction(() => onSave({ publish: false }));
  const publishAction = useAsyncAction(() => onSave({ publish: true }));
  return (
    <Footer divider>
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      <Row gap="md">
        <Button
          fill
          label={isPublished ? 'Save changes' : 'Save draft'}
          variant={isPublished ? 'primary' : 'secondary'}
          busy={saveAction.isBusy}
          disabled={publishAction.isBusy}
          onPress={saveAction.run}
        />
        {!isPublished && (
          <Button
            fill
            label="Publish"
            busy={publishAction.isBusy}
            disabled={saveAction.isBusy}
            onPress={publishAction.run}
          />
        )}
      </Row>
    </Footer>
  );
}
