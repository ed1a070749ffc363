import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Badge, Column, Row, StatusLabel, type StatusLabelProps, Text } from '../../../components';
import { UNREADABLE_BODY_TEXT } from '../../../format/suggestions';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import type { Draft } from '../../../store/submitter/drafts';
import { hasNewReply, type SavedReply } from '../../../store/submitter/savedReplies';
import { createStyles, spacing } from '../../../theme';
import { RESOLUTION_STATUS_LABELS } from '../../conversation/resolutionStatuses';
import { formatThreadActivity } from './replyMessages';

const DELETED_STATUS: StatusLabelProps = { label: 'Deleted', color: 'danger' };
const DRAFT_STATUS: StatusLabelProps = { label: 'Draft', color: 'warning' };

export function SavedReplyRow({ savedReply }: { savedReply: SavedReply }): ReactElement {
  const navigation = useRootNavigation();
  const { replyToken, body, question, resolutionStatus, isDeleted } = savedReply;
  return (
    <ReplyRow
      status={isDeleted ? DELETED_STATUS : RESOLUTION_STATUS_LABELS[resolutionStatus]}
      badge={hasNewReply(savedReply) ? 'New reply' : undefined}
      body={body ?? UNREADABLE_BODY_TEXT}
      question={question}
      activity={isDeleted ? 'No longer in the box' : formatThreadActivity(savedReply)}
      onPress={() => navigation.navigate('SubmitterThread', { replyToken })}
    />
  );
}

export function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ReplyRow
      status={DRAFT_STATUS}
      body={draft.body.trim() || 'Nothing written yet'}
      question={draft.question}
      activity={draft.isDeliveryUnknown ? 'Open it to check whether it arrived' : 'Not sent yet'}
      onPress={() =>
        navigation.navigate('Submit', { slug: draft.slug }, { pop: true, merge: true })
      }
    />
  );
}

interface ReplyRowProps {
  status: StatusLabelProps;
  badge?: string;
  body: string;
  question: string;
  activity: string;
  onPress: () => void;
}

function ReplyRow({
  status,
  badge,
  body,
  question,
  activity,
  onPress,
}: ReplyRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Row gap="md" justify="space-between">
        <StatusLabel {...status} />
        {badge !== undefined && <Badge label={badge} />}
      </Row>
      <Text variant="bodyStrong" numberOfLines={2}>
        {body.replace(/\s+/g, ' ')}
      </Text>
      <Column>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {question}
        </Text>
        <Text variant="caption" color="textSecondary">
          {activity}
        </Text>
      </Column>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
