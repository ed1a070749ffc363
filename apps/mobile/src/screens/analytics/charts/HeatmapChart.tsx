import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import {
  computeHeatmapLayout,
  describeHeatmap,
  HEATMAP_HEIGHT,
  HEATMAP_OPACITIES,
} from '../../../charts/heatmap';
import { Field, Row, Text } from '../../../components';
import { spacing, useColors } from '../../../theme';
import { ChartFrame, useChartWidth } from './ChartFrame';

export function HeatmapChart({ heatmap }: { heatmap: number[][] }): ReactElement {
  const colors = useColors();
  const width = useChartWidth();
  const { cells, labels } = computeHeatmapLayout(heatmap, width);
  const summary = describeHeatmap(heatmap);
  return (
    <Field label="Peak activity" note={summary}>
      <ChartFrame
        summary={`Suggestions by weekday and hour. ${summary}`}
        width={width}
        height={HEATMAP_HEIGHT}
        labels={labels}
      >
        {cells.map((cell, index) => (
          <Rect key={index} fill={colors.tint} {...cell} />
        ))}
      </ChartFrame>
      <Row aria-hidden gap="xs" justify="flex-end">
        <Text variant="caption" color="textSecondary">
          Fewer
        </Text>
        {HEATMAP_OPACITIES.map((opacity) => (
          <View
            key={opacity}
            style={{ width: spacing.md, height: spacing.md, backgroundColor: colors.tint, opacity }}
          />
        ))}
        <Text variant="caption" color="textSecondary">
          More
        </Text>
      </Row>
    </Field>
  );
}
