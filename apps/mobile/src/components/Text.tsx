import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useColors } from '../theme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Long text wraps inside a row instead of pushing its siblings off the screen.
  text: { flexShrink: 1, maxWidth: '100%' },
});
