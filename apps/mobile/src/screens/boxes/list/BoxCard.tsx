import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Row, StatusLabel, Text } from '../../../components';
import { formatDate } from '../../../format/dates';
import { formatCappedCount, formatNumber } from '../../../format/numbers';
import type { OwnerBox } from '../../../store/boxes';
import { BOX_STATE_LABELS, UNSENT_BOX_LABEL } from '../boxStates';

function describeActivity(box: OwnerBox): string {
  if (box.status === 'draft') return 'Not published yet';
  if (box.url === null) return 'Its link comes when you reconnect';
  return `${formatNumber(box.monthSubmissionCount)} this month`;
}

export function BoxCard({ box, onPress }: { box: OwnerBox; onPress: () => void }): ReactElement {
  const isUnsent = box.url === null && box.status !== 'draft';
  const expiryPrefix = box.effectiveState === 'expired' ? 'Closed' : 'Until';
  return (
    <Card onPress={onPress}>
      <Row gap="sm" justify="space-between">
        <StatusLabel {...(isUnsent ? UNSENT_BOX_LABEL : BOX_STATE_LABELS[box.effectiveState])} />
        {box.unreadCount > 0 && <Badge label={`${formatCappedCount(box.unreadCount)} new`} />}
      </Row>
      <Text variant="title" numberOfLines={4}>
        {box.question}
      </Text>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {describeActivity(box)}
        </Text>
        <Row gap="md" wrap style={styles.settings}>
          {box.hasPassword && <SettingLabel icon={KeyRound} label="Password" />}
          {box.emailMode !== 'off' && <SettingLabel icon={AtSign} label="Verified" />}
          {box.expiresAt !== null && (
            <SettingLabel icon={Clock} label={`${expiryPrefix} ${formatDate(box.expiresAt)}`} />
          )}
        </Row>
      </Row>
    </Card>
  );
}

function SettingLabel({ icon, label }: { icon: LucideIcon; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={icon} size="sm" color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  settings: { flexShrink: 1 },
});
