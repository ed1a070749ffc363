import 'react-native-get-random-values';
import '../installOfflineSwitch';

import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/native';
import { devConfig } from '../config';
import { consoleCrashReporter } from '../consoleCrashReporter';
import { DevApp } from '../DevApp';
import { createDevServices } from '../devServices';

const services = createDevServices(createNativeServices(devConfig, consoleCrashReporter));

function Root(): ReactElement {
  return <DevApp services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
