import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';

import { BottomBar, BottomBarItem, MenuSheet, type SheetHandle } from '../../../components';
import { deleteSuggestions } from '../../../store/suggestionActions';
import { confirmDeletion, statusCommands, type SuggestionCommand } from '../suggestionCommands';
import { listBulkCommands } from './listBulkCommands';
import type { Selection } from './useSelection';

export function SelectionActions({ selection }: { selection: Selection }): ReactElement {
  const menuRef = useRef<SheetHandle>(null);
  const ids = selection.selectedRows.map((row) => row.id);
  const { primary, secondary } = listBulkCommands(selection.selectedRows);

  function applyToSelection(execute: SuggestionCommand['execute']): void {
    execute(ids);
    selection.clearSelection();
  }

  async function deleteSelection(): Promise<void> {
    if (await confirmDeletion(ids.length)) applyToSelection(deleteSuggestions);
  }

  return (
    <>
      <BottomBar role="toolbar" aria-label="Bulk actions">
        {primary.map(({ label, icon, execute }) => (
          <BottomBarItem
            key={label}
            label={label}
            icon={icon}
            onPress={() => applyToSelection(execute)}
          />
        ))}
        <BottomBarItem label="Delete" icon={Trash2} color="danger" onPress={deleteSelection} />
        <BottomBarItem label="More" icon={Ellipsis} onPress={() => menuRef.current?.open()} />
      </BottomBar>
      <MenuSheet
        ref={menuRef}
        title="More actions"
        items={[...secondary, ...statusCommands].map(({ label, icon, description, execute }) => ({
          title: label,
          icon,
          description,
          onSelect: () => applyToSelection(execute),
        }))}
      />
    </>
  );
}
