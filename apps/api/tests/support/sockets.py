import json
from contextlib import contextmanager

import websocket

TIMEOUT_SECONDS = 30

# An Engine.IO message (4) that holds each type of Socket.IO packet.
CONNECT, DISCONNECT, EVENT, ACK, CONNECT_ERROR = "40", "41", "42", "43", "44"
ACK_ID = "1"


class SocketClient:
    """A synchronous Socket.IO client. Packets arrive in order, so it can prove an event absent."""

    def __init__(self, connection, auth):
        self._connection = connection
        self._events = []
        connection.recv()  # The Engine.IO handshake.
        connection.send(CONNECT + (json.dumps(auth) if auth else ""))
        packet_type, payload = self._receive_packet()
        self.refusal = json.loads(payload)["message"] if packet_type == CONNECT_ERROR else None

    def emit(self, event, *arguments):
        """Return the server's acknowledgement."""
        self._connection.send(EVENT + ACK_ID + json.dumps([event, *arguments]))
        while True:
            packet_type, payload = self._receive_packet()
            if packet_type == ACK:
                return json.loads(payload.removeprefix(ACK_ID))[0]
            if packet_type == EVENT:
                self._events.append(tuple(json.loads(payload)))

    def send_frame(self, text):
        self._connection.send(text)

    def list_events(self):
        """Return every event that the server has sent so far."""
        self.emit("box:join")
        return self._events

    def receive_disconnect(self):
        return self._receive_packet()[0] == DISCONNECT

    def _receive_packet(self):
        packet = self._connection.recv()
        if not packet:
            raise ConnectionError("The server closed the WebSocket")
        return packet[:2], packet[2:]


@contextmanager
def open_websocket(server_url, headers=None):
    url = server_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(
        url, TIMEOUT_SECONDS, header=headers, http_no_proxy=["*"]
    )
    try:
        yield connection
    finally:
        connection.close()
        connection.shutdown()
