import type { ReactElement } from 'react';

import type { Analytics } from '../../api/generated';
import { BoxIllustration } from '../../brand/BoxIllustration';
import {
  getResponseRateStatistic,
  getTotalStatistic,
  getUnreadStatistic,
} from '../../charts/statistics';
import { EmptyState, Row, StatCard } from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useHasFeature } from '../../store/account';
import type { AnalyticsQuery } from '../../store/analytics';
import { UpgradeCard } from '../common/UpgradeCard';
import { CategoryChart } from './charts/CategoryChart';
import { HeatmapChart } from './charts/HeatmapChart';
import { TrendSection } from './charts/TrendSection';
import { InsightList } from './InsightList';

const PRO_BENEFITS = [
  'Categories and response rate',
  'Peak hours and insights',
  'CSV and PDF reports',
];

interface DashboardProps {
  analytics: Analytics;
  query: AnalyticsQuery;
}

export function Dashboard({ analytics, query }: DashboardProps): ReactElement {
  const navigation = useRootNavigation();
  const hasAdvancedAnalytics = useHasFeature('advanced_analytics');
  const { counts, advanced } = analytics;
  const hasSuggestions = counts.total > 0;
  return (
    <>
      <Row gap="md" wrap>
        <StatCard {...getTotalStatistic(counts)} />
        <StatCard
          {...(advanced ? getResponseRateStatistic(counts, advanced) : getUnreadStatistic(counts))}
        />
      </Row>
      {hasSuggestions ? (
        <TrendSection analytics={analytics} />
      ) : (
        <EmptyState
          illustration={<BoxIllustration variant="empty" />}
          title="Nothing in this period"
          description="Charts appear with the first suggestion. Share a box, or choose a longer period."
          action={{
            label: 'Go to your boxes',
            variant: 'secondary',
            onPress: () => navigation.popTo('Home', { screen: 'Boxes' }),
          }}
        />
      )}
      {advanced && hasSuggestions && (
        <>
          <CategoryChart categories={advanced.categories} />
          <HeatmapChart heatmap={advanced.heatmap} />
          {advanced.insights.length > 0 && (
            <InsightList insights={advanced.insights} query={query} />
          )}
        </>
      )}
      {!hasAdvancedAnalytics && (
        <UpgradeCard
          plan="pro"
          reason="analytics"
          title="See what people raise, and when"
          benefits={PRO_BENEFITS}
        />
      )}
    </>
  );
}
