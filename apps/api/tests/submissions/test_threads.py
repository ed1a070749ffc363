from dataclasses import replace
from datetime import UTC, datetime
from unittest.mock import create_autospec
from uuid import uuid1, uuid4

import pytest
from sqlalchemy import select, update

from tests.support.servers import run_concurrently
from tests.support.submitter import BODY, get_error
from unsaid.boxes.models import Box, BoxStatus
from unsaid.core.events import EventPublisher
from unsaid.submissions import messages
from unsaid.submissions.models import Message, Moderation, ResolutionStatus, Suggestion
from unsaid.submissions.threads import withdraw_suggestion


@pytest.fixture(autouse=True)
def suggestion(factory, box, reply_token):
    return factory.create_suggestion(
        box, BODY, "Maya", reply_token, created_at=datetime(2020, 1, 1, tzinfo=UTC)
    )


@pytest.fixture
def get_thread(client, thread_headers):
    return lambda: client.get("/public/thread", headers=thread_headers).raise_for_status().json()


@pytest.fixture
def send_follow_up(client, thread_headers):
    def send_request(body="Any news?", message_id=None):
        message = {"id": str(message_id or uuid4()), "body": body}
        return client.post("/public/thread/messages", json=message, headers=thread_headers)

    return send_request


def test_a_thread_shows_the_status_but_no_read_star_or_moderation_state(
    get_thread, box, suggestion, database
):
    database.execute(
        update(Suggestion).values(read=True, starred=True, moderation=Moderation.HIDDEN)
    )
    database.execute(update(Suggestion).values(resolution_status=ResolutionStatus.PLANNED))

    assert get_thread() == {
        "suggestionId": str(suggestion.id),
        "boxSlug": box.slug,
        "question": box.question,
        "whiteLabel": False,
        "body": BODY,
        "category": None,
        "displayName": "Maya",
        "resolutionStatus": "planned",
        "createdAt": "2020-01-01T00:00:00Z",
        "messages": [],
    }


def test_a_typed_reply_token_opens_the_thread(client, reply_token):
    typed_token = f"{reply_token[:13]} - {reply_token[13:]}".lower().replace("0", "o")

    assert client.get("/public/thread", headers={"X-Reply-Token": typed_token}).status_code == 200


@pytest.mark.parametrize("token", ["A" * 26, "malformed"])
def test_an_unknown_reply_token_is_not_found(client, token):
    response = client.get("/public/thread", headers={"X-Reply-Token": token})

    assert get_error(response) == (404, "not_found")


def test_a_suggestion_keeps_a_category_that_the_box_dropped(
    client, headers, box, get_thread, database
):
    database.execute(update(Suggestion).values(category="Facilities"))

    client.patch(f"/boxes/{box.id}", json={"categories": []}, headers=headers).raise_for_status()

    assert get_thread()["category"] == "Facilities"


def test_messages_keep_their_order_despite_floored_times(
    get_thread, send_follow_up, factory, box, suggestion
):
    send_follow_up("First")
    factory.create_message(box, suggestion, "Second")
    send_follow_up("Third")

    assert [(message["author"], message["body"]) for message in get_thread()["messages"]] == [
        ("submitter", "First"),
        ("owner", "Second"),
        ("submitter", "Third"),
    ]


def test_an_undecryptable_message_does_not_hide_the_others(get_thread, factory, box, suggestion):
    factory.create_message(box, suggestion, body_cipher=b"corrupt")
    factory.create_message(box, suggestion, "Readable")

    assert [message["body"] for message in get_thread()["messages"]] == [None, "Readable"]


def test_a_follow_up_is_stored_encrypted_with_a_floored_time(
    send_follow_up, database, time_machine
):
    time_machine.move_to(datetime(2030, 1, 1, 9, 17, 13, tzinfo=UTC))

    send_follow_up("Any news?")

    message = database.scalars(select(Message)).one()
    assert b"Any news?" not in message.body_cipher
    assert message.created_at == datetime(2030, 1, 1, 8, 30, tzinfo=UTC)
    assert database.scalar(select(Suggestion.last_activity_at)) == message.created_at


