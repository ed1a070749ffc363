import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './screens/common/AppearanceProvider';
import { ConfirmationHost } from './screens/common/ConfirmationHost';
import { ToastHost } from './screens/common/ToastHost';
import type { Services } from './services';
import { startApp } from './startup';

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => startApp(services), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppearanceProvider>
            <ErrorBoundary onError={(error) => services.crashReporter.recordError(error)}>
              <RootNavigator />
              <ToastHost />
              <ConfirmationHost />
            </ErrorBoundary>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
