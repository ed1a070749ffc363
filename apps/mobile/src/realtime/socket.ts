import { io, type Socket } from 'socket.io-client';

import { getServices } from '../services';

type Acknowledge = (result: { ok: boolean }) => void;

interface ServerEvents {
  'suggestion:new': (event: { suggestionId: string }) => void;
  'message:new': (event: { suggestionId: string; messageId: string }) => void;
  'suggestion:update': (event: { suggestionIds: string[]; deleted: boolean }) => void;
}

interface ClientEvents {
  'box:join': (request: { boxId: string }, acknowledge: Acknowledge) => void;
  'thread:join': (request: { replyToken: string }, acknowledge: Acknowledge) => void;
}

type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Opens a socket that reconnects with Socket.IO's own backoff. */
export function openSocket(auth?: { sessionToken: string }): AppSocket {
  // `forceNew` keeps a submitter's socket off the owner's connection.
  return io(getServices().config.serverUrl, { auth, forceNew: true, transports: ['websocket'] });
}

/** Socket.IO does not retry after the server has refused or closed a connection. */
export function reconnectIfInactive(socket: AppSocket): void {
  if (!socket.active) {
    socket.connect();
  }
}
