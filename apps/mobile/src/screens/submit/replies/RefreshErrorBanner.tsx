import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import { Banner } from '../../../components';

interface RefreshErrorBannerProps {
  error: ApiError | null;
  onRetry: () => void;
}

/** Renders nothing for a network error, which the offline banner already reports. */
export function RefreshErrorBanner({
  error,
  onRetry,
}: RefreshErrorBannerProps): ReactElement | null {
  if (error === null || error.code === 'network_error') return null;
  return (
    <Banner
      icon={CloudAlert}
      title="We couldn’t check for replies"
      description={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
