import type { ReactElement } from 'react';

import { AppBar, Button, Column, Icon, Row, Screen, ScreenBody, Text } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { createStyles, spacing } from '../../../theme';
import { PRIVACY_SECTIONS, type PrivacySection } from './privacySections';

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen>
      <AppBar title="How privacy works" onBack={navigation.goBack} />
      <ScreenBody>
        <Text role="heading" variant="headline">
          They see what you say, not who you are.
        </Text>
        {PRIVACY_SECTIONS.map((section) => (
          <Section key={section.title} {...section} />
        ))}
        <Button label="Got it" variant="secondary" onPress={navigation.goBack} />
      </ScreenBody>
    </Screen>
  );
}

function Section({ icon, iconColor = 'tint', title, paragraphs }: PrivacySection): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start" style={styles.section}>
      <Icon icon={icon} color={iconColor} />
      <Column fill gap="sm">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  section: { paddingTop: spacing.xl, borderTopWidth: 1, borderTopColor: colors.divider },
}));
