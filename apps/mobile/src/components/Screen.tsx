import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isDarkColor, type Palette, ThemeProvider, useColors } from '../theme';
import { Column } from './Stack';

interface ScreenProps {
  /** Overrides the inherited palette for the children, as `brandPalette` does on key screens. */
  palette?: Palette;
  /** The fill behind the status bar, if the header differs from the screen's background. */
  statusBarColor?: string;
  children: ReactNode;
}

/** The root of every screen: background, top and side safe areas, and a matching status bar. */
export function Screen({ palette, statusBarColor, children }: ScreenProps): ReactElement {
  const inheritedPalette = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const colors = palette ?? inheritedPalette;
  const topColor = statusBarColor ?? colors.background;
  return (
    <ThemeProvider palette={colors}>
      {isFocused && (
        <StatusBar barStyle={isDarkColor(topColor) ? 'light-content' : 'dark-content'} />
      )}
      <Column
        fill
        style={{
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View style={{ height: insets.top, backgroundColor: topColor }} />
        {children}
      </Column>
    </ThemeProvider>
  );
}
