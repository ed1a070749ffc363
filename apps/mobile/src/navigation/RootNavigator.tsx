import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SplashScreen } from '../screens/auth/SplashScreen';
import { signedOutRoutes, signInLinkRoute } from '../screens/auth/routes';
import { boxRoutes } from '../screens/boxes/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { submitterRoutes } from '../screens/submit/routes';
import { useSessionStore } from '../store/session';
import { isDarkColor, useColors } from '../theme';
import { HomeScreen } from './HomeScreen';
import { RootStack } from './routes';

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const sessionStatus = useSessionStore((state) => state.status);
  if (sessionStatus === 'restoring') return <SplashScreen />;

  const theme = {
    ...DefaultTheme,
    dark: isDarkColor(background),
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Home" component={HomeScreen} />
        {sessionStatus === 'signedIn' ? (
          <>
            {boxRoutes}
            {inboxRoutes}
            {settingsRoutes}
          </>
        ) : (
          signedOutRoutes
        )}
        {signInLinkRoute}
        {submitterRoutes}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
