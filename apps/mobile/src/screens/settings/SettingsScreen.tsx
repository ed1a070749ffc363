import type { ReactElement } from 'react';

import { AppBar, Screen } from '../../components';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <AppBar large title="Settings" />
    </Screen>
  );
}
