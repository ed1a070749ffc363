import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';

import type { PublicBox } from '../../../api/generated';
import { AppBar, IconButton, Screen, TextButton } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { createBoxPalette, ThemeProvider } from '../../../theme';
import { BoxLogo } from './BoxLogo';

interface SubmitFrameProps {
  box: PublicBox;
  /** Shown above the app bar. */
  notice: ReactNode;
  /** The current step. */
  children: ReactNode;
}

/** The screen and the branded app bar that every step of Submit shares. */
export function SubmitFrame({ box, notice, children }: SubmitFrameProps): ReactElement {
  const navigation = useRootNavigation();
  const boxPalette = createBoxPalette(box.brandColor);
  return (
    <Screen statusBarColor={boxPalette.background}>
      {notice}
      <ThemeProvider palette={boxPalette}>
        <AppBar
          leading={<BoxLogo box={box} />}
          trailing={
            <TextButton
              label="My replies"
              color="text"
              onPress={() => navigation.navigate('MyReplies')}
            />
          }
          iconButtons={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}
        />
      </ThemeProvider>
      {children}
    </Screen>
  );
}
