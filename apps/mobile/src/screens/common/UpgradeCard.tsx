import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '../../api/generated';
import { Button, Card, IconList, Text } from '../../components';
import { PLAN_NAMES } from '../../format/plans';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { brandPalette, spacing, ThemeProvider } from '../../theme';
import type { UpgradeReason } from '../settings/plans/planOffers';

interface UpgradeCardProps {
  plan: Plan;
  reason: UpgradeReason;
  title: string;
  benefits: string[];
}

/** The state of a feature that the owner's plan does not include. */
export function UpgradeCard({ plan, reason, title, benefits }: UpgradeCardProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ThemeProvider palette={brandPalette}>
      <Card variant="outlined" style={styles.card}>
        <Text variant="label" color="tint">
          With {PLAN_NAMES[plan]}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <IconList items={benefits.map((text) => ({ icon: Check, text }))} />
        <Button label="See plans" onPress={() => navigation.navigate('Plans', { reason })} />
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderColor: brandPalette.surfacePressed,
    backgroundColor: brandPalette.background,
  },
});
