import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppBar, Column, Screen, ScreenBody, Text } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useBox } from '../../../store/boxes';
import { lightPalette, spacing } from '../../../theme';
import { MissingBoxScreen } from '../MissingBoxScreen';
import { BoxLink } from './BoxLink';
import { hasLink } from './boxLinks';
import { BoxQrCode } from './BoxQrCode';

/** The QR code at full width, to hold up for others to scan. */
export function QrCodeScreen({ navigation, route }: StackScreenProps<'BoxQrCode'>): ReactElement {
  const box = useBox(route.params.boxId);
  const { width, height } = useSafeAreaFrame();
  if (!box || !hasLink(box)) return <MissingBoxScreen boxId={route.params.boxId} />;
  return (
    <Screen palette={lightPalette}>
      <AppBar onClose={navigation.goBack} />
      <ScreenBody>
        <Column gap="sm" align="center" justify="center" style={styles.content}>
          <Text role="heading" variant="question" align="center" numberOfLines={3}>
            {box.question}
          </Text>
          <Column accessible role="img" aria-label="QR code for this box">
            <BoxQrCode box={box} size={Math.min(width, height)} />
          </Column>
          <BoxLink box={box} />
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.section },
});
