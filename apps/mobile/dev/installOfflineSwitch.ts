/**
 * Makes connections to the API fail while `isOffline` is set. Metro and Vite stay connected.
 * Import this module first: Socket.IO reads the global `WebSocket` when it is loaded.
 */
import { devConfig } from './config';
import { useDevSettings } from './devSettings';

const socketOrigin = devConfig.serverUrl.replace(/^http/, 'ws');

globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  private isApiRequest = false;

  override open(method: string, url: string | URL): void {
    const href = String(url);
    this.isApiRequest =
      href.startsWith(devConfig.serverUrl) && !href.startsWith(`${devConfig.serverUrl}/dev/`);
    super.open(method, url);
  }

  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (this.isApiRequest && useDevSettings.getState().isOffline) {
      setTimeout(() => this.dispatchEvent(new Event('error')));
    } else {
      super.send(body);
    }
  }
};

/** Fails asynchronously. Socket.IO misses a thrown error and waits for its connect timeout. */
function createFailingSocket(): WebSocket {
  const socket = { close() {} } as WebSocket;
  setTimeout(() => socket.onerror?.(new Event('error')));
  return socket;
}

globalThis.WebSocket = class extends WebSocket {
  constructor(...parameters: ConstructorParameters<typeof WebSocket>) {
    const isApiSocket = String(parameters[0]).startsWith(socketOrigin);
    if (isApiSocket && useDevSettings.getState().isOffline) {
      return createFailingSocket();
    }
    super(...parameters);
    if (isApiSocket) {
      const unsubscribe = useDevSettings.subscribe(({ isOffline }) => {
        if (isOffline) this.close();
      });
      this.addEventListener('close', unsubscribe);
    }
  }
};
