import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, IconButton, Row, TextButton, TextField } from '../../components';
import { closeSearch, MAX_SEARCH_LENGTH, setInboxSearch } from '../../store/inbox';
import { spacing } from '../../theme';
import { useHardwareBack } from './useHardwareBack';

const DEBOUNCE_DELAY_MS = 250;

export function SearchBar({ filterButton }: { filterButton: ReactNode }): ReactElement {
  const [text, setText] = useState('');
  useHardwareBack(closeSearch);

  useEffect(() => {
    const timer = setTimeout(() => setInboxSearch(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Row gap="xs" style={styles.bar}>
      <Column fill>
        <TextField
          label="Search suggestions"
          hideLabel
          placeholder="Search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
          leading={
            <View style={styles.searchIcon}>
              <Icon icon={Search} color="textSecondary" />
            </View>
          }
          trailing={
            text !== '' && (
              <View style={styles.clearButton}>
                <IconButton
                  icon={X}
                  size="sm"
                  color="textSecondary"
                  label="Clear search"
                  onPress={() => setText('')}
                />
              </View>
            )
          }
        />
      </Column>
      {filterButton}
      <TextButton label="Cancel" onPress={closeSearch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  searchIcon: { marginRight: spacing.sm },
  clearButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
