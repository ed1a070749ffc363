from uuid import uuid4

import pytest

from unsaid.submissions.reply_tokens import generate_reply_token


def build_update_event(*suggestions, deleted=False):
    suggestion_ids = sorted(str(suggestion.id) for suggestion in suggestions)
    return ("suggestion:update", {"suggestionIds": suggestion_ids, "deleted": deleted})


@pytest.fixture
def update_suggestions(live_client, headers):
    def send_update(*suggestions, **changes):
        body = {"ids": [str(suggestion.id) for suggestion in suggestions], **changes}
        live_client.patch("/suggestions", json=body, headers=headers).raise_for_status()

    return send_update


def test_new_suggestion_notifies_the_owner_once(live_client, box, owner_socket, submitter_socket):
    path = f"/public/boxes/{box.slug}/suggestions"
    content = {"replyToken": generate_reply_token(), "body": "Fewer meetings, please."}

    receipt = live_client.post(path, json=content).json()
    live_client.post(path, json=content)

    assert owner_socket.list_events() == [("suggestion:new", receipt)]
    assert submitter_socket.list_events() == []


def test_reply_notifies_both_sides_once(
    live_client, headers, suggestion, owner_socket, submitter_socket
):
    content = {"id": str(uuid4()), "body": "Thank you."}

    for _ in range(2):
        live_client.post(f"/suggestions/{suggestion.id}/messages", json=content, headers=headers)

    expected = [("message:new", {"suggestionId": str(suggestion.id), "messageId": content["id"]})]
    assert owner_socket.list_events() == submitter_socket.list_events() == expected


def test_follow_up_notifies_the_owner(live_client, reply_token, suggestion, owner_socket):
    content = {"id": str(uuid4()), "body": "Any news?"}

    live_client.post(
        "/public/thread/messages", json=content, headers={"X-Reply-Token": reply_token}
    )

    assert owner_socket.list_events() == [
        ("message:new", {"suggestionId": str(suggestion.id), "messageId": content["id"]})
    ]


def test_submitter_is_not_notified_of_read_star_or_moderation(
    update_suggestions, suggestion, owner_socket, submitter_socket
):
    update_suggestions(suggestion, read=True, starred=True, moderation="hidden")

    assert owner_socket.list_events() == [build_update_event(suggestion)]
    assert submitter_socket.list_events() == []


def test_submitter_is_not_notified_of_an_unchanged_status(
    update_suggestions, suggestion, submitter_socket
):
    update_suggestions(suggestion, resolutionStatus="open")

    assert submitter_socket.list_events() == []


def test_bulk_status_change_sends_a_submitter_only_their_own_id(
    update_suggestions, factory, box, suggestion, owner_socket, submitter_socket
):
    other_suggestion = factory.create_suggestion(box)

    update_suggestions(suggestion, other_suggestion, resolutionStatus="planned")

    assert owner_socket.list_events() == [build_update_event(suggestion, other_suggestion)]
    assert submitter_socket.list_events() == [build_update_event(suggestion)]


def test_delete_notifies_both_sides(
    live_client, headers, suggestion, owner_socket, submitter_socket
):
    live_client.post("/suggestions/delete", json={"ids": [str(suggestion.id)]}, headers=headers)

    expected = [build_update_event(suggestion, deleted=True)]
    assert owner_socket.list_events() == submitter_socket.list_events() == expected


def test_another_owners_bulk_request_sends_no_event(
    live_client, factory, suggestion, owner_socket, submitter_socket
):
    headers = factory.sign_in(factory.create_owner())

    live_client.post("/suggestions/delete", json={"ids": [str(suggestion.id)]}, headers=headers)

    assert owner_socket.list_events() == submitter_socket.list_events() == []


@pytest.mark.parametrize("path", ["/boxes/{box.id}", "/account"])
def test_deleting_a_box_or_account_notifies_open_threads(
    live_client, headers, box, submitter_socket, path
):
    live_client.delete(path.format(box=box), headers=headers)

    assert submitter_socket.list_events() == [build_update_event(deleted=True)]


def test_deleting_a_box_notifies_the_owner(live_client, headers, box, owner_socket):
    live_client.delete(f"/boxes/{box.id}", headers=headers)

    assert owner_socket.list_events() == [build_update_event(deleted=True)]


@pytest.mark.parametrize("box_count", [0, 1])
def test_deleting_another_account_sends_no_event(
    live_client, factory, owner_socket, submitter_socket, box_count
):
    other_owner = factory.create_owner()
    for _ in range(box_count):
        factory.create_box(other_owner)

    live_client.delete("/account", headers=factory.sign_in(other_owner))

    assert owner_socket.list_events() == submitter_socket.list_events() == []
