import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Row, Sheet, type SheetHandle } from '../../components';
import { updateAnalyticsQuery, useAnalyticsStore } from '../../store/analytics';
import { useBoxes } from '../../store/boxes';
import { formatPeriod, getTrendInterval, type Period } from '../../store/periods';
import { spacing } from '../../theme';
import { BoxMenuSheet, useBoxMenuLabel } from '../common/BoxMenuSheet';
import { PeriodField } from '../common/PeriodField';

/** Selects the box and the period that the screen covers. */
export function ScopeBar(): ReactElement {
  const { boxId, period } = useAnalyticsStore((state) => state.query);
  const boxLabel = useBoxMenuLabel(boxId);
  const hasSeveralBoxes = useBoxes().boxes.length > 1;
  const boxSheetRef = useRef<SheetHandle>(null);
  const periodSheetRef = useRef<SheetHandle>(null);
  const isPreset = typeof period === 'string';

  function changePeriod(nextPeriod: Period): void {
    updateAnalyticsQuery({ period: nextPeriod, interval: getTrendInterval(nextPeriod) });
    if (typeof nextPeriod === 'string') void periodSheetRef.current?.close();
  }

  return (
    <>
      <Row gap="sm" style={styles.bar}>
        {hasSeveralBoxes && (
          <Chip
            label={boxLabel}
            accessibilityLabel={`Box: ${boxLabel}`}
            trailingIcon={ChevronDown}
            onPress={() => boxSheetRef.current?.open()}
          />
        )}
        <View style={styles.period}>
          <Chip
            label={isPreset ? `Last ${formatPeriod(period)}` : formatPeriod(period)}
            trailingIcon={ChevronDown}
            onPress={() => periodSheetRef.current?.open()}
          />
        </View>
      </Row>
      <BoxMenuSheet
        ref={boxSheetRef}
        boxId={boxId}
        onChange={(nextBoxId) => updateAnalyticsQuery({ boxId: nextBoxId })}
      />
      <Sheet
        ref={periodSheetRef}
        title="Choose a period"
        footer={
          !isPreset && <Button label="Done" onPress={() => periodSheetRef.current?.close()} />
        }
      >
        <PeriodField
          label="Dates"
          presets={['last7Days', 'last30Days', 'last90Days', 'last365Days']}
          period={period}
          onChange={changePeriod}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
  period: { maxWidth: '70%' },
});
