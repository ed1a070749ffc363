import type { ReactElement } from 'react';

import { Button, Footer } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { parseReplyToken, REPLY_TOKEN_LENGTH } from '../../../store/submitter/replyToken';
import { importThread } from '../../../store/submitter/threads';
import { PasteField } from '../../common/PasteField';
import { useLookupField } from '../useLookupField';

export function ReplyCodeForm(): ReactElement {
  const navigation = useRootNavigation();
  const { fieldProps, buttonProps } = useLookupField({
    parseText: parseReplyToken,
    invalidMessage: `A reply code has ${REPLY_TOKEN_LENGTH} letters and numbers. Check it and try again.`,
    async onSubmit(replyToken) {
      await importThread(replyToken);
      navigation.navigate('SubmitterThread', { replyToken });
    },
  });
  return (
    <Footer divider>
      <PasteField
        label="Have a reply code?"
        placeholder="Type or paste it"
        autoCapitalize="characters"
        {...fieldProps}
      />
      <Button
        label="Open conversation"
        disabled={fieldProps.value.trim() === ''}
        {...buttonProps}
      />
    </Footer>
  );
}
