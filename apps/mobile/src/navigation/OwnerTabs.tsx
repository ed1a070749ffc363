import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { BoxesScreen } from '../screens/boxes/BoxesScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function OwnerTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Boxes" component={BoxesScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Analytics" component={AnalyticsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
