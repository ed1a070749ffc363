import type { ReactElement } from 'react';

import { AppBar, Screen } from '../../components';

export function InboxScreen(): ReactElement {
  return (
    <Screen>
      <AppBar large title="Inbox" />
    </Screen>
  );
}
