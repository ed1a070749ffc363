import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { Column, ErrorState, ScreenBody, Skeleton, SkeletonBlock } from '../../components';
import { refreshOwnerData, useRefreshStore } from '../../store/refresh';
import { sizes } from '../../theme';

const SKELETON_ROW_COUNT = 5;

/** The body of a screen that needs the account, while that is neither cached nor loaded. */
export function AccountLoader(): ReactElement {
  const error = useRefreshStore((state) => state.error);
  return (
    <ScreenBody>
      {error ? (
        <ErrorState
          title="We couldn’t load your account"
          message={getErrorMessage(error)}
          onRetry={refreshOwnerData}
        />
      ) : (
        <Skeleton>
          <Column gap="md">
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
              <SkeletonBlock key={index} height={sizes.control} />
            ))}
          </Column>
        </Skeleton>
      )}
    </ScreenBody>
  );
}
