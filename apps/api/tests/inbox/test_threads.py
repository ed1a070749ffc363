from uuid import uuid4

import pytest

from tests.support.servers import run_concurrently
from unsaid.submissions.models import Moderation
from unsaid.submissions.reply_tokens import generate_reply_token

REPLY_TOKEN = generate_reply_token()
SUBMITTER_HEADERS = {"X-Reply-Token": REPLY_TOKEN}


@pytest.fixture
def box(factory, owner):
    return factory.create_box(owner, blocked_words=["idiot", "shut up", "stupid"])


@pytest.fixture
def suggestion(factory, box):
    return factory.create_suggestion(box, "original", reply_token=REPLY_TOKEN)


@pytest.fixture
def get_thread(client, headers):
    return lambda suggestion: client.get(f"/suggestions/{suggestion.id}", headers=headers).json()


@pytest.fixture
def send_reply(client, headers):
    def post_message(suggestion, body="Thank you.", message_id=None):
        content = {"id": str(message_id or uuid4()), "body": body}
        return client.post(f"/suggestions/{suggestion.id}/messages", json=content, headers=headers)

    return post_message


@pytest.fixture
def send_follow_up(client):
    return lambda body: client.post(
        "/public/thread/messages",
        json={"id": str(uuid4()), "body": body},
        headers=SUBMITTER_HEADERS,
    )


def get_reply_flags(thread):
    return {name for name in ("replied", "awaitingReply", "hasFollowUp") if thread[name]}


def test_both_sides_see_the_messages_in_order(
    client, suggestion, get_thread, send_reply, send_follow_up
):
    send_reply(suggestion, "Which ones?")
    send_follow_up("Mondays.")
    send_reply(suggestion, "Cancelled.")

    messages = get_thread(suggestion)["messages"]

    assert [(message["author"], message["body"]) for message in messages] == [
        ("owner", "Which ones?"),
        ("submitter", "Mondays."),
        ("owner", "Cancelled."),
    ]
    assert client.get("/public/thread", headers=SUBMITTER_HEADERS).json()["messages"] == messages


def test_fetching_a_thread_does_not_mark_it_read(suggestion, get_thread, get_count):
    get_thread(suggestion)

    assert get_count(read=False) == 1


def test_reply_clears_the_awaiting_flags(suggestion, get_thread, send_reply, send_follow_up):
    send_follow_up("Any news?")

    response = send_reply(suggestion)

    assert response.status_code == 201
    assert get_reply_flags(get_thread(suggestion)) == {"replied"}


def test_only_a_follow_up_moves_a_thread_to_the_top(
    factory, box, suggestion, send_reply, send_follow_up, list_bodies
):
    newer_suggestion = factory.create_suggestion(box, "newer")

    send_follow_up("Any news?")
    send_reply(newer_suggestion)

    assert list_bodies() == ["original", "newer"]


def test_concurrent_replays_of_a_reply_store_one_message(suggestion, get_thread, send_reply):
    message_id = uuid4()

    responses = run_concurrently(lambda _: send_reply(suggestion, message_id=message_id), 4)

    assert [response.json() for response in responses] == get_thread(suggestion)["messages"] * 4


def test_replayed_reply_does_not_answer_a_later_follow_up(
    suggestion, get_thread, send_reply, send_follow_up
):
    message_id = uuid4()
    send_reply(suggestion, message_id=message_id)
    send_follow_up("One more thing.")

    send_reply(suggestion, message_id=message_id)

    assert get_reply_flags(get_thread(suggestion)) == {"replied", "awaitingReply", "hasFollowUp"}


@pytest.mark.parametrize("body", [" \n", "a" * 2001], ids=["blank", "too long"])
def test_invalid_reply_is_refused(suggestion, send_reply, body):
    assert send_reply(suggestion, body).status_code == 422


def test_flagged_thread_names_the_submitters_blocked_words(
    factory, box, get_thread, send_reply, send_follow_up
):
    suggestion = factory.create_suggestion(
        box, "He said IDIOT", reply_token=REPLY_TOKEN, moderation=Moderation.FLAGGED
    )
    send_reply(suggestion, "That was stupid of him.")
    send_follow_up("And told me to shut up.")

    assert get_thread(suggestion)["flaggedWords"] == ["idiot", "shut up"]


def test_visible_thread_names_no_blocked_words(factory, box, get_thread):
    assert get_thread(factory.create_suggestion(box, "He said idiot"))["flaggedWords"] == []


def test_foreign_thread_cannot_be_read_or_answered(factory, foreign_box, get_thread, send_reply):
    foreign = factory.create_suggestion(foreign_box)

    assert get_thread(foreign)["code"] == "not_found"
    assert send_reply(foreign).status_code == 404


def test_submitter_sees_only_the_status_of_an_owners_changes(client, headers, suggestion):
    original = client.get("/public/thread", headers=SUBMITTER_HEADERS).json()
    changes = {"read": True, "starred": True, "moderation": "hidden", "resolutionStatus": "done"}

    client.patch("/suggestions", json={"ids": [str(suggestion.id)], **changes}, headers=headers)

    updated = client.get("/public/thread", headers=SUBMITTER_HEADERS).json()
    assert updated == original | {"resolutionStatus": "done"}
