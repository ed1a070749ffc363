import { type ReactElement, useState } from 'react';

import { Button, Footer } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { parseReplyToken, REPLY_TOKEN_LENGTH } from '../../../store/submitter/replyToken';
import { importThread } from '../../../store/submitter/threads';
import { PasteField } from '../../shared/PasteField';
import { useAsyncAction } from '../../shared/useAsyncAction';
import { getLookupErrorMessage } from './replyMessages';

const MALFORMED_MESSAGE = `A reply code has ${REPLY_TOKEN_LENGTH} letters and numbers. Check it and try again.`;

export function ReplyCodeForm(): ReactElement {
  const navigation = useRootNavigation();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const { run, isBusy, error, clearError } = useAsyncAction(async () => {
    const replyToken = parseReplyToken(text);
    setIsMalformed(replyToken === null);
    if (replyToken === null) return;
    await importThread(replyToken);
    setText('');
    navigation.navigate('SubmitterThread', { replyToken });
  });

  function changeText(newText: string): void {
    setText(newText);
    setIsMalformed(false);
    clearError();
  }

  return (
    <Footer divider>
      <PasteField
        label="Have a reply code?"
        placeholder="Type or paste it"
        autoCapitalize="characters"
        value={text}
        error={isMalformed ? MALFORMED_MESSAGE : error && getLookupErrorMessage(error)}
        onChangeText={changeText}
        onSubmitEditing={run}
      />
      <Button label="Open conversation" disabled={text.trim() === ''} busy={isBusy} onPress={run} />
    </Footer>
  );
}
