import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Suggestion } from '../../../api/generated';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { createStyles, spacing } from '../../../theme';
import { suggestionCommands } from '../suggestionCommands';
import { RowContent } from './RowContent';
import { RowMarker } from './RowMarker';
import { SwipeCommands } from './SwipeCommands';

interface InboxRowProps {
  suggestion: Suggestion;
  /** Given when the list spans several boxes. */
  boxQuestion: string | undefined;
  /** Undefined outside multi-select. */
  selected: boolean | undefined;
  onToggle: (id: string) => void;
}

export const InboxRow = memo(function InboxRow({
  suggestion,
  boxQuestion,
  selected,
  onToggle,
}: InboxRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { id, read, moderation } = suggestion;
  const isSelecting = selected !== undefined;
  const readCommand = read ? suggestionCommands.markUnread : suggestionCommands.markRead;
  const moderationCommand =
    moderation === 'hidden' ? suggestionCommands.restore : suggestionCommands.hide;
  // Screen readers cannot swipe or long-press, so each gesture is also an accessibility action.
  const gestureCommands = [
    { label: 'Select', execute: () => onToggle(id) },
    readCommand,
    moderationCommand,
  ];

  function handlePress(): void {
    if (isSelecting) onToggle(id);
    else navigation.navigate('SuggestionThread', { suggestionId: id });
  }

  return (
    <SwipeCommands
      suggestionId={id}
      enabled={!isSelecting}
      leftCommand={readCommand}
      rightCommand={moderationCommand}
    >
      <Pressable
        testID="inbox-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        accessibilityActions={gestureCommands.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          gestureCommands.find(({ label }) => label === nativeEvent.actionName)?.execute([id])
        }
        onPress={handlePress}
        onLongPress={() => onToggle(id)}
        style={({ pressed }) => [
          styles.row,
          selected && styles.selected,
          pressed && styles.pressed,
        ]}
      >
        <RowMarker read={read} selected={selected} />
        <RowContent suggestion={suggestion} boxQuestion={boxQuestion} />
      </Pressable>
    </SwipeCommands>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfacePressed },
}));
