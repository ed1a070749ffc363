import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from unsaid.accounts.models import Owner
from unsaid.app import create_app
from unsaid.boxes.models import Box
from unsaid.core.encryption import Keyring
from unsaid.submissions.reply_tokens import generate_reply_token

NEW_MASTER_KEY = SecretStr(bytes(range(32)).hex())


@pytest.fixture
def rotate_key(invoke_cli, settings):
    old_key = settings.master_key.get_secret_value()
    return lambda previous_key=old_key: invoke_cli(
        "rotate-master-key",
        MASTER_KEY=NEW_MASTER_KEY.get_secret_value(),
        PREVIOUS_MASTER_KEY=previous_key,
    )


@pytest.fixture
def new_key_client(settings, services):
    """A client of an application that has only the new master key."""
    app = create_app(settings.model_copy(update={"master_key": NEW_MASTER_KEY}), services)
    with TestClient(app) as client:
        yield client


@pytest.mark.parametrize("run_count", [1, 2])
def test_thread_is_readable_with_only_the_new_key(
    rotate_key, new_key_client, factory, owner, run_count
):
    box = factory.create_box(owner)
    reply_token = generate_reply_token()
    suggestion = factory.create_suggestion(box, "Fewer meetings", "Sam", reply_token)
    factory.create_message(box, suggestion, "Agreed")

    results = [rotate_key() for _ in range(run_count)]

    assert results[-1].exit_code == 0
    thread = new_key_client.get("/public/thread", headers={"X-Reply-Token": reply_token}).json()
    assert (thread["body"], thread["displayName"]) == ("Fewer meetings", "Sam")
    assert thread["messages"][0]["body"] == "Agreed"


def test_sessions_and_links_survive(rotate_key, new_key_client, factory, owner, headers):
    box = factory.create_box(owner)

    rotate_key()

    assert new_key_client.get("/account", headers=headers).status_code == 200
    assert new_key_client.get(f"/public/boxes/{box.slug}").status_code == 200


def test_apple_refresh_token_is_rewrapped(rotate_key, database, keyring, owner):
    stored_owner = database.get(Owner, owner.id)
    stored_owner.wrapped_apple_refresh_token = keyring.wrap_secret(b"token", owner.id)
    database.commit()

    rotate_key()

    database.refresh(stored_owner)
    wrapped_token = stored_owner.wrapped_apple_refresh_token
    assert Keyring(NEW_MASTER_KEY).unwrap_secret(wrapped_token, owner.id) == b"token"


def test_wrong_previous_key_changes_nothing(rotate_key, database, factory, owner):
    box = factory.create_box(owner)

    result = rotate_key(previous_key="ab" * 32)

    assert result.exit_code == 1
    assert str(box.id) in result.output
    assert database.get(Box, box.id).wrapped_key == box.wrapped_key


def test_rotation_requires_the_previous_key(rotate_key):
    result = rotate_key(previous_key=None)

    assert result.exit_code == 1
    assert "Set PREVIOUS_MASTER_KEY" in result.output
