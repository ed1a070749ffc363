import { type ReactElement, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { hasErrorCode } from '../../../api/errors';
import { Button, Column } from '../../../components';
import { type RootNavigation, useRootNavigation } from '../../../navigation/useRootNavigation';
import { getServices } from '../../../services';
import { importThread } from '../../../store/submitter/threads';
import { PasteField } from '../../shared/PasteField';
import { useAsyncAction } from '../../shared/useAsyncAction';
import { getLookupErrorMessage } from '../replies/replyMessages';
import { type Entry, parseEntry } from './parseEntry';

const UNRECOGNIZED_MESSAGE = 'Enter a box’s link or code, or your reply code.';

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
  const [text, setText] = useState('');
  const [isUnrecognized, setIsUnrecognized] = useState(false);
  const { run, isBusy, error, clearError } = useAsyncAction(async () => {
    const entry = parseEntry(text, getServices().config.serverUrl);
    setIsUnrecognized(entry === null);
    if (entry) await openEntry(navigation, entry);
    // A reply token is a secret, so it does not stay on screen.
    if (entry?.kind === 'replyToken') setText('');
  });

  function changeText(newText: string): void {
    setText(newText);
    setIsUnrecognized(false);
    clearError();
  }

  return (
    <Column gap="xl">
      <PasteField
        ref={inputRef}
        label="Or enter a link or code"
        placeholder="Type or paste it"
        value={text}
        error={isUnrecognized ? UNRECOGNIZED_MESSAGE : error && getLookupErrorMessage(error)}
        onChangeText={changeText}
        onSubmitEditing={run}
      />
      <Button label="Open box" busy={isBusy} onPress={run} />
    </Column>
  );
}
