import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';

import { Column, ErrorText, Footer, IconButton, Row, TextField } from '../../components';
import { getExcessLengthError, normalizeText } from '../../format/text';
import { getServices } from '../../services';

const MAX_MESSAGE_LENGTH = 2_000;
const MAX_VISIBLE_LINES = 5;

interface ComposerProps {
  /** The placeholder and the accessible name. */
  label: string;
  draft: string;
  onChangeDraft: (draft: string) => void;
  onSend: (body: string) => void;
}

export function Composer({ label, draft, onChangeDraft, onSend }: ComposerProps): ReactElement {
  const body = normalizeText(draft);
  const lengthError = getExcessLengthError(body, MAX_MESSAGE_LENGTH);
  const canSend = body !== '' && lengthError === null;

  function sendDraft(): void {
    getServices().haptics.playSuccess();
    onSend(body);
  }

  return (
    <Footer divider>
      <Row gap="sm" align="flex-end">
        <Column fill>
          <TextField
            label={label}
            hideLabel
            placeholder={label}
            multiline
            maxLines={MAX_VISIBLE_LINES}
            value={draft}
            onChangeText={onChangeDraft}
          />
        </Column>
        <IconButton
          large
          icon={ArrowUp}
          label="Send"
          variant={canSend ? 'accent' : 'filled'}
          color={canSend ? 'onAccent' : 'textSecondary'}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      {lengthError && <ErrorText message={lengthError} />}
    </Footer>
  );
}
