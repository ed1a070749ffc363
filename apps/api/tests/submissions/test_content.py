import json
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from tests.support.submitter import BODY, Submitter
from unsaid.boxes.models import Box
from unsaid.submissions.models import Moderation, Suggestion


def test_the_receipt_holds_the_random_id_of_the_row(submitter, database):
    response = submitter.submit_suggestion()

    suggestion_id = database.scalars(select(Suggestion.id)).one()
    assert (response.status_code, response.json()) == (201, {"suggestionId": str(suggestion_id)})
    assert suggestion_id.version == 4


def test_a_suggestion_arrives_unread_and_visible(submitter, database):
    submitter.submit_suggestion(category="Facilities")

    suggestion = database.scalars(select(Suggestion)).one()
    assert (suggestion.read, suggestion.moderation) == (False, Moderation.VISIBLE)
    assert (suggestion.category, suggestion.verified) == ("Facilities", False)


def test_the_row_holds_no_plaintext_token_or_channel(submitter, reply_token, database):
    fields = {
        "body": BODY,
        "displayName": "Maya",
        "replyToken": reply_token,
        "channelToken": "poster",
    }

    submitter.submit_suggestion(**fields)

    row = repr(tuple(database.execute(select(Suggestion.__table__)).one()))
    assert [value for value in (fields | submitter.headers).values() if value in row] == []


def test_the_time_is_floored_to_the_owners_local_hour(submitter, database, time_machine):
    time_machine.move_to(datetime(2030, 1, 1, 9, 17, 13, tzinfo=UTC))

    submitter.submit_suggestion()

    suggestion = database.scalars(select(Suggestion)).one()
    expected = datetime(2030, 1, 1, 8, 30, tzinfo=UTC)
    assert suggestion.created_at == suggestion.last_activity_at == expected


def test_submitting_does_not_change_the_update_time_of_the_box(submitter, box, database):
    submitter.submit_suggestion().raise_for_status()

    assert database.scalar(select(Box.updated_at)) == box.updated_at


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param("  0123456789\n", "0123456789", id="trimmed"),
        pytest.param("😀" * 2000, "😀" * 2000, id="code_points"),
        pytest.param("a\r\n" * 999 + "ab", "a\n" * 999 + "ab", id="crlf"),
    ],
)
def test_text_at_the_length_limits_is_accepted(
    client, submitter, reply_token, thread_headers, body, expected
):
    submitter.submit_suggestion(body=body, replyToken=reply_token)

    assert client.get("/public/thread", headers=thread_headers).json()["body"] == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [
        pytest.param("body", " 123456789 ", id="short_body"),
        pytest.param("body", "x" * 2001, id="long_body"),
        pytest.param("body", BODY + "\0", id="nul"),
        pytest.param("body", BODY + "\ud83d", id="lone_surrogate"),
        pytest.param("displayName", "x" * 61, id="long_name"),
        pytest.param("category", "Unknown", id="unknown_category"),
        pytest.param("replyToken", "ABC", id="short_token"),
    ],
)
def test_invalid_input_is_reported_under_its_field(client, box, reply_token, name, value):
    response = client.post(
        f"/public/boxes/{box.slug}/suggestions",
        content=json.dumps({"replyToken": reply_token, "body": BODY, name: value}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["fields"].keys() == {name}


def test_an_anonymous_box_refuses_a_name(client, factory, owner):
    submitter = Submitter(client, factory.create_box(owner).slug)

    response = submitter.submit_suggestion(displayName="Maya")

    assert response.status_code == 422
    assert response.json()["fields"].keys() == {"displayName"}


def test_blank_optional_fields_count_as_absent(client, factory, owner, database):
    submitter = Submitter(client, factory.create_box(owner).slug)

    submitter.submit_suggestion(displayName=" ", category="")

    suggestion = database.scalars(select(Suggestion)).one()
    assert (suggestion.display_name_cipher, suggestion.category) == (None, None)


@pytest.mark.parametrize("fields", [{"body": "My manager is an IDIOT."}, {"displayName": "Idiot"}])
def test_a_blocked_word_flags_without_telling_the_submitter(submitter, database, fields):
    response = submitter.submit_suggestion(**fields)

    assert (response.status_code, response.json().keys()) == (201, {"suggestionId"})
    assert database.scalar(select(Suggestion.moderation)) is Moderation.FLAGGED


def test_blocked_words_are_not_retroactive(client, headers, box, submitter, database):
    submitter.submit_suggestion(body="The heating is broken.")

    client.patch(f"/boxes/{box.id}", json={"blockedWords": ["heating"]}, headers=headers)
    submitter.submit_suggestion(body="The heating is broken.")

    states = database.scalars(select(Suggestion.moderation).order_by(Suggestion.activity_sequence))
    assert states.all() == [Moderation.VISIBLE, Moderation.FLAGGED]


def test_a_stale_session_token_is_ignored(submitter):
    submitter.headers["Authorization"] = "Bearer expired"

    assert submitter.submit_suggestion().status_code == 201
