from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from tests.support.factories import build_bearer_headers
from tests.support.servers import wait_until
from unsaid.boxes.models import Box
from unsaid.plans.models import Plan
from unsaid.submissions.reply_tokens import generate_reply_token

PATHS = ["/boxes", "/suggestions", "/suggestions/{id}", "/analytics"]
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.ENTERPRISE)


@pytest.fixture
def key_headers(factory, owner):
    return build_bearer_headers(factory.create_api_key(owner))


@pytest.fixture
def get_page(client, key_headers):
    return lambda **params: client.get("/v1/suggestions", params=params, headers=key_headers).json()


def get_bodies(page):
    return [item["body"] for item in page["items"]]


def submit_suggestion(client, box, body):
    content = {"replyToken": generate_reply_token(), "body": body}
    client.post(f"/public/boxes/{box.slug}/suggestions", json=content).raise_for_status()


@pytest.mark.parametrize("path", PATHS)
def test_response_equals_the_owners(client, factory, box, headers, key_headers, path):
    suggestion = factory.create_suggestion(box, verified=True, verified_domain="example.edu")
    path = path.format(id=suggestion.id)

    response = client.get(f"/v1{path}", headers=key_headers)

    assert response.status_code == 200
    assert response.json() == client.get(path, headers=headers).json()


@pytest.mark.parametrize("path", PATHS)
def test_key_is_refused_below_enterprise(client, factory, path):
    key = factory.create_api_key(factory.create_owner(plan=Plan.PRO))

    response = client.get(f"/v1{path.format(id=uuid4())}", headers=build_bearer_headers(key))

    assert (response.status_code, response.json()["code"]) == (403, "plan_required")


@pytest.mark.parametrize("path", PATHS)
def test_session_token_is_not_an_api_key(client, headers, path):
    assert client.get(f"/v1{path.format(id=uuid4())}", headers=headers).status_code == 401


def test_key_reads_nothing_of_another_owner(client, factory, key_headers, get_page):
    foreign = factory.create_suggestion(factory.create_box(factory.create_owner()))

    assert get_page()["items"] == []
    assert get_page(boxId=foreign.box_id)["code"] == "not_found"
    assert client.get(f"/v1/suggestions/{foreign.id}", headers=key_headers).status_code == 404


def test_api_has_only_get_routes(app):
    paths = app.openapi()["paths"]

    assert {method for path in paths if path.startswith("/v1") for method in paths[path]} == {"get"}


def test_poll_pages_down_to_the_checkpoint(factory, box, get_page):
    checkpoint = factory.create_suggestion(box, "seen").activity_sequence
    for body in "abc":
        factory.create_suggestion(box, body)

    first_page = get_page(afterSequence=checkpoint, limit=2)
    last_page = get_page(afterSequence=checkpoint, limit=2, cursor=first_page["nextCursor"])

    assert (get_bodies(first_page), get_bodies(last_page)) == (["c", "b"], ["a"])
    assert last_page["nextCursor"] is None


def test_poll_returns_an_old_thread_after_a_follow_up(client, factory, box, get_page):
    reply_token = generate_reply_token()
    factory.create_suggestion(box, "old", reply_token=reply_token)
    checkpoint = factory.create_suggestion(box, "seen").activity_sequence

    client.post(
        "/public/thread/messages",
        json={"id": str(uuid4()), "body": "Any news?"},
        headers={"X-Reply-Token": reply_token},
    )

    assert get_bodies(get_page(afterSequence=checkpoint)) == ["old"]


def test_poll_waits_for_a_lower_sequence_that_commits_later(
    client, engine, database, factory, owner, box, get_page
):
    blocker = engine.connect().execution_options(isolation_level="READ COMMITTED")
    with ThreadPoolExecutor() as executor, blocker:
        blocker.execute(select(Box.id).with_for_update(key_share=True))
        executor.submit(submit_suggestion, client, box, "commits second")
        wait_until(lambda: database.scalar(COUNT_LOCK_WAITS) == 1)
        submit_suggestion(client, factory.create_box(owner), "commits first")

        poll = executor.submit(get_page)
        wait_until(lambda: poll.done() or database.scalar(COUNT_LOCK_WAITS) == 2)
        blocker.rollback()

    assert get_bodies(poll.result()) == ["commits first", "commits second"]
