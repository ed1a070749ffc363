import { openSocket, reconnectIfInactive } from './socket';

interface ThreadSocket {
  reconnect(): void;
  close(): void;
}

/** Opens a socket without credentials and calls `onChange` whenever the thread may have changed. */
export function openThreadSocket(replyToken: string, onChange: () => void): ThreadSocket {
  const socket = openSocket();

  // Events emitted before the join were not delivered, and a refused join means a deleted thread.
  socket.on('connect', () => socket.emit('thread:join', { replyToken }, () => onChange()));
  socket.on('message:new', () => onChange());
  socket.on('suggestion:update', () => onChange());

  return { reconnect: () => reconnectIfInactive(socket), close: () => socket.disconnect() };
}
