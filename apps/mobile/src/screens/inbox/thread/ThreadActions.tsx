import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';

import type { Suggestion } from '../../../api/generated';
import { IconButton, MenuSheet, type SheetHandle } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { deleteSuggestions } from '../../../store/suggestionActions';
import { useAdjacentSuggestionIds } from '../../../store/thread';
import { confirmDeletion, type SuggestionCommand, suggestionCommands } from '../suggestionCommands';

export function ThreadActions({
  suggestion: { id, starred, moderation },
}: {
  suggestion: Suggestion;
}): ReactElement {
  const navigation = useRootNavigation();
  const menuRef = useRef<SheetHandle>(null);
  const { previousId, nextId } = useAdjacentSuggestionIds(id);
  const { star, unstar, markUnread, hide, restore } = suggestionCommands;
  const starCommand = starred ? unstar : star;
  const menuCommands = [markUnread, moderation === 'hidden' ? restore : hide];

  function openSuggestion(suggestionId: string | null): void {
    if (suggestionId) navigation.setParams({ suggestionId });
  }

  function executeAndGoBack(execute: SuggestionCommand['execute']): void {
    navigation.goBack();
    execute([id]);
  }

  async function deleteSuggestion(): Promise<void> {
    if (await confirmDeletion(1)) executeAndGoBack(deleteSuggestions);
  }

  return (
    <>
      <IconButton
        icon={ChevronUp}
        label="Previous"
        disabled={!previousId}
        onPress={() => openSuggestion(previousId)}
      />
      <IconButton
        icon={ChevronDown}
        label="Next"
        disabled={!nextId}
        onPress={() => openSuggestion(nextId)}
      />
      <IconButton
        icon={Star}
        label={starCommand.label}
        color={starred ? 'warning' : 'text'}
        fill={starred ? 'accent' : undefined}
        onPress={() => starCommand.execute([id])}
      />
      <IconButton icon={Ellipsis} label="More" onPress={() => menuRef.current?.open()} />
      <MenuSheet
        ref={menuRef}
        title="This suggestion"
        items={[
          ...menuCommands.map(({ label, icon, execute }) => ({
            title: label,
            icon,
            onSelect: () => executeAndGoBack(execute),
          })),
          { title: 'Delete', icon: Trash2, destructive: true, onSelect: deleteSuggestion },
        ]}
      />
    </>
  );
}
