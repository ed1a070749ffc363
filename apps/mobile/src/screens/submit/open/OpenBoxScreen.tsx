import Reply from 'lucide-react-native/icons/reply';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppBar, Column, ListRow, Screen, ScreenBody } from '../../../components';
import { formatNumber } from '../../../format/numbers';
import type { StackScreenProps } from '../../../navigation/routes';
import { useSavedReplies } from '../../../store/submitter/savedReplies';
import { brandPalette, sizes, spacing } from '../../../theme';
import { EntryForm } from './EntryForm';
import { ScannerPanel } from './ScannerPanel';

/** Keeps the field's error and the button under it above the keyboard. */
const KEYBOARD_OFFSET = 2 * sizes.control + spacing.xxxl;

export function OpenBoxScreen({ navigation }: StackScreenProps<'OpenBox'>): ReactElement {
  const savedReplyCount = useSavedReplies().length;
  const inputRef = useRef<TextInput>(null);
  return (
    <Screen palette={brandPalette}>
      <AppBar title="Open a box" onBack={navigation.goBack} />
      <ScreenBody padded={false} bottomOffset={KEYBOARD_OFFSET}>
        <Column gap="xl" style={styles.content}>
          <ScannerPanel
            onScanBox={(params) => navigation.navigate('Submit', params)}
            onUnavailable={() => inputRef.current?.focus()}
          />
          <EntryForm inputRef={inputRef} />
        </Column>
        <View style={styles.repliesRow}>
          <ListRow
            icon={Reply}
            title="My replies"
            description={
              savedReplyCount === 0
                ? 'Answers to what you send'
                : `${formatNumber(savedReplyCount)} saved on this phone`
            }
            chevron
            onPress={() => navigation.navigate('MyReplies', undefined, { pop: true })}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.screenMargin },
  repliesRow: { borderTopWidth: 1, borderTopColor: brandPalette.divider },
});
