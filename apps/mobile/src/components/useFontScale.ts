import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** Returns the scale at which text renders. The system's own scale can exceed `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
