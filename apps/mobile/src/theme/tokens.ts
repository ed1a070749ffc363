import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  section: 48,
  screenMargin: 20,
} as const;

export const radius = { control: 2, card: 4 } as const;

export const sizes = { control: 52, touchTarget: 44, chip: 36, statusMarker: 8 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 48 } as const;

export const durationsMs = { press: 100, fade: 150, transition: 240, noteDrop: 600 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** Each value is both the font's file name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 46, letterSpacing: -1.54 },
  headline: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 34, letterSpacing: -0.9 },
  question: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 30, letterSpacing: -0.65 },
  code: { fontFamily: fonts.semiBold, fontSize: 23, lineHeight: 34, letterSpacing: 2 },
  title: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 26, letterSpacing: -0.42 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.54,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
