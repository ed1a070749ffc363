import type { ReactElement } from 'react';

import { AppBar, RefreshControl, Screen, ScreenBody, TextButton } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useBox } from '../../../store/boxes';
import { usePullToRefresh } from '../../../store/refresh';
import { brandPalette, ThemeProvider } from '../../../theme';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { MissingBoxScreen } from '../MissingBoxScreen';
import { BoxActions } from './BoxActions';
import { BoxHeader } from './BoxHeader';
import { ClosedBoxBanner } from './ClosedBoxBanner';

export function BoxDetailScreen({
  navigation,
  route,
}: StackScreenProps<'BoxDetail'>): ReactElement {
  const { boxId } = route.params;
  const box = useBox(boxId);
  const pullToRefresh = usePullToRefresh();
  if (!box) return <MissingBoxScreen boxId={boxId} />;
  return (
    <Screen statusBarColor={brandPalette.background}>
      <ThemeProvider palette={brandPalette}>
        <OfflineBanner />
        <AppBar
          onBack={navigation.goBack}
          trailing={
            <TextButton label="Edit" onPress={() => navigation.navigate('BoxEditor', { boxId })} />
          }
        />
      </ThemeProvider>
      <ScreenBody padded={false} refreshControl={<RefreshControl {...pullToRefresh} />}>
        <ThemeProvider palette={brandPalette}>
          <ClosedBoxBanner box={box} />
          <BoxHeader box={box} />
        </ThemeProvider>
        <BoxActions box={box} />
      </ScreenBody>
    </Screen>
  );
}
