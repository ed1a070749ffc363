import { openSocket, reconnectIfInactive } from './socket';

interface OwnerSocketOptions {
  sessionToken: string;
  getBoxIds: () => string[];
  /** Called whenever the server's data may have changed. */
  onChange: () => void;
  onDelete: (suggestionIds: string[]) => void;
}

interface OwnerSocket {
  /** Joins the room of each box in `getBoxIds()` that this connection has not joined. */
  joinNewBoxes(): void;
  reconnect(): void;
  close(): void;
}

export function openOwnerSocket(options: OwnerSocketOptions): OwnerSocket {
  const { sessionToken, getBoxIds, onChange, onDelete } = options;
  const socket = openSocket({ sessionToken });
  const joinedBoxIds = new Set<string>();

  function joinBox(boxId: string): void {
    joinedBoxIds.add(boxId);
    socket.emit('box:join', { boxId }, ({ ok }) => {
      if (ok) {
        // Events emitted before the join were not delivered.
        onChange();
      } else {
        joinedBoxIds.delete(boxId);
      }
    });
  }

  function joinNewBoxes(): void {
    if (socket.connected) {
      const newBoxIds = getBoxIds().filter((boxId) => !joinedBoxIds.has(boxId));
      newBoxIds.forEach(joinBox);
    }
  }

  socket.on('connect', () => {
    joinedBoxIds.clear();
    joinNewBoxes();
  });
  // The server refuses or disconnects a revoked session. The refetch gets the 401 that signs out.
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      onChange();
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      onChange();
    }
  });
  socket.on('suggestion:new', () => onChange());
  socket.on('message:new', () => onChange());
  socket.on('suggestion:update', ({ suggestionIds, deleted }) => {
    if (deleted) {
      onDelete(suggestionIds);
    }
    onChange();
  });

  return {
    joinNewBoxes,
    reconnect: () => reconnectIfInactive(socket),
    close: () => socket.disconnect(),
  };
}
