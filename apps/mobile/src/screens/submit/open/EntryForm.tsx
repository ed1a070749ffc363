import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { hasErrorCode } from '../../../api/errors';
import { Button, Column } from '../../../components';
import { type RootNavigation, useRootNavigation } from '../../../navigation/useRootNavigation';
import { getServices } from '../../../services';
import { parseReplyToken } from '../../../store/submitter/replyToken';
import { importThread } from '../../../store/submitter/threads';
import { PasteField } from '../../common/PasteField';
import { useLookupField } from '../useLookupField';
import { type Entry, parseEntry } from './parseEntry';

async function openEntry(navigation: RootNavigation, entry: Entry): Promise<void> {
  switch (entry.kind) {
    case 'box':
      navigation.navigate('Submit', { slug: entry.slug, channelToken: entry.channelToken });
      return;
    case 'replies':
      navigation.navigate('MyReplies');
      return;
    case 'replyToken':
      try {
        await importThread(entry.replyToken);
        navigation.navigate('SubmitterThread', { replyToken: entry.replyToken });
      } catch (error) {
        if (!hasErrorCode(error, 'not_found') || entry.fallbackSlug === null) throw error;
        navigation.navigate('Submit', { slug: entry.fallbackSlug });
      }
  }
}

export function EntryForm({ inputRef }: { inputRef: Ref<TextInput> }): ReactElement {
  const navigation = useRootNavigation();
  const { fieldProps, buttonProps } = useLookupField({
    parseText: (text) => parseEntry(text, getServices().config.serverUrl),
    invalidMessage: 'Enter a box’s link or code, or your reply code.',
    onSubmit: (entry) => openEntry(navigation, entry),
  });
  return (
    <Column gap="xl">
      <PasteField
        ref={inputRef}
        label="Or enter a link or code"
        placeholder="Type or paste it"
        {...fieldProps}
      />
      <Button
        label={parseReplyToken(fieldProps.value) ? 'Open conversation' : 'Open box'}
        {...buttonProps}
      />
    </Column>
  );
}
