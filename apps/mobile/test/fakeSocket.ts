type Listener = (payload?: unknown) => void;

/** The sockets that the app has opened, oldest first. */
export const fakeSockets: FakeSocket[] = [];

/** Replaces a Socket.IO client socket. It connects at once and accepts every join. */
class FakeSocket {
  connected = false;
  active = false;
  readonly sentEvents: [name: string, payload: unknown][] = [];
  private readonly listeners = new Map<string, Listener>();

  constructor(readonly options: { auth?: unknown; forceNew?: boolean }) {}

  on(name: string, listener: Listener) {
    this.listeners.set(name, listener);
  }

  emit(name: string, payload: unknown, acknowledge: Listener) {
    this.sentEvents.push([name, payload]);
    setTimeout(() => this.connected && acknowledge({ ok: true }), 0);
  }

  connect() {
    this.active = true;
    setTimeout(() => {
      this.connected = this.active;
      this.receiveEvent('connect');
    }, 0);
  }

  disconnect(reason = 'io client disconnect') {
    this.receiveEvent('disconnect', reason);
    this.active = false;
    this.connected = false;
  }

  /** Delivers an event from the server, unless the socket is disconnected. */
  receiveEvent(name: string, payload?: unknown) {
    if (this.connected) {
      this.listeners.get(name)?.(payload);
    }
  }
}

/** `jest.setup.js` substitutes this for the `io` of `socket.io-client`. */
export function io(_url: string, options: FakeSocket['options']) {
  const socket = new FakeSocket(options);
  fakeSockets.push(socket);
  socket.connect();
  return socket;
}

export function getLastSocket() {
  const socket = fakeSockets[fakeSockets.length - 1];
  if (!socket) {
    throw new Error('The app has not opened a socket.');
  }
  return socket;
}
