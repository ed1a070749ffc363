import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { Insight } from '../../api/generated';
import { Card, Column, Field, Icon, Row, Text } from '../../components';
import { openInbox } from '../../navigation/openInbox';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { AnalyticsQuery } from '../../store/analytics';
import { describeInsight } from './describeInsight';

interface InsightListProps {
  insights: Insight[];
  query: AnalyticsQuery;
}

export function InsightList({ insights, query }: InsightListProps): ReactElement {
  const navigation = useRootNavigation();
  const scope = { boxId: query.boxId, date: query.period };

  return (
    <Field label="Insights">
      {insights.map(describeInsight).map(({ icon, title, caption, filters }) => (
        <Card key={title} onPress={() => openInbox(navigation, { ...scope, ...filters })}>
          <Row gap="lg">
            <Icon icon={icon} color="tint" />
            <Column fill>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            </Column>
            <Icon icon={ChevronRight} color="textSecondary" />
          </Row>
        </Card>
      ))}
    </Field>
  );
}
