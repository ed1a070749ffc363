import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useColors } from '../theme';
import { MAX_FONT_SCALE } from './useFontScale';

/** Above this size a single word no longer fits a 320 pt screen. */
const MAX_FONT_SIZE = 60;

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
  const font = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / font.fontSize)}
      style={[styles.text, font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Long text wraps inside a row instead of pushing its siblings off the screen.
  text: { flexShrink: 1, maxWidth: '100%' },
});
