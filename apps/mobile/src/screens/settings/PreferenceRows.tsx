import Bug from 'lucide-react-native/icons/bug';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useRef } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Account } from '../../api/generated';
import { ListRow, MenuSheet, type SheetHandle, ToggleRow } from '../../components';
import { updateAccount } from '../../store/account';
import { type Appearance, updatePreferences, usePreferencesStore } from '../../store/preferences';
import { showToast } from '../../store/toast';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

function setDailySummaryEnabled(dailySummaryEnabled: boolean): void {
  updateAccount({ dailySummaryEnabled }).catch((error) =>
    showToast({ message: getErrorMessage(error) }),
  );
}

export function PreferenceRows({ account }: { account: Account }): ReactElement {
  const { appearance, crashReportsEnabled } = usePreferencesStore();
  const appearanceMenuRef = useRef<SheetHandle>(null);
  return (
    <>
      {account.email !== null && (
        <ToggleRow
          icon={Mail}
          title="Daily email summary"
          description="Counts only, when something is new"
          value={account.dailySummaryEnabled}
          onChange={setDailySummaryEnabled}
        />
      )}
      <ToggleRow
        icon={Bug}
        title="Crash reports"
        description="They never include what anyone wrote"
        value={crashReportsEnabled}
        onChange={(isOn) => updatePreferences({ crashReportsEnabled: isOn })}
      />
      <ListRow
        icon={Eye}
        title="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        onPress={() => appearanceMenuRef.current?.open()}
      />
      <MenuSheet
        ref={appearanceMenuRef}
        title="Appearance"
        items={(['system', 'light', 'dark'] as const).map((option) => ({
          title: APPEARANCE_LABELS[option],
          selected: option === appearance,
          onSelect: () => updatePreferences({ appearance: option }),
        }))}
      />
    </>
  );
}
