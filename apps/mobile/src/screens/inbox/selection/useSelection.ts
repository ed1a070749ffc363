import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Suggestion } from '../../../api/generated';
import { getServices } from '../../../services';

export interface Selection {
  isActive: boolean;
  areAllSelected: boolean;
  /** Only rows that are still in the list, so a bulk action never changes an unseen row. */
  selectedRows: Suggestion[];
  isSelected: (id: string) => boolean;
  toggleRow: (id: string) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

function getIdSet(rows: Suggestion[]): Set<string> {
  return new Set(rows.map((row) => row.id));
}

export function useSelection(rows: Suggestion[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedRows = rows.filter((row) => selectedIds.has(row.id));
  // A row that leaves the list is deselected, or it would restart multi-select when it returns.
  if (selectedRows.length < selectedIds.size) setSelectedIds(getIdSet(selectedRows));

  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  const toggleRow = useCallback((id: string) => {
    Keyboard.dismiss();
    getServices().haptics.playSelection();
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (ids.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  return {
    isActive: selectedRows.length > 0,
    areAllSelected: selectedRows.length === rows.length,
    selectedRows,
    isSelected: (id) => selectedIds.has(id),
    toggleRow,
    selectAll: () => setSelectedIds(getIdSet(rows)),
    clearSelection,
  };
}
