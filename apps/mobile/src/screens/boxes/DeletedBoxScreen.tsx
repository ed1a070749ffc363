import type { ReactElement } from 'react';

import { BoxIllustration } from '../../brand/BoxIllustration';
import { AppBar, EmptyState, Screen, ScreenBody } from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';

/** Replaces a screen whose box was deleted while it was open, as from another phone. */
export function DeletedBoxScreen(): ReactElement {
  const navigation = useRootNavigation();
  const openBoxes = (): void => navigation.popTo('Home', { screen: 'Boxes' });
  return (
    <Screen>
      <AppBar onBack={openBoxes} />
      <ScreenBody>
        <EmptyState
          illustration={<BoxIllustration variant="empty" />}
          title="This box was deleted"
          action={{ label: 'Back to your boxes', variant: 'secondary', onPress: openBoxes }}
        />
      </ScreenBody>
    </Screen>
  );
}
