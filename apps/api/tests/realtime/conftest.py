from contextlib import ExitStack

import pytest

from tests.support.sockets import SocketClient, open_websocket


@pytest.fixture
def connect_socket(live_url):
    with ExitStack() as stack:
        yield lambda auth=None: SocketClient(stack.enter_context(open_websocket(live_url)), auth)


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
