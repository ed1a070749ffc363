import { useFocusEffect } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useRef } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  AppBar,
  Button,
  Column,
  ErrorState,
  ErrorText,
  IconButton,
  RefreshControl,
  Screen,
  ScreenBody,
  type SheetHandle,
} from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Unsubscribe } from '../../services';
import { useHasFeature } from '../../store/account';
import { loadAnalytics, useAnalyticsStore } from '../../store/analytics';
import { subscribeToRefreshTriggers } from '../../store/refreshTriggers';
import { opacities } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { useAsyncAction } from '../common/useAsyncAction';
import { AnalyticsSkeleton } from './AnalyticsSkeleton';
import { Dashboard } from './Dashboard';
import { ExportSheet } from './ExportSheet';
import { ScopeBar } from './ScopeBar';

function startAnalyticsUpdates(): Unsubscribe {
  void loadAnalytics();
  return subscribeToRefreshTriggers(loadAnalytics);
}

export function AnalyticsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const canExport = useHasFeature('export');
  const { boxId, period } = useAnalyticsStore((state) => state.query);
  const exportSheetRef = useRef<SheetHandle>(null);
  const refreshAction = useAsyncAction(loadAnalytics);
  useFocusEffect(startAnalyticsUpdates);

  function openExport(): void {
    if (canExport) exportSheetRef.current?.open();
    else navigation.navigate('Plans', { reason: 'analytics' });
  }

  return (
    <Screen>
      <OfflineBanner description="Analytics updates when you reconnect" />
      <AppBar
        large
        title="Analytics"
        iconButtons={<IconButton icon={Download} label="Export" onPress={openExport} />}
      />
      <ScopeBar />
      <ScreenBody
        refreshControl={
          <RefreshControl refreshing={refreshAction.isBusy} onRefresh={refreshAction.run} />
        }
      >
        <AnalyticsContent onExport={openExport} />
      </ScreenBody>
      {/* The key restarts the sheet from the box and period that the screen shows. */}
      <ExportSheet
        key={JSON.stringify([boxId, period])}
        ref={exportSheetRef}
        initialBoxId={boxId}
        initialPeriod={period}
      />
    </Screen>
  );
}

function AnalyticsContent({ onExport }: { onExport: () => void }): ReactElement {
  const { query, result, error } = useAnalyticsStore();
  const canExport = useHasFeature('export');
  const isStale = result?.query !== query;
  if (error && isStale)
    return (
      <ErrorState
        title="We couldn’t load your analytics"
        message={getErrorMessage(error)}
        onRetry={loadAnalytics}
      />
    );
  if (!result) return <AnalyticsSkeleton />;
  return (
    <Column gap="xxl" aria-busy={isStale} style={isStale && { opacity: opacities.pressed }}>
      {error && error.code !== 'network_error' && <ErrorText message={getErrorMessage(error)} />}
      <Dashboard analytics={result.analytics} query={result.query} />
      {canExport && result.analytics.counts.total > 0 && (
        <Button label="Export CSV or PDF" icon={Download} variant="secondary" onPress={onExport} />
      )}
    </Column>
  );
}
