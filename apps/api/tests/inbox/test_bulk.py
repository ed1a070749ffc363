from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.servers import run_concurrently
from unsaid.inbox.schemas import MAX_BULK_IDS
from unsaid.submissions.models import Message, Moderation, Suggestion


def format_ids(suggestions):
    return [str(suggestion.id) for suggestion in suggestions]


@pytest.fixture
def update_suggestions(client, headers):
    return lambda *suggestions, **changes: client.patch(
        "/suggestions", json={"ids": format_ids(suggestions), **changes}, headers=headers
    )


@pytest.fixture
def delete_suggestions(client, headers):
    return lambda *suggestions: client.post(
        "/suggestions/delete", json={"ids": format_ids(suggestions)}, headers=headers
    )


def test_marking_three_read_lowers_both_unread_counts_by_three(
    client, headers, factory, box, update_suggestions, get_count
):
    suggestions = [factory.create_suggestion(box) for _ in range(5)]

    update_suggestions(*suggestions[:3], read=True)

    assert get_count(read=False) == 2
    assert client.get(f"/boxes/{box.id}", headers=headers).json()["unreadCount"] == 2


@pytest.mark.parametrize(
    "changes", [{}, {"read": False}, {"starred": False}, {"resolutionStatus": "planned"}]
)
def test_update_changes_only_the_given_fields(factory, box, update_suggestions, get_page, changes):
    suggestion = factory.create_suggestion(box, read=True, starred=True)
    [original] = get_page()["items"]

    response = update_suggestions(suggestion, moderation=None, **changes)

    assert response.status_code == 204
    assert get_page()["items"] == [original | changes]


def test_hiding_moves_a_suggestion_to_the_hidden_filter(
    factory, box, update_suggestions, get_count
):
    update_suggestions(factory.create_suggestion(box), moderation="hidden")

    assert (get_count(), get_count(moderation="hidden")) == (0, 1)


def test_flagged_suggestion_can_be_restored(factory, box, update_suggestions, get_count):
    suggestion = factory.create_suggestion(box, moderation=Moderation.FLAGGED)

    update_suggestions(suggestion, moderation="visible")

    assert (get_count(), get_count(moderation="flagged")) == (1, 0)


def test_update_skips_foreign_ids(factory, database, box, foreign_box, update_suggestions):
    owned = factory.create_suggestion(box)

    update_suggestions(owned, factory.create_suggestion(foreign_box), starred=True)

    assert database.scalars(select(Suggestion.id).where(Suggestion.starred)).all() == [owned.id]


def test_delete_skips_foreign_ids(factory, database, box, foreign_box, delete_suggestions):
    foreign = factory.create_suggestion(foreign_box)

    delete_suggestions(factory.create_suggestion(box), foreign)

    assert database.scalars(select(Suggestion.id)).all() == [foreign.id]


def test_delete_removes_the_messages(factory, database, box, delete_suggestions):
    suggestion = factory.create_suggestion(box)
    factory.create_message(box, suggestion)

    delete_suggestions(suggestion)

    assert database.scalars(select(Message)).all() == []


def test_writes_to_a_deleted_suggestion_succeed(
    factory, box, delete_suggestions, update_suggestions
):
    suggestion = factory.create_suggestion(box)
    delete_suggestions(suggestion)

    assert delete_suggestions(suggestion).status_code == 204
    assert update_suggestions(suggestion, read=True).status_code == 204


def test_delete_refunds_no_submission(client, headers, factory, owner, delete_suggestions):
    box = factory.create_box(owner, submission_count=1)
    factory.create_usage(owner, 1)

    delete_suggestions(factory.create_suggestion(box))

    assert client.get(f"/boxes/{box.id}", headers=headers).json()["submissionCount"] == 1
    assert client.get("/account", headers=headers).json()["usage"]["submissionCount"] == 1


@pytest.mark.parametrize(
    ("id_count", "status_code"), [(MAX_BULK_IDS, 204), (MAX_BULK_IDS + 1, 422)]
)
def test_id_count_is_limited(client, headers, id_count, status_code):
    body = {"ids": [str(uuid4()) for _ in range(id_count)], "read": True}

    assert client.patch("/suggestions", json=body, headers=headers).status_code == status_code


def test_concurrent_overlapping_updates_all_succeed(factory, box, update_suggestions):
    suggestions = [factory.create_suggestion(box) for _ in range(8)]

    responses = run_concurrently(
        lambda index: update_suggestions(*suggestions[index:], *suggestions[:index], read=True), 8
    )

    assert {response.status_code for response in responses} == {204}
