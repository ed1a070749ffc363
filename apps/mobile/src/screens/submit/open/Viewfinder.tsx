import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../theme';

const SIZE = 180;
const CORNERS_PATH = 'M2 44V2h42M136 2h42v42M178 136v42h-42M44 178H2v-42';

/** Four corner marks around `children`. */
export function Viewfinder({ children }: { children?: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.viewfinder}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={CORNERS_PATH} fill="none" stroke={colors.accent} strokeWidth={4} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    pointerEvents: 'none',
  },
});
