from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import insert

from tests.support.submitter import Submitter
from unsaid.submissions.models import Moderation, Suggestion
from unsaid.submissions.queries import MAX_SUGGESTION_COUNT


def test_lists_only_the_owners_boxes_newest_first(client, headers, owner, factory):
    older, newer = factory.create_box(owner), factory.create_box(owner)
    factory.create_box(factory.create_owner())

    page = client.get("/boxes", headers=headers).json()

    assert [box["slug"] for box in page["items"]] == [newer.slug, older.slug]


def test_the_unread_count_covers_visible_suggestions_of_the_box(get_box, owner, factory):
    box = factory.create_box(owner)
    factory.create_suggestion(factory.create_box(owner))
    for moderation in Moderation:
        factory.create_suggestion(box, moderation=moderation)
        factory.create_suggestion(box, moderation=moderation, read=True)

    result = get_box(box.id)

    assert (result["unreadCount"], result["flaggedCount"]) == (1, 2)


def test_counts_stop_at_the_maximum(get_box, owner, factory, database):
    box = factory.create_box(owner)
    columns = {"box_id": box.id, "owner_id": owner.id, "body_cipher": b""}
    columns |= {"created_at": box.created_at, "last_activity_at": box.created_at}
    row_ids = [uuid4() for _ in range(MAX_SUGGESTION_COUNT + 1)]
    rows = [columns | {"id": row_id, "reply_token_hash": row_id.bytes} for row_id in row_ids]
    database.execute(insert(Suggestion), rows)

    assert get_box(box.id)["unreadCount"] == MAX_SUGGESTION_COUNT


def test_the_month_count_restarts_each_utc_month(client, owner, factory, time_machine):
    time_machine.move_to(datetime(2030, 1, 31, 23, 59, tzinfo=UTC))
    headers = factory.sign_in(owner)
    idle_box, busy_box = factory.create_box(owner), factory.create_box(owner)
    Submitter(client, idle_box.slug).submit_suggestion()
    Submitter(client, busy_box.slug).submit_suggestion()

    time_machine.move_to(datetime(2030, 2, 1, tzinfo=UTC))
    Submitter(client, busy_box.slug).submit_suggestion()
    Submitter(client, busy_box.slug).submit_suggestion()

    boxes = client.get("/boxes", headers=headers).json()["items"]
    counts = {box["slug"]: (box["submissionCount"], box["monthSubmissionCount"]) for box in boxes}
    assert counts == {idle_box.slug: (1, 0), busy_box.slug: (3, 2)}
