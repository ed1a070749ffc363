import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Reply from 'lucide-react-native/icons/reply';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Shield from 'lucide-react-native/icons/shield';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { Account } from '../../api/generated';
import { AppBar, ListRow, Screen, ScreenBody, SectionLabel, Text } from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAccount, useHasFeature } from '../../store/account';
import { AccountLoader } from '../common/AccountLoader';
import { OfflineBanner } from '../common/OfflineBanner';
import { AccountRow } from './AccountRow';
import { confirmSignOut } from './confirmSignOut';
import { contactSupport } from './contactSupport';
import { describeCurrentPlan, SUPPORT_LEVELS } from './plans/planText';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen(): ReactElement {
  const account = useAccount();
  return (
    <Screen>
      <OfflineBanner />
      <AppBar large title="Settings" />
      {account ? (
        <SettingsRows account={account} />
      ) : (
        <>
          <AccountLoader />
          <ListRow icon={LogOut} title="Sign out" divider={false} onPress={confirmSignOut} />
        </>
      )}
    </Screen>
  );
}

function SettingsRows({ account }: { account: Account }): ReactElement {
  const { navigate } = useRootNavigation();
  const hasApiAccess = useHasFeature('api_access');
  return (
    <ScreenBody padded={false}>
      <AccountRow account={account} onPress={() => navigate('Account')} />
      <ListRow
        icon={Archive}
        title="Plan"
        value={describeCurrentPlan(account)}
        onPress={() => navigate('Plans')}
      />
      <ListRow
        icon={KeyRound}
        title="API keys"
        chevron={hasApiAccess}
        trailing={
          !hasApiAccess && (
            <Text variant="label" color="textSecondary">
              Enterprise
            </Text>
          )
        }
        onPress={() => navigate('ApiKeys')}
      />

      <SectionLabel inset label="Preferences" />
      <PreferenceRows account={account} />

      <SectionLabel inset label="As a sender" />
      <ListRow icon={ScanLine} title="Open a box" chevron onPress={() => navigate('OpenBox')} />
      <ListRow icon={Reply} title="My replies" chevron onPress={() => navigate('MyReplies')} />

      <SectionLabel inset label="Help" />
      <ListRow
        icon={Shield}
        title="How privacy works"
        chevron
        onPress={() => navigate('Privacy')}
      />
      <ListRow
        icon={LifeBuoy}
        title="Contact support"
        description={SUPPORT_LEVELS[account.plan]}
        chevron
        onPress={() => contactSupport(account)}
      />

      <SectionLabel inset label="Account" />
      <ListRow icon={LogOut} title="Sign out" onPress={confirmSignOut} />
      <ListRow
        icon={Trash2}
        title="Delete account and data"
        destructive
        onPress={() => navigate('DeleteAccount')}
      />
    </ScreenBody>
  );
}
