import { StyleSheet } from 'react-native';

import type { Palette } from './palettes';
import { useColors } from './ThemeProvider';

/** Returns a hook that gives the styles for the current palette, built once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
