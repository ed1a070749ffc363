import json
from contextlib import ExitStack, closing

import pytest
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


@pytest.fixture
def connect_socket(live_url):
    url = live_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    with ExitStack() as stack:

        def create_client(auth=None):
            connection = websocket.create_connection(url, TIMEOUT_SECONDS, http_no_proxy=["*"])
            stack.callback(connection.shutdown)
            return SocketClient(stack.enter_context(closing(connection)), auth)

        yield create_client


@pytest.fixture
def box(factory, owner):
    return factory.create_box(owner)


@pytest.fixture
def reply_token():
    return "0123456789ABCDEFGHJKMNPQRS"


@pytest.fixture
def suggestion(factory, box, reply_token):
    return factory.create_suggestion(box, reply_token=reply_token)


@pytest.fixture
def session_token(factory, owner):
    return factory.create_session_token(owner)


@pytest.fixture
def owner_socket(connect_socket, session_token, box):
    socket = connect_socket({"sessionToken": session_token})
    assert socket.emit("box:join", {"boxId": str(box.id)}) == {"ok": True}
    return socket


@pytest.fixture
def submitter_socket(connect_socket, suggestion, reply_token):
    socket = connect_socket()
    assert socket.emit("thread:join", {"replyToken": reply_token}) == {"ok": True}
    return socket
