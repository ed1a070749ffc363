from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.support.factories import build_bearer_headers
from unsaid.auth.models import OwnerSession
from unsaid.core.config import RateLimit, RateLimits
from unsaid.core.encryption import hash_token
from unsaid.core.server import MAX_SOCKET_FRAME_BYTES
from unsaid.realtime import server
from unsaid.submissions.reply_tokens import generate_reply_token

THREAD_LOOKUP_LIMIT = 3


@pytest.fixture
def settings(settings):
    limits = RateLimits(thread_lookups_per_ip_address=RateLimit(count=THREAD_LOOKUP_LIMIT))
    return settings.model_copy(update={"rate_limits": limits})


@pytest.fixture
def frequent_session_checks(monkeypatch):
    monkeypatch.setattr(server, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)


@pytest.fixture
def send_reply(live_client, headers, suggestion):
    path = f"/suggestions/{suggestion.id}/messages"
    content = {"id": str(uuid4()), "body": "Thank you."}
    return lambda: live_client.post(path, json=content, headers=headers).raise_for_status()


def test_invalid_session_token_is_refused(connect_socket):
    assert connect_socket({"sessionToken": "invalid"}).refusal == "unauthorized"


def test_malformed_auth_is_refused(connect_socket):
    assert connect_socket({"sessionToken": 7}).refusal == "validation_failed"


def test_another_owner_cannot_join_a_box(connect_socket, factory, box, send_reply):
    socket = connect_socket({"sessionToken": factory.create_session_token(factory.create_owner())})

    acknowledgement = socket.emit("box:join", {"boxId": str(box.id)})
    send_reply()

    assert acknowledgement == {"ok": False, "code": "not_found"}
    assert socket.list_events() == []


def test_socket_without_a_session_cannot_join_a_box(connect_socket, box, send_reply):
    socket = connect_socket()

    acknowledgement = socket.emit("box:join", {"boxId": str(box.id)})
    send_reply()

    assert acknowledgement == {"ok": False, "code": "unauthorized"}
    assert socket.list_events() == []


def test_wrong_reply_token_cannot_join_a_thread(connect_socket, suggestion, send_reply):
    socket = connect_socket()
    payload = {"suggestionId": str(suggestion.id), "replyToken": generate_reply_token()}

    acknowledgement = socket.emit("thread:join", payload)
    send_reply()

    assert acknowledgement == {"ok": False, "code": "not_found"}
    assert socket.list_events() == []


@pytest.mark.parametrize("event", ["box:join", "thread:join"])
def test_malformed_join_is_refused(owner_socket, event):
    payloads = [None, "text", [], {}, {"boxId": 7, "replyToken": "\ud800"}]

    codes = {owner_socket.emit(event, payload)["code"] for payload in payloads}

    assert codes == {"validation_failed"}


def test_thread_joins_share_the_lookup_limit_with_http(live_client, connect_socket, reply_token):
    for _ in range(THREAD_LOOKUP_LIMIT):
        live_client.get("/public/thread", headers={"X-Reply-Token": reply_token})

    acknowledgement = connect_socket().emit("thread:join", {"replyToken": reply_token})

    assert acknowledgement == {"ok": False, "code": "rate_limited"}


def test_oversized_frame_closes_the_socket(connect_socket):
    socket = connect_socket()

    with pytest.raises(ConnectionError):
        socket.emit("thread:join", {"replyToken": "A" * MAX_SOCKET_FRAME_BYTES})


def test_signing_out_disconnects_the_socket(live_client, session_token, owner_socket):
    live_client.delete("/auth/session", headers=build_bearer_headers(session_token))

    assert owner_socket.receive_disconnect()


@pytest.mark.usefixtures("frequent_session_checks")
def test_session_check_disconnects_only_revoked_sessions(
    database, factory, owner, box, connect_socket, session_token, owner_socket
):
    active_socket = connect_socket({"sessionToken": factory.create_session_token(owner)})

    token_hash = hash_token(session_token)
    database.execute(delete(OwnerSession).where(OwnerSession.token_hash == token_hash))

    assert owner_socket.receive_disconnect()
    assert active_socket.emit("box:join", {"boxId": str(box.id)}) == {"ok": True}
