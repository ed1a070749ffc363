import { isToday } from 'date-fns/isToday';
import Reply from 'lucide-react-native/icons/reply';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Suggestion } from '../../../api/generated';
import { Badge, Column, Icon, Row, Text } from '../../../components';
import { formatHour, formatRelativeDay } from '../../../format/dates';
import {
  NO_CATEGORY_LABEL,
  RESOLUTION_STATUS_NAMES,
  UNREADABLE_BODY_TEXT,
} from '../../../format/suggestions';
import { createStyles } from '../../../theme';

interface RowContentProps {
  suggestion: Suggestion;
  boxQuestion: string | undefined;
}

export function RowContent({ suggestion, boxQuestion }: RowContentProps): ReactElement {
  const styles = useStyles();
  const { category, displayName, starred, lastActivityAt, replied, hasFollowUp, resolutionStatus } =
    suggestion;
  const source = [displayName, boxQuestion].filter(Boolean).join(' · ');
  const hasProgress = replied || hasFollowUp || resolutionStatus !== 'open';
  return (
    <Column fill gap="xs">
      <Row gap="xs">
        <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.fill}>
          {category ?? NO_CATEGORY_LABEL}
        </Text>
        {starred && (
          <View collapsable={false} role="img" aria-label="Starred">
            <Icon icon={Star} size="sm" color="warning" fill="accent" />
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {isToday(lastActivityAt) ? formatHour(lastActivityAt) : formatRelativeDay(lastActivityAt)}
        </Text>
      </Row>
      <Excerpt suggestion={suggestion} />
      {(source !== '' || hasProgress) && (
        <Row gap="md">
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {source}
          </Text>
          {hasProgress && <ProgressLabel suggestion={suggestion} />}
        </Row>
      )}
    </Column>
  );
}

function Excerpt({
  suggestion: { body, read, searchExcerpt },
}: {
  suggestion: Suggestion;
}): ReactElement {
  const styles = useStyles();
  const variant = read ? 'body' : 'bodyStrong';
  const segments = searchExcerpt ?? [{ text: body ?? UNREADABLE_BODY_TEXT, highlighted: false }];
  return (
    <Text variant={variant} numberOfLines={2}>
      {segments.map(({ text, highlighted }, index) =>
        highlighted ? (
          <Text key={index} variant={variant} color="onAccent" style={styles.highlight}>
            {text}
          </Text>
        ) : (
          text.replace(/\s+/g, ' ')
        ),
      )}
    </Text>
  );
}

function ProgressLabel({
  suggestion: { hasFollowUp, replied, resolutionStatus },
}: {
  suggestion: Suggestion;
}): ReactElement {
  if (hasFollowUp) return <Badge label="Follow-up" />;
  return (
    <Row gap="xs">
      {replied && <Icon icon={Reply} size="sm" color="tint" />}
      <Text variant="caption" color="tint">
        {resolutionStatus === 'open' ? 'Replied' : RESOLUTION_STATUS_NAMES[resolutionStatus]}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  highlight: { backgroundColor: colors.accent },
}));
