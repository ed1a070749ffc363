import type { ReactElement } from 'react';

import { Column, Row, Skeleton, SkeletonBlock } from '../../components';

const STAT_CARD_HEIGHT = 108;
const CHART_HEIGHT = 180;

export function AnalyticsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="xl">
        <Row justify="space-between">
          <SkeletonBlock width="48%" height={STAT_CARD_HEIGHT} />
          <SkeletonBlock width="48%" height={STAT_CARD_HEIGHT} />
        </Row>
        <SkeletonBlock width="20%" />
        <SkeletonBlock height={CHART_HEIGHT} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="40%" />
      </Column>
    </Skeleton>
  );
}
