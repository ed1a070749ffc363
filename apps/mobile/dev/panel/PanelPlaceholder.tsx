import type { ReactElement } from 'react';

import { ListRow } from '../../src/components';
import { devConfig } from '../config';

export function PanelPlaceholder({ hasFailed }: { hasFailed: boolean }): ReactElement {
  return hasFailed ? (
    <ListRow
      title="The dev server is not answering"
      description={`Start it with “npm run dev”. Trying ${devConfig.serverUrl} again…`}
      divider={false}
    />
  ) : (
    <ListRow title="Loading…" divider={false} />
  );
}
