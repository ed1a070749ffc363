import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.submitter import get_error
from unsaid.boxes.models import Box, ShareChannel
from unsaid.submissions.models import Message, Suggestion

SETTINGS = {
    "question": "How was the conference?",
    "description": "Tell us anything.",
    "categories": ["Talks", "Food"],
    "status": "active",
    "identityMode": "optional_name",
    "emailMode": "domains",
    "allowedDomains": ["example.edu"],
    "maxSubmissions": 200,
    "expiresAt": "2099-01-01T00:00:00Z",
    "slug": "conference",
    "brandColor": "#15604D",
    "blockedWords": ["idiot"],
}


def test_a_new_box_is_an_anonymous_draft_with_a_random_slug(post_box):
    response = post_box()

    box = response.json()
    assert response.status_code == 201
    assert (box["effectiveState"], box["identityMode"]) == ("draft", "anonymous")
    assert re.fullmatch("[a-z0-9]{8}", box["slug"])
    assert box["url"] == f"https://unsaid.example/b/{box['slug']}"


def test_creation_stores_every_setting(post_box, get_box):
    box_id = post_box(**SETTINGS).json()["id"]

    assert get_box(box_id).items() >= SETTINGS.items()


def test_an_update_stores_every_setting(box, patch_box, get_box):
    patch_box(box["id"], **SETTINGS)

    assert get_box(box["id"]).items() >= SETTINGS.items()


def test_an_update_leaves_absent_fields_unchanged(post_box, patch_box):
    box = post_box(**SETTINGS, password="open sesame").json()

    updated = patch_box(box["id"], description="New").json()

    assert updated == box | {"description": "New", "updatedAt": updated["updatedAt"]}


def test_null_clears_the_optional_settings(post_box, patch_box):
    box = post_box(**SETTINGS, password="open sesame").json()
    cleared = {"maxSubmissions": None, "expiresAt": None, "brandColor": None}

    updated = patch_box(box["id"], password=None, **cleared).json()

    assert updated.items() >= (cleared | {"hasPassword": False}).items()


def test_a_password_is_stored_as_an_argon2id_hash_and_never_returned(post_box, database):
    response = post_box(password="open sesame")

    assert response.json()["hasPassword"] is True
    assert not re.search("sesame|argon2", response.text)
    assert database.scalar(select(Box.password_hash)).startswith("$argon2id$")


def test_an_id_of_another_owners_box_cannot_be_replayed(box, post_box, other_headers):
    assert get_error(post_box(other_headers, id=box["id"])) == (404, "not_found")


def test_domain_mode_needs_a_domain_on_creation(post_box):
    assert post_box(emailMode="domains").json()["fields"].keys() == {"allowedDomains"}


def test_a_refused_update_changes_nothing(post_box, patch_box, get_box):
    box = post_box(**SETTINGS).json()

    response = patch_box(box["id"], description="New", allowedDomains=[])

    assert get_error(response) == (422, "validation_failed")
    assert get_box(box["id"]) == box


def test_a_past_expiry_is_accepted(box, patch_box):
    response = patch_box(box["id"], expiresAt="2020-01-01T00:00:00+05:30")

    assert response.json()["effectiveState"] == "expired"


def test_a_draft_can_be_saved_as_a_draft_again(post_box, patch_box):
    assert patch_box(post_box().json()["id"], status="draft").status_code == 200


@pytest.mark.parametrize("status", ["active", "inactive"])
def test_a_published_box_never_returns_to_draft(post_box, patch_box, status):
    box = post_box(status=status).json()

    assert get_error(patch_box(box["id"], status="draft")) == (409, "conflict")


def test_deleting_a_box_deletes_its_channels_and_threads(client, headers, box, factory, database):
    row = database.scalars(select(Box)).one()
    factory.create_message(row, factory.create_suggestion(row))

    response = client.delete(f"/boxes/{box['id']}", headers=headers)

    assert response.status_code == 204
    for model in (Box, ShareChannel, Suggestion, Message):
        assert database.scalar(select(model.id)) is None


@pytest.mark.parametrize("path", ["/boxes/{0}", "/boxes/{0}/logo", "/boxes/{0}/channels/{0}"])
def test_deleting_what_is_already_gone_succeeds(client, headers, path):
    assert client.delete(path.format(uuid4()), headers=headers).status_code == 204


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_owners_box_is_not_found(client, box, get_box, other_headers, method):
    response = client.request(
        method, f"/boxes/{box['id']}", json={"description": "New"}, headers=other_headers
    )

    assert get_error(response) == (404, "not_found")
    assert get_box(box["id"]) == box
