import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      illustration={<Icon icon={CloudAlert} size="xl" color="warning" />}
      title={title}
      description={message}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}
