import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AuthRouteParams } from '../screens/auth/routes';
import type { BoxRouteParams } from '../screens/boxes/routes';
import type { InboxRouteParams } from '../screens/inbox/routes';
import type { SettingsRouteParams } from '../screens/settings/routes';
import type { SubmitterRouteParams } from '../screens/submit/routes';

export type TabParams = {
  Boxes: undefined;
  Inbox: undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  /** Welcome while signed out, and the owner's tabs while signed in. */
  Home: NavigatorScreenParams<TabParams> | undefined;
} & AuthRouteParams &
  BoxRouteParams &
  InboxRouteParams &
  SettingsRouteParams &
  SubmitterRouteParams;

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Home'>
>;

export const RootStack = createNativeStackNavigator<RootStackParams>();

/**
 * Modal screens stay in the stack's own view controller. On iOS a natively presented modal would
 * cover the toast and keep the confirmation dialog from appearing.
 */
export const modalScreenOptions = { animation: 'slide_from_bottom' } as const;