def test_a_follow_up_moves_its_thread_to_the_top_as_unread(
    send_follow_up, factory, box, suggestion, database
):
    newer = factory.create_suggestion(box)
    database.execute(update(Suggestion).values(read=True, awaiting_reply=False))

    send_follow_up()

    updated = database.get(Suggestion, suggestion.id)
    assert updated.activity_sequence > newer.activity_sequence
    assert (updated.read, updated.awaiting_reply, updated.has_follow_up) == (False, True, True)


@pytest.mark.parametrize(
    ("moderation", "body", "expected"),
    [
        (Moderation.VISIBLE, "Any news?", Moderation.VISIBLE),
        (Moderation.VISIBLE, "You idiot", Moderation.FLAGGED),
        (Moderation.FLAGGED, "Any news?", Moderation.FLAGGED),
        (Moderation.HIDDEN, "Any news?", Moderation.HIDDEN),
        (Moderation.HIDDEN, "You idiot", Moderation.HIDDEN),
    ],
)
def test_a_blocked_word_flags_only_a_visible_thread(
    send_follow_up, database, moderation, body, expected
):
    database.execute(update(Suggestion).values(moderation=moderation))

    send_follow_up(body).raise_for_status()

    assert database.scalar(select(Suggestion.moderation)) is expected


def test_a_thread_stays_open_after_its_box_closes(send_follow_up, database):
    database.execute(update(Box).values(status=BoxStatus.INACTIVE))

    assert send_follow_up().status_code == 201


def test_concurrent_replays_add_one_message(send_follow_up, get_thread):
    message_id = uuid4()

    responses = run_concurrently(lambda _: send_follow_up(message_id=message_id), 6)

    assert [response.json() for response in responses] == get_thread()["messages"] * 6


def test_a_replay_does_not_make_the_thread_unread_again(send_follow_up, database):
    message_id = send_follow_up().json()["id"]
    database.execute(update(Suggestion).values(read=True))

    send_follow_up(message_id=message_id).raise_for_status()

    assert database.scalar(select(Suggestion.read)) is True


def test_a_message_id_with_other_text_is_a_conflict(send_follow_up):
    message_id = send_follow_up("First").json()["id"]

    assert get_error(send_follow_up("Edited", message_id)) == (409, "conflict")


def test_a_message_id_of_another_thread_is_a_conflict(send_follow_up, factory, box):
    message = factory.create_message(box, factory.create_suggestion(box), "Hi", author="submitter")

    assert get_error(send_follow_up("Hi", message.id)) == (409, "conflict")


def test_a_message_id_that_embeds_a_timestamp_is_refused(send_follow_up):
    assert send_follow_up(message_id=uuid1(node=0)).json()["fields"].keys() == {"id"}


def test_the_message_limit_applies_to_each_author(
    send_follow_up, factory, box, suggestion, monkeypatch
):
    monkeypatch.setattr(messages, "MAX_MESSAGES_PER_AUTHOR", 1)
    factory.create_message(box, suggestion)

    errors = [get_error(send_follow_up()) for _ in range(2)]

    assert errors == [(201, None), (409, "message_limit_reached")]


def test_a_withdrawal_deletes_only_its_thread(
    client, thread_headers, send_follow_up, factory, box, database
):
    other = factory.create_suggestion(box)
    send_follow_up().raise_for_status()

    client.delete("/public/thread", headers=thread_headers)

    assert database.scalars(select(Suggestion.id)).all() == [other.id]
    assert database.scalar(select(Message)) is None


def test_a_repeated_withdrawal_succeeds(client, thread_headers):
    responses = [client.delete("/public/thread", headers=thread_headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_a_withdrawal_notifies_both_sides(call_service, box, suggestion, reply_token):
    events = create_autospec(EventPublisher, instance=True)

    call_service(
        lambda context: withdraw_suggestion(
            replace(context, events=events), reply_token, "192.0.2.1"
        )
    )

    events.publish_suggestion_update.assert_awaited_once_with(box.id, [suggestion.id], deleted=True)
    events.publish_thread_update.assert_awaited_once_with([suggestion.id], deleted=True)
