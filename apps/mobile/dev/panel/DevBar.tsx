import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../../src/components';
import { useSessionStore } from '../../src/store/session';
import { createStyles } from '../../src/theme';
import { useDevSettings } from '../devSettings';
import { DevBarItem } from './DevBarItem';
import { LoginsPanel } from './LoginsPanel';
import { MailboxPanel } from './MailboxPanel';
import { SamplesPanel } from './SamplesPanel';
import { SimulationPanel } from './SimulationPanel';

/** Has its own row above the app, so that it covers none of the app's controls. */
export function DevBar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useDevSettings((settings) => settings.isOffline);
  const isSignedOut = useSessionStore((state) => state.status === 'signedOut');

  return (
    <Row
      testID="dev-bar"
      role="navigation"
      aria-label="Dev panel"
      align="stretch"
      style={[styles.bar, { borderTopWidth: insets.top }]}
    >
      <DevBarItem
        label="Test logins"
        icon={KeyRound}
        highlighted={isSignedOut}
        Panel={LoginsPanel}
      />
      <DevBarItem label="Samples" icon={QrCode} Panel={SamplesPanel} />
      <DevBarItem label="Mailbox" icon={Mail} Panel={MailboxPanel} />
      <DevBarItem
        label="Simulate"
        icon={isOffline ? WifiOff : SlidersHorizontal}
        highlighted={isOffline}
        Panel={SimulationPanel}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  // The top border is behind the status bar, whose text the app sets to either light or dark.
  bar: { borderTopColor: colors.border, backgroundColor: colors.surfacePressed },
}));
