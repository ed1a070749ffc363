import { createContext, type ReactElement, type ReactNode, use } from 'react';

import { lightPalette, type Palette } from './palettes';

const PaletteContext = createContext(lightPalette);

interface ThemeProviderProps {
  palette: Palette;
  children: ReactNode;
}

/** Providers nest: a brand section is the same components under another palette. */
export function ThemeProvider({ palette, children }: ThemeProviderProps): ReactElement {
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function useColors(): Palette {
  return use(PaletteContext);
}
