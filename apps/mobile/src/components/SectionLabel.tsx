import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export interface SectionLabelProps {
  label: string;
  /** Shown at the end of the line, such as a counter or "Optional". */
  note?: string;
  noteColor?: ColorName;
  /** Adds the margins of a heading above full-width list rows. */
  inset?: boolean;
}

export function SectionLabel({
  label,
  note,
  noteColor = 'textSecondary',
  inset = false,
}: SectionLabelProps): ReactElement {
  return (
    <Row gap="md" justify="space-between" style={inset && styles.inset}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color={noteColor} align="right">
          {note}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
});
