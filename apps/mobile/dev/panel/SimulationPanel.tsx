import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  SectionLabel,
  SegmentedControl,
  ToggleRow,
  type Option,
} from '../../src/components';
import { spacing } from '../../src/theme';
import { useDevSettings, type BillingOutcome } from '../devSettings';

const BILLING_OUTCOME_OPTIONS: Option<BillingOutcome>[] = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'slow', label: 'Slow' },
  { value: 'fail', label: 'Fail' },
  { value: 'cancel', label: 'Cancel' },
];

export function SimulationPanel(): ReactElement {
  const settings = useDevSettings();
  return (
    <>
      <ToggleRow
        title="No connection"
        description="Cuts the app’s requests and sockets."
        value={settings.isOffline}
        onChange={(isOffline) => useDevSettings.setState({ isOffline })}
      />
      <Column gap="sm" style={styles.billing}>
        <SectionLabel label="Purchases" />
        <SegmentedControl
          label="Purchase outcome"
          options={BILLING_OUTCOME_OPTIONS}
          value={settings.billingOutcome}
          onChange={(billingOutcome) => useDevSettings.setState({ billingOutcome })}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ billing: { padding: spacing.screenMargin } });
