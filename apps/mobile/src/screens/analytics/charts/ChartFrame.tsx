import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { fonts, spacing, textVariants, useColors } from '../../../theme';

/** Returns the width between the screen margins. */
export function useChartWidth(): number {
  const insets = useSafeAreaInsets();
  return useSafeAreaFrame().width - insets.left - insets.right - 2 * spacing.screenMargin;
}

interface ChartFrameProps extends ViewProps {
  /** The text alternative of the chart. */
  summary: string;
  width: number;
  height: number;
  labels: { text: string; x: number; y: number; anchor?: TextAnchor }[];
  children: ReactNode;
}

export function ChartFrame({
  summary,
  width,
  height,
  labels,
  children,
  ...viewProps
}: ChartFrameProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={summary} style={styles.frame} {...viewProps}>
      <Svg width={width} height={height}>
        {children}
        {labels.map(({ text, x, y, anchor }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={colors.textSecondary}
            fontFamily={fonts.regular}
            fontSize={textVariants.label.fontSize}
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a touch's locationX relative to the frame instead of the shape under the finger.
  frame: { pointerEvents: 'box-only' },
});
