import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PublicBox } from '../../../api/generated';
import { Card, Column, IconList, Row, SectionLabel, TextButton } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { spacing } from '../../../theme';
import { getPrivacyFacts } from './privacyFacts';

interface PrivacySummaryProps {
  box: PublicBox;
  isNamed: boolean;
}

export function PrivacySummary({ box, isNamed }: PrivacySummaryProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Card style={styles.card}>
      <SectionLabel label="Your privacy" note={box.whiteLabel ? undefined : 'Powered by Unsaid'} />
      <Column>
        <IconList items={getPrivacyFacts(box.emailMode, isNamed)} />
        <Row>
          <TextButton
            label="How privacy works"
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
