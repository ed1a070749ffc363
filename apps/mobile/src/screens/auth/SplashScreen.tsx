import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { Logo } from '../../brand/Logo';
import { Column } from '../../components';
import { brandPalette, ThemeProvider } from '../../theme';

/** Continues the native launch screen while the stored session loads. */
export function SplashScreen(): ReactElement {
  return (
    <ThemeProvider palette={brandPalette}>
      <StatusBar barStyle="light-content" />
      <Column
        fill
        align="center"
        justify="center"
        style={{ backgroundColor: brandPalette.background }}
      >
        <Logo />
      </Column>
    </ThemeProvider>
  );
}
