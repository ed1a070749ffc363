import { modalScreenOptions, RootStack } from '../../navigation/routes';
import { AccountScreen } from './AccountScreen';
import { ApiKeysScreen } from './apiKeys/ApiKeysScreen';
import { NewApiKeyScreen } from './apiKeys/NewApiKeyScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import type { UpgradeReason } from './plans/planOffers';
import { PlansScreen } from './plans/PlansScreen';

export type SettingsRouteParams = {
  Account: undefined;
  Plans: { reason: UpgradeReason } | undefined;
  ApiKeys: undefined;
  NewApiKey: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="Plans" component={PlansScreen} options={modalScreenOptions} />
    <RootStack.Screen name="ApiKeys" component={ApiKeysScreen} />
    <RootStack.Screen name="NewApiKey" component={NewApiKeyScreen} options={modalScreenOptions} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
