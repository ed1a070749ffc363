import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durationsMs } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const TRACK_PADDING = 3;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'divider' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch across its whole width. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = value ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: durationsMs.press }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: TRACK_PADDING,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.success },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.background,
  },
}));
