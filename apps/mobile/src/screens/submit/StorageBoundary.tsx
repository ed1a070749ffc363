import type { ReactElement } from 'react';

import { AppBar, ErrorState, Screen, ScreenBody } from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { loadRecordStores, useRecordStoresStatus } from '../../store/submitter/recordStore';

/** Renders `children` once the record stores are loaded, so that no screen overwrites a record. */
export function StorageBoundary({ children }: { children: ReactElement }): ReactElement {
  const navigation = useRootNavigation();
  const status = useRecordStoresStatus();
  if (status === 'ready') return children;
  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      {status === 'error' && (
        <ScreenBody padded={false}>
          <ErrorState
            title="We couldn’t read this phone’s storage"
            message="Your drafts and reply codes have not been changed."
            onRetry={loadRecordStores}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
