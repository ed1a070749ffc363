import 'react-native-get-random-values';

import { useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native';
import { createCrashReporter } from './src/native/crashReporter';

const crashReporter = createCrashReporter();

/** `serverUrl` comes from the build configuration, through MainActivity or AppDelegate. */
function Root({ serverUrl }) {
  const [services] = useState(() => createNativeServices({ serverUrl }, crashReporter));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
