import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, View, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing, useColors } from '../theme';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps extends Pick<ViewProps, 'style'> {
  children: ReactNode;
}

/** Wraps `SkeletonBlock`s that are laid out in the shape of the content being loaded. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.lg,
}: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.control,
        backgroundColor: colors.surfacePressed,
      }}
    />
  );
}
