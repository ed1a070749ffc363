from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.servers import run_concurrently
from tests.support.submitter import BODY, Submitter, get_error
from unsaid.boxes.models import Box
from unsaid.plans.models import Plan, UsageMonth
from unsaid.submissions.models import Suggestion

ACCEPTED = (201, None)
CLOSED = (403, "box_closed")


def get_counts(database):
    return {
        "rows": database.scalar(select(func.count(Suggestion.id))),
        "boxes": database.scalar(select(func.sum(Box.submission_count))),
        "usage": database.scalar(select(func.sum(UsageMonth.submission_count))),
    }


def submit_concurrently(client, boxes):
    """Send one suggestion to each item of `boxes`, and count the results."""
    submitters = [Submitter(client, box.slug) for box in boxes]
    responses = run_concurrently(lambda index: submitters[index].submit_suggestion(), len(boxes))
    return Counter(get_error(response) for response in responses)


def test_the_last_slot_of_a_box_admits_one_of_twenty(client, factory, owner, database):
    box = factory.create_box(owner, max_submissions=10, submission_count=9)

    assert submit_concurrently(client, [box] * 20) == {ACCEPTED: 1, CLOSED: 19}
    assert get_counts(database) == {"rows": 1, "boxes": 10, "usage": 1}


def test_the_last_slot_of_a_quota_admits_one_of_twenty_across_boxes(client, factory, database):
    owner = factory.create_owner(plan=Plan.PRO)
    boxes = [factory.create_box(owner) for _ in range(4)]
    factory.create_usage(owner, 999)

    assert submit_concurrently(client, boxes * 5) == {ACCEPTED: 1, CLOSED: 19}
    assert get_counts(database) == {"rows": 1, "boxes": 1, "usage": 1000}


def test_thirty_clients_on_one_ip_address_are_all_accepted_and_counted(client, box, database):
    assert submit_concurrently(client, [box] * 30) == {ACCEPTED: 30}
    assert get_counts(database) == {"rows": 30, "boxes": 30, "usage": 30}


def test_the_quota_resets_on_the_first_in_utc(submitter, factory, owner, time_machine):
    factory.create_usage(owner, 50, month="2030-01")

    time_machine.move_to(datetime(2030, 1, 31, 23, 59, tzinfo=UTC))
    before = submitter.submit_suggestion()
    time_machine.move_to(datetime(2030, 2, 1, tzinfo=UTC))
    after = submitter.submit_suggestion()

    assert (get_error(before), get_error(after)) == (CLOSED, ACCEPTED)


def test_a_flagged_suggestion_counts(submitter, database):
    submitter.submit_suggestion(body="My manager is an idiot.")

    assert get_counts(database) == {"rows": 1, "boxes": 1, "usage": 1}


def test_a_follow_up_does_not_count(client, submitter, reply_token, thread_headers, database):
    submitter.submit_suggestion(replyToken=reply_token)

    message = {"id": str(uuid4()), "body": "Any news?"}
    client.post("/public/thread/messages", json=message, headers=thread_headers).raise_for_status()

    assert get_counts(database) == {"rows": 1, "boxes": 1, "usage": 1}


def test_a_withdrawal_refunds_nothing(client, submitter, reply_token, thread_headers, database):
    submitter.submit_suggestion(replyToken=reply_token)

    client.delete("/public/thread", headers=thread_headers)

    assert get_counts(database) == {"rows": 0, "boxes": 1, "usage": 1}


def test_a_resend_counts_once_and_its_reply_token_works(
    client, submitter, reply_token, thread_headers, database
):
    original = submitter.submit_suggestion(replyToken=reply_token)

    replay = submitter.submit_suggestion(replyToken=reply_token)

    assert (replay.status_code, replay.json()) == (201, original.json())
    assert get_counts(database) == {"rows": 1, "boxes": 1, "usage": 1}
    assert client.get("/public/thread", headers=thread_headers).json()["body"] == BODY


@pytest.mark.parametrize("max_submissions", [None, 1])
def test_concurrent_resends_count_once_and_get_the_same_receipt(
    client, factory, owner, reply_token, database, max_submissions
):
    box = factory.create_box(owner, max_submissions=max_submissions)

    responses = run_concurrently(
        lambda _: Submitter(client, box.slug).submit_suggestion(replyToken=reply_token), 20
    )

    assert len({response.json()["suggestionId"] for response in responses}) == 1
    assert get_counts(database) == {"rows": 1, "boxes": 1, "usage": 1}


@pytest.mark.parametrize("changes", [{"body": "An edited version."}, {"displayName": None}])
def test_a_reply_token_with_other_text_is_a_conflict(submitter, reply_token, database, changes):
    fields = {"replyToken": reply_token, "displayName": "Maya"}
    submitter.submit_suggestion(**fields)

    response = submitter.submit_suggestion(**fields | changes)

    assert get_error(response) == (409, "reply_token_conflict")
    assert get_counts(database) == {"rows": 1, "boxes": 1, "usage": 1}


def test_a_reply_token_of_another_box_is_a_conflict(submitter, factory, owner, reply_token):
    factory.create_suggestion(factory.create_box(owner), BODY, reply_token=reply_token)

    response = submitter.submit_suggestion(replyToken=reply_token)

    assert get_error(response) == (409, "reply_token_conflict")


@pytest.mark.parametrize("path", ["/boxes/{box_id}", "/account"])
def test_a_deletion_during_submissions_leaves_no_rows(client, headers, box, database, path):
    def send_request(index):
        if index == 0:
            return client.delete(path.format(box_id=box.id), headers=headers)
        return Submitter(client, box.slug).submit_suggestion()

    deletion, *submissions = run_concurrently(send_request, 20)

    assert deletion.status_code == 204
    assert {response.status_code for response in submissions} <= {201, 404}
    assert get_counts(database)["rows"] == 0
