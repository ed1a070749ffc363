import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '../../store/preferences';
import { darkPalette, lightPalette, ThemeProvider } from '../../theme';

/** Provides the light or dark palette, as the appearance preference selects. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ThemeProvider palette={colorScheme === 'dark' ? darkPalette : lightPalette}>
      {children}
    </ThemeProvider>
  );
}
