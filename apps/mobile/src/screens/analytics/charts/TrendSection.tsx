import { type ReactElement, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import type { Analytics } from '../../../api/generated';
import {
  computeTrendLayout,
  describeTrend,
  describeTrendPoint,
  findNearestPoint,
  findPeakPoint,
} from '../../../charts/trend';
import { Chip, Column, Row, Text } from '../../../components';
import { updateAnalyticsQuery } from '../../../store/analytics';
import { useColors } from '../../../theme';
import { ChartFrame, useChartWidth } from './ChartFrame';

const CHART_HEIGHT = 156;
const MARKER_SIZE = 10;
const AREA_OPACITY = 0.12;

export function TrendSection({ analytics }: { analytics: Analytics }): ReactElement {
  const colors = useColors();
  const width = useChartWidth();
  const [touchedDate, setTouchedDate] = useState<string>();
  const { points, gridPath, areaPath, linePath, labels } = computeTrendLayout(
    analytics.trend,
    width,
    CHART_HEIGHT,
  );
  const touchedPoint = points.find(({ date }) => date === touchedDate);
  const markedPoint = touchedPoint ?? findPeakPoint(points);

  function handleTouch(event: GestureResponderEvent): void {
    setTouchedDate(findNearestPoint(points, event.nativeEvent.locationX).date);
  }

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label" color="textSecondary">
          Trend
        </Text>
        <Row gap="sm">
          <Chip
            label="Daily"
            selected={analytics.interval === 'day'}
            onPress={() => updateAnalyticsQuery({ interval: 'day' })}
          />
          <Chip
            label="Weekly"
            selected={analytics.interval === 'week'}
            onPress={() => updateAnalyticsQuery({ interval: 'week' })}
          />
        </Row>
      </Row>
      <ChartFrame
        summary={`Trend chart. ${describeTrend(analytics)}`}
        width={width}
        height={CHART_HEIGHT}
        labels={labels}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        <Path d={gridPath} stroke={colors.divider} />
        <Path d={areaPath} fill={colors.tint} fillOpacity={AREA_OPACITY} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.tint}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {markedPoint && (
          <Rect
            x={markedPoint.x - MARKER_SIZE / 2}
            y={markedPoint.y - MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            fill={colors.accent}
            stroke={colors.tint}
            strokeWidth={2}
          />
        )}
      </ChartFrame>
      <Text
        variant={touchedPoint ? 'captionStrong' : 'caption'}
        color={touchedPoint ? 'text' : 'textSecondary'}
        align="center"
      >
        {touchedPoint
          ? describeTrendPoint(touchedPoint, analytics.interval)
          : describeTrend(analytics)}
      </Text>
    </Column>
  );
}
