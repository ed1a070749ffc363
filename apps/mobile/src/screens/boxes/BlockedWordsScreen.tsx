import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { AppBar, Column, Field, ListRow, Screen, ScreenBody, Text } from '../../components';
import { formatCappedQuantity, formatQuantity } from '../../format/numbers';
import { openInbox } from '../../navigation/openInbox';
import type { StackScreenProps } from '../../navigation/routes';
import { type OwnerBox, updateBox, useBox } from '../../store/boxes';
import { createStyles, spacing } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { validateBoxInput } from './boxValidation';
import { MissingBoxScreen } from './MissingBoxScreen';
import { ListEntryField } from './ListEntryField';
import { mergePhrases } from './listInput';
import { RemovableChips } from './RemovableChips';

export function BlockedWordsScreen({
  navigation,
  route,
}: StackScreenProps<'BlockedWords'>): ReactElement {
  const box = useBox(route.params.boxId);
  if (!box) return <MissingBoxScreen boxId={route.params.boxId} />;

  return (
    <Screen>
      <OfflineBanner />
      <AppBar title="Blocked words" onBack={navigation.goBack} />
      <ScreenBody padded={false}>
        <BlockedWordsForm box={box} />
        {box.flaggedCount > 0 && (
          <ListRow
            chevron
            icon={Flag}
            title={formatCappedQuantity(box.flaggedCount, 'flagged suggestion')}
            description="The sender may only be quoting it"
            onPress={() => openInbox(navigation, { boxId: box.id, moderation: 'flagged' })}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

function BlockedWordsForm({ box }: { box: OwnerBox }): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  useLeaveConfirmation(text.trim() !== '');

  /** Resolves to whether `blockedWords` was saved or queued. */
  async function saveWords(blockedWords: string[]): Promise<boolean> {
    const message =
      validateBoxInput({ blockedWords }).blockedWords ??
      (await updateBox(box.id, { blockedWords }).then(() => undefined, getErrorMessage));
    setErrorMessage(message);
    return message === undefined;
  }

  async function addWords(enteredText: string): Promise<void> {
    if (enteredText.trim() === '') return;
    // Cleared before the request, so that the next word can be typed at once.
    setText('');
    const isSaved = await saveWords(mergePhrases({ items: box.blockedWords, text: enteredText }));
    if (!isSaved) setText((laterText) => `${enteredText}\n${laterText}`.trim());
  }

  return (
    <Column gap="xl" style={styles.form}>
      <Text color="textSecondary">
        New suggestions with one of these words go to Flagged. Nothing is deleted, and the sender is
        not told.
      </Text>
      <ListEntryField
        label="Add a word or phrase"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={errorMessage}
        onAdd={addWords}
        onChangeText={(changedText) => {
          setText(changedText);
          setErrorMessage(undefined);
        }}
      />
      <Field
        label="Blocked"
        note={formatQuantity(box.blockedWords.length, 'word')}
        hint="Only whole words match, in upper or lower case."
      >
        {box.blockedWords.length > 0 ? (
          <RemovableChips items={box.blockedWords} onChange={saveWords} />
        ) : (
          <Text>Nothing is blocked yet.</Text>
        )}
      </Field>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  form: { padding: spacing.screenMargin, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
