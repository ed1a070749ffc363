"""Requests that wait for a row which another transaction has locked."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select, text, update

from tests.support.database import count_blocked_connections, hold_locks
from tests.support.servers import wait_until
from tests.support.submitter import Submitter, get_error
from unsaid.auth.models import OwnerSession
from unsaid.auth.service import create_sign_in_url
from unsaid.boxes.models import Box
from unsaid.submissions.models import Suggestion


@pytest.fixture
def short_lock_timeout(monkeypatch):
    monkeypatch.setattr("unsaid.core.database.LOCK_TIMEOUT_SECONDS", 0.05)


@pytest.fixture
def send_behind_lock(engine, database):
    """Return a function that blocks each request in turn behind `statement`, then releases all."""

    def send_requests(statement, *requests):
        futures = []
        with ThreadPoolExecutor() as executor, hold_locks(engine, statement):
            for send_request in requests:
                futures.append(executor.submit(send_request))
                wait_until(lambda: count_blocked_connections(database) == len(futures))
        return [future.result().status_code for future in futures]

    return send_requests


@pytest.mark.usefixtures("short_lock_timeout")
def test_submission_times_out_behind_a_stalled_transaction(client, engine, box):
    with hold_locks(engine, select(Box.id).with_for_update()):
        response = Submitter(client, box.slug).submit_suggestion()

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/boxes/{box.id}", "/account"])
def test_deletion_does_not_deadlock_with_submissions(client, headers, box, send_behind_lock, path):
    status_codes = send_behind_lock(
        select(Box.id).with_for_update(key_share=True),
        Submitter(client, box.slug).submit_suggestion,
        Submitter(client, box.slug).submit_suggestion,
        lambda: client.delete(path.format(box=box), headers=headers),
    )

    assert status_codes == [201, 201, 204]


def test_box_deletion_does_not_deadlock_with_a_bulk_update(
    client, headers, factory, database, box, send_behind_lock
):
    # The cascade visits rows in storage order, which here is the reverse of id order.
    ids = [str(UUID(int=index)) for index in (3, 2, 1)]
    for new_id in ids:
        suggestion = factory.create_suggestion(box)
        database.execute(update(Suggestion).filter_by(id=suggestion.id).values(id=new_id))

    status_codes = send_behind_lock(
        select(Suggestion.id).filter_by(id=ids[1]).with_for_update(),
        lambda: client.patch("/suggestions", json={"ids": ids, "read": True}, headers=headers),
        lambda: client.delete(f"/boxes/{box.id}", headers=headers),
    )

    assert status_codes == [204, 204]


def test_account_deletion_does_not_deadlock_with_a_sign_in(
    client, headers, owner, call_service, send_behind_lock
):
    token = call_service(create_sign_in_url, owner.email).partition("#token=")[2]

    status_codes = send_behind_lock(
        select(OwnerSession.id).with_for_update(),
        lambda: client.delete("/account", headers=headers),
        lambda: client.post("/auth/verify", json={"token": token, "timeZone": "Asia/Tokyo"}),
    )

    assert status_codes == [204, 400]


def test_concurrent_use_of_one_id_by_two_owners_is_a_conflict(client, factory, send_behind_lock):
    new_box = {"id": str(uuid4()), "question": "What should we change?"}
    first_headers, second_headers = (factory.sign_in(factory.create_owner()) for _ in range(2))

    status_codes = send_behind_lock(
        text("LOCK TABLE share_channels"),
        lambda: client.post("/boxes", json=new_box, headers=first_headers),
        lambda: client.post("/boxes", json=new_box, headers=second_headers),
    )

    assert status_codes == [201, 409]
