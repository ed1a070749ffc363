export interface Palette {
  background: string;
  surface: string;
  surfacePressed: string;
  text: string;
  textSecondary: string;
  divider: string;
  border: string;
  /** For fills only: it has too little contrast as text on a light background. */
  accent: string;
  accentPressed: string;
  onAccent: string;
  tint: string;
  success: string;
  warning: string;
  danger: string;
  backdrop: string;
}

export type ColorName = keyof Palette;

const sharedColors = {
  accent: '#F4C84A',
  accentPressed: '#D9AD2F',
  onAccent: '#0B211C',
  backdrop: '#00000088',
};

export const lightPalette: Palette = {
  ...sharedColors,
  background: '#F9F5EA',
  surface: '#F0EAD8',
  surfacePressed: '#E6DFC8',
  text: '#0B211C',
  textSecondary: '#53615B',
  divider: '#0B211C21',
  border: '#7A857E',
  tint: '#15604D',
  success: '#15604D',
  warning: '#835400',
  danger: '#B02A1E',
};

export const darkPalette: Palette = {
  ...sharedColors,
  background: '#0D1312',
  surface: '#171F1D',
  surfacePressed: '#212B28',
  text: '#F4EEDF',
  textSecondary: '#9CA79F',
  divider: '#F4EEDF1F',
  border: '#66726C',
  tint: '#F4C84A',
  success: '#6FD3A0',
  warning: '#F0A95A',
  danger: '#FF8F80',
};

/** Used for key screens, in both color schemes. */
export const brandPalette: Palette = {
  ...darkPalette,
  background: '#0B211C',
  surface: '#13312A',
  surfacePressed: '#1B4037',
  textSecondary: '#A3B5AB',
  divider: '#F4EEDF24',
  border: '#64807A',
};

/** The presets that the box editor offers for `brandColor`. */
export const boxColorPresets = [
  { name: 'Yellow', color: '#F4C84A' },
  { name: 'Blue', color: '#2F5FD0' },
  { name: 'Green', color: '#15604D' },
  { name: 'Red', color: '#C2452D' },
  { name: 'Purple', color: '#7B4BB3' },
] as const;
