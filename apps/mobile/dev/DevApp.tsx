import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { Column } from '../src/components';
import type { Services } from '../src/services';
import { darkPalette, ThemeProvider } from '../src/theme';
import { DevBar } from './panel/DevBar';

export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeProvider palette={darkPalette}>
        <DevBar />
      </ThemeProvider>
      <Column fill role="main">
        <App services={services} />
      </Column>
    </SafeAreaProvider>
  );
}
