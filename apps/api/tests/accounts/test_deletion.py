from uuid import uuid4

import pytest
import socketio
from sqlalchemy import func, select

from tests.support.factories import build_bearer_headers
from tests.support.servers import wait_until
from unsaid.access.models import VerificationAttempt, VerificationReceipt
from unsaid.auth.models import SignInToken
from unsaid.boxes.models import ChannelKind, ShareChannel, SlugReservation
from unsaid.core.clock import get_current_time
from unsaid.core.database import Model
from unsaid.core.encryption import hash_token
from unsaid.plans.models import Plan
from unsaid.submissions.reply_tokens import generate_reply_token


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.ENTERPRISE)


def populate_account(factory, owner):
    """Insert a row of the owner's into each table, and return the box."""
    now = get_current_time()
    box = factory.create_box(owner)
    factory.create_message(box, factory.create_suggestion(box))
    factory.create_usage(owner, 1)
    factory.create_api_key(owner)
    factory.create_session_token(owner)
    factory.insert_row(SignInToken(token_hash=uuid4().bytes, email=owner.email, expires_at=now))
    factory.insert_row(ShareChannel(box_id=box.id, kind=ChannelKind.CUSTOM, label="A", token="a"))
    factory.insert_row(
        VerificationAttempt(box_id=box.id, email_hash=b"a", code_hash=b"b", expires_at=now)
    )
    factory.insert_row(VerificationReceipt(box_id=box.id, code_hash=b"b", expires_at=now))
    return box


def list_populated_tables(database):
    return {
        name
        for name, table in Model.metadata.tables.items()
        if database.scalar(select(func.count()).select_from(table))
    }


def test_deletion_leaves_only_the_hash_of_the_slug(client, database, factory, owner, headers):
    box = populate_account(factory, owner)

    response = client.delete("/account", headers=headers)

    assert response.status_code == 204
    assert list_populated_tables(database) == {"slug_reservations"}
    reservation = database.execute(SlugReservation.__table__.select()).one()
    assert set(reservation) == {hash_token(box.slug), None}


def test_deletion_keeps_the_rows_of_other_owners(client, database, factory, owner, headers):
    populate_account(factory, owner)
    populate_account(factory, factory.create_owner())

    client.delete("/account", headers=headers)

    # A spent access token is a random id that refers to no owner or box.
    assert Model.metadata.tables.keys() - list_populated_tables(database) == {"spent_access_tokens"}


def test_deletion_ends_sessions_on_other_devices(client, factory, owner, headers):
    other_phone_headers = factory.sign_in(owner)

    client.delete("/account", headers=headers)

    assert client.get("/account", headers=other_phone_headers).status_code == 401


def test_deletion_disconnects_sockets(live_url, live_client, factory, owner, headers):
    socket = socketio.Client(reconnection=False, handle_sigint=False)
    auth = {"sessionToken": factory.create_session_token(owner)}
    socket.connect(live_url, auth=auth, transports=["websocket"], wait_timeout=30)

    live_client.delete("/account", headers=headers)

    assert wait_until(lambda: not socket.connected)


def test_deletion_invalidates_api_keys(client, factory, owner, headers):
    key = factory.create_api_key(owner)

    client.delete("/account", headers=headers)

    assert client.get("/v1/boxes", headers=build_bearer_headers(key)).status_code == 401


def test_deletion_invalidates_reply_tokens(client, factory, owner, headers):
    reply_token = generate_reply_token()
    factory.create_suggestion(factory.create_box(owner), reply_token=reply_token)
    reply_headers = {"X-Reply-Token": reply_token}
    client.get("/public/thread", headers=reply_headers).raise_for_status()

    client.delete("/account", headers=headers)

    assert client.get("/public/thread", headers=reply_headers).status_code == 404
