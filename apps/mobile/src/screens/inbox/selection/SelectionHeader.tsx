import type { ReactElement } from 'react';

import { AppBar, TextButton, useAnnouncement } from '../../../components';
import { formatNumber } from '../../../format/numbers';
import { useHardwareBack } from '../useHardwareBack';
import type { Selection } from './useSelection';

export function SelectionHeader({ selection }: { selection: Selection }): ReactElement {
  const title = `${formatNumber(selection.selectedRows.length)} selected`;
  useAnnouncement(title);
  useHardwareBack(selection.clearSelection);
  return (
    <AppBar
      title={title}
      onClose={selection.clearSelection}
      trailing={
        <TextButton
          label="Select all"
          disabled={selection.areAllSelected}
          onPress={selection.selectAll}
        />
      }
    />
  );
}
