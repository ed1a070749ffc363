import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppBar,
  Button,
  Card,
  Column,
  Footer,
  Icon,
  Row,
  Screen,
  ScreenBody,
  Text,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { brandPalette, radius, sizes } from '../../../theme';
import { BOX_TEMPLATES, type BoxTemplate } from './boxTemplates';

export function BoxTemplatesScreen({ navigation }: StackScreenProps<'BoxTemplates'>): ReactElement {
  return (
    <Screen>
      <AppBar title="New box" onClose={navigation.goBack} />
      <ScreenBody
        footer={
          <Footer divider>
            <Button
              variant="secondary"
              label="Write my own question"
              onPress={() => navigation.replace('BoxEditor', {})}
            />
          </Footer>
        }
      >
        <Column gap="sm">
          <Text role="heading" variant="headline">
            What do you want to hear about?
          </Text>
          <Text color="textSecondary">Pick a starting point. You can change everything.</Text>
        </Column>
        <Column gap="md">
          {BOX_TEMPLATES.map((template) => (
            <TemplateCard
              key={template.name}
              template={template}
              onPress={() => navigation.replace('BoxEditor', { template: template.content })}
            />
          ))}
        </Column>
      </ScreenBody>
    </Screen>
  );
}

interface TemplateCardProps {
  template: BoxTemplate;
  onPress: () => void;
}

function TemplateCard({ template, onPress }: TemplateCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <Column align="center" justify="center" style={styles.iconTile}>
          <Icon icon={template.icon} size="lg" color="accent" />
        </Column>
        <Column fill gap="xs">
          <Text variant="label" color="textSecondary">
            {template.name}
          </Text>
          <Text variant="bodyStrong">{template.content.question}</Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    backgroundColor: brandPalette.surface,
  },
});
