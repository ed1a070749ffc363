import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import {
  AppBar,
  RefreshControl,
  Screen,
  ScreenBody,
  type SheetHandle,
  TextButton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useBox } from '../../../store/boxes';
import { usePullToRefresh } from '../../../store/refresh';
import { brandPalette, createStyles, ThemeProvider } from '../../../theme';
import { OfflineBanner } from '../../common/OfflineBanner';
import { MissingBoxScreen } from '../MissingBoxScreen';
import { hasLink } from '../sharing/boxLinks';
import { ShareSheet } from '../sharing/ShareSheet';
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
  const styles = useStyles();
  const shareSheetRef = useRef<SheetHandle>(null);
  if (!box) return <MissingBoxScreen boxId={boxId} />;
  return (
    <Screen statusBarColor={brandPalette.background}>
      <View style={styles.overscrollFill} />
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
          <BoxHeader box={box} onShare={() => shareSheetRef.current?.open()} />
        </ThemeProvider>
        <View style={styles.actions}>
          <BoxActions box={box} />
        </View>
      </ScreenBody>
      {hasLink(box) && <ShareSheet ref={shareSheetRef} box={box} />}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  // Keeps the header's color in the gap that a pull to refresh opens on iOS.
  overscrollFill: {
    position: 'absolute',
    width: '100%',
    height: '40%',
    backgroundColor: brandPalette.background,
  },
  actions: { backgroundColor: colors.background },
}));
