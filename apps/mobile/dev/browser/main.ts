import '../installOfflineSwitch';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { DevApp } from '../DevApp';
import { createDevServices } from '../devServices';
import { createBrowserServices } from './services';

const MAX_PHONE_WIDTH = 600;

const rootElement = document.getElementById('root')!;

/** An iframe confines modals and window dimensions to the frame. */
function renderFrame(path: string): void {
  const { content } = document.querySelector('template')!;
  content.querySelector('iframe')!.src = location.origin + path;
  rootElement.append(content);
}

function renderApp(path: string): void {
  AppRegistry.registerComponent(appName, () => DevApp);
  AppRegistry.runApplication(appName, {
    rootTag: rootElement,
    initialProps: { services: createDevServices(createBrowserServices(path)) },
  });
}

// The path is the link that launched the app. Removing it makes a reload a normal launch.
const initialPath = location.pathname + location.search + location.hash;
history.replaceState(null, '', '/');

if (window.innerWidth > MAX_PHONE_WIDTH) {
  renderFrame(initialPath);
} else {
  renderApp(initialPath);
}
