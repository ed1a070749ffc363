import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { durationsMs, useColors } from '../theme';

const VIEW_BOX_WIDTH = 156;
const VIEW_BOX_HEIGHT = 176;
const VIEW_BOX = `22 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`;
const NOTE_BOUNDS = { x: 72, y: 8, width: 62, height: 84 };

interface BoxIllustrationProps {
  /** `dropping` animates the note into the slot once. */
  variant: 'note' | 'dropping' | 'empty' | 'closed';
  width?: number;
}

export function BoxIllustration({ variant, width = 132 }: BoxIllustrationProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  const dropAnimation = {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: -height / 2 }] },
      to: { opacity: 1, transform: [{ translateY: height / 12 }] },
    },
    animationDuration: durationsMs.noteDrop,
    animationFillMode: 'both',
    animationTimingFunction: 'ease-out',
  } as const;

  return (
    <View aria-hidden style={{ width, height }}>
      {variant !== 'closed' && (
        <Animated.View style={variant === 'dropping' && !isMotionReduced && dropAnimation}>
          <Svg width={width} height={height} viewBox={VIEW_BOX}>
            <G transform="rotate(12 104 50)">{variant === 'empty' ? <NoteOutline /> : <Note />}</G>
          </Svg>
        </Animated.View>
      )}
      <Svg width={width} height={height} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Rect x={32} y={88} width={136} height={88} fill={colors.surfacePressed} />
        <Rect x={22} y={74} width={156} height={16} fill={colors.text} />
        {variant === 'closed' ? (
          <Rect x={84} y={72} width={32} height={58} fill={colors.accent} />
        ) : (
          <Rect x={76} y={116} width={48} height={8} fill={colors.border} />
        )}
      </Svg>
    </View>
  );
}

function Note(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Rect {...NOTE_BOUNDS} fill={colors.accent} />
      <Path d="M83 26h40M83 38h40M83 50h24" stroke={colors.onAccent} strokeWidth={4} />
    </>
  );
}

function NoteOutline(): ReactElement {
  const colors = useColors();
  return (
    <Rect
      {...NOTE_BOUNDS}
      fill="none"
      stroke={colors.border}
      strokeWidth={2}
      strokeDasharray="6 5"
    />
  );
}
