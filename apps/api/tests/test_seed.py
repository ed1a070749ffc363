from collections import Counter

import pytest
from sqlalchemy import delete, func, select

from dev.seed import seed_database
from dev.seed.samples import load_sample_boxes, load_sample_owners
from unsaid.accounts.models import Owner
from unsaid.boxes.models import Box, ShareChannel
from unsaid.core.clock import format_month, get_current_time
from unsaid.plans.models import UsageMonth
from unsaid.submissions.models import Message, Suggestion

FREE_EMAIL = "council@riverside.example"
PRO_EMAIL = "people@northwind.example"


def list_suggestion_ids(database):
    return database.scalars(select(Suggestion.id).order_by(Suggestion.id)).all()


def test_second_run_changes_nothing(call_service, database):
    call_service(seed_database)
    expected_ids = list_suggestion_ids(database)

    call_service(seed_database)

    assert list_suggestion_ids(database) == expected_ids


def test_deleted_sample_owner_is_restored(call_service, database):
    call_service(seed_database)
    expected_count = len(list_suggestion_ids(database))
    database.execute(delete(Owner).where(Owner.email == FREE_EMAIL))

    call_service(seed_database)

    assert len(list_suggestion_ids(database)) == expected_count


def test_counters_equal_row_counts(call_service, database):
    call_service(seed_database)

    suggestions = database.scalars(select(Suggestion)).all()
    box_counts = {box.id: box.submission_count for box in database.scalars(select(Box))}
    usage_counts = {
        (usage.owner_id, usage.month): usage.submission_count
        for usage in database.scalars(select(UsageMonth))
    }
    assert Counter(box_counts) == Counter(row.box_id for row in suggestions)
    assert usage_counts == Counter(
        (row.owner_id, format_month(row.created_at)) for row in suggestions
    )
    assert database.scalar(func.sum(ShareChannel.submit_count)) == len(suggestions)


def test_inbox_order_follows_last_activity(call_service, database):
    call_service(seed_database)

    owner_id = database.scalar(select(Owner.id).where(Owner.email == PRO_EMAIL))
    query = select(Suggestion.last_activity_at).where(Suggestion.owner_id == owner_id)
    timestamps = database.scalars(query.order_by(Suggestion.activity_sequence)).all()
    assert len(timestamps) == 148
    assert timestamps == sorted(timestamps)


def test_no_message_is_dated_in_the_future(call_service, database):
    call_service(seed_database)

    assert database.scalar(func.max(Message.created_at)) <= get_current_time()


@pytest.mark.parametrize("now", ["2027-07-01T00:05:00Z", "2027-03-31T23:55:00Z"])
def test_free_owner_is_near_the_limit_on_any_date(
    call_service, client, database, factory, time_machine, now
):
    time_machine.move_to(now)

    call_service(seed_database)

    owner = database.scalar(select(Owner).where(Owner.email == FREE_EMAIL))
    usage = client.get("/account", headers=factory.sign_in(owner)).json()["usage"]
    assert (usage["submissionCount"], usage["level"]) == (47, "warning")


@pytest.mark.parametrize("sample", load_sample_owners(), ids=lambda sample: sample.label)
def test_owner_has_no_duplicate_suggestion(sample):
    bodies = [row.body for box in load_sample_boxes(sample) for row in box.suggestions]

    assert len(set(bodies)) == len(bodies)
