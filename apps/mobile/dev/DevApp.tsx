import type { ReactElement } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/services';

export function DevApp({ services }: { services: Services }): ReactElement {
  return <App services={services} />;
}
