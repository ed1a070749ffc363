import type { ReactElement } from 'react';

import { AppBar, Screen } from '../../components';

export function AnalyticsScreen(): ReactElement {
  return (
    <Screen>
      <AppBar large title="Analytics" />
    </Screen>
  );
}
