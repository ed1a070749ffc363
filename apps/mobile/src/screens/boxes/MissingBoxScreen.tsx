import type { ReactElement } from 'react';

import { BoxIllustration } from '../../brand/BoxIllustration';
import { AppBar, EmptyState, Screen, ScreenBody } from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useRejectedBoxEdits } from '../../store/unsentText';
import { RejectedEditNotice } from './list/RejectedEditNotice';

/** Replaces an open screen whose box was deleted elsewhere, or whose queued create was rejected. */
export function MissingBoxScreen({ boxId }: { boxId: string }): ReactElement {
  const navigation = useRootNavigation();
  const rejectedEdit = useRejectedBoxEdits().find((edit) => edit.boxId === boxId);
  const openBoxes = (): void => navigation.popTo('Home', { screen: 'Boxes' });
  return (
    <Screen>
      <AppBar onBack={openBoxes} />
      <ScreenBody>
        {rejectedEdit ? (
          <RejectedEditNotice edit={rejectedEdit} />
        ) : (
          <EmptyState
            illustration={<BoxIllustration variant="empty" />}
            title="This box was deleted"
            action={{ label: 'Back to your boxes', variant: 'secondary', onPress: openBoxes }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
