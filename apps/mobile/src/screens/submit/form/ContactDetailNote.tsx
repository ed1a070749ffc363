import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { Icon, Row, Text, useAnnouncement } from '../../../components';

export function ContactDetailNote({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={Eye} size="sm" color="warning" />
      <Text variant="caption" color="warning">
        {message}
      </Text>
    </Row>
  );
}
