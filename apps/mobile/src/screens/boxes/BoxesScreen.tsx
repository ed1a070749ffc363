import type { ReactElement } from 'react';

import { AppBar, Screen } from '../../components';

export function BoxesScreen(): ReactElement {
  return (
    <Screen>
      <AppBar large title="Boxes" />
    </Screen>
  );
}
