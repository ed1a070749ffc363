import '../installOfflineSwitch';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { DevApp } from '../DevApp';
import { createDevServices } from '../devServices';
import { createBrowserServices } from './services';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

export function renderApp(rootElement: HTMLElement, initialPath: string): void {
  suppressClickAfterDrag();
  AppRegistry.registerComponent(appName, () => DevApp);
  AppRegistry.runApplication(appName, {
    rootTag: rootElement,
    initialProps: { services: createDevServices(createBrowserServices(initialPath)) },
  });
}
