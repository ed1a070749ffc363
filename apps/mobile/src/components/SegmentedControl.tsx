import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

const MIN_SEGMENT_WIDTH = 64;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Segments wrap onto further lines when large text no longer fits on one.
  const flexBasis = MIN_SEGMENT_WIDTH * useFontScale();
  return (
    <Row collapsable={false} role="radiogroup" aria-label={label} gap="xs" align="stretch" wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              { flexBasis },
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="smallStrong" color={isSelected ? 'background' : 'text'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
