import type { Links, Network, Services } from '../src/services';
import { devConfig } from './config';
import { useDevSettings } from './devSettings';
import { FakeBilling } from './FakeBilling';

export type PlatformServices = Omit<Services, 'billing' | 'config'>;

const linkListeners = new Set<(url: string) => void>();

/** Delivers `url` to the app as the operating system delivers a deep link. */
export function emitLink(url: string): void {
  linkListeners.forEach((listener) => listener(url));
}

function addEmittedLinks(links: Links): Links {
  return {
    ...links,
    subscribe(listener) {
      const unsubscribe = links.subscribe(listener);
      linkListeners.add(listener);
      return () => {
        unsubscribe();
        linkListeners.delete(listener);
      };
    },
  };
}

function addOfflineSwitch(network: Network): Network {
  return {
    subscribe(listener) {
      let isDeviceConnected = true;
      const notifyListener = () =>
        listener(isDeviceConnected && !useDevSettings.getState().isOffline);
      const unsubscribeFromNetwork = network.subscribe((isConnected) => {
        isDeviceConnected = isConnected;
        notifyListener();
      });
      const unsubscribeFromSettings = useDevSettings.subscribe((settings, previousSettings) => {
        if (settings.isOffline !== previousSettings.isOffline) notifyListener();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromSettings();
      };
    },
  };
}

/** Connects `platformServices` to the dev server and to the dev panel's controls. */
export function createDevServices(platformServices: PlatformServices): Services {
  return {
    ...platformServices,
    config: devConfig,
    billing: new FakeBilling(),
    links: addEmittedLinks(platformServices.links),
    network: addOfflineSwitch(platformServices.network),
  };
}
