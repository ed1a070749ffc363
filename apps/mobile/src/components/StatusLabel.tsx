import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, useColors } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export interface StatusLabelProps {
  label: string;
  color: ColorName;
}

export function StatusLabel({ label, color }: StatusLabelProps): ReactElement {
  return (
    <Row gap="sm" style={styles.label}>
      <StatusMarker color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Row>
  );
}

export function StatusMarker({ color }: { color: ColorName }): ReactElement {
  const colors = useColors();
  return <View style={[styles.marker, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  marker: { width: sizes.statusMarker, height: sizes.statusMarker },
});
