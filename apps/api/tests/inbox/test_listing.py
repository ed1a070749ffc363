from datetime import UTC, datetime

import pytest

from unsaid.submissions.models import Moderation, ResolutionStatus

MARCH_10 = datetime(2026, 3, 10, 9, tzinfo=UTC)


def test_empty_inbox_has_no_cursor(get_page):
    assert get_page() == {"items": [], "nextCursor": None}


def test_row_is_decrypted_and_omits_the_verified_domain(factory, box, get_page):
    suggestion = factory.create_suggestion(
        box,
        "Fewer meetings",
        display_name="Sam",
        category="Meetings",
        verified=True,
        verified_domain="example.edu",
        created_at=MARCH_10,
    )

    assert get_page()["items"] == [
        {
            "id": str(suggestion.id),
            "boxId": str(box.id),
            "body": "Fewer meetings",
            "category": "Meetings",
            "displayName": "Sam",
            "verified": True,
            "read": False,
            "starred": False,
            "moderation": "visible",
            "resolutionStatus": "open",
            "replied": False,
            "awaitingReply": True,
            "hasFollowUp": False,
            "createdAt": "2026-03-10T09:00:00Z",
            "lastActivityAt": "2026-03-10T09:00:00Z",
            "activitySequence": suggestion.activity_sequence,
            "searchExcerpt": None,
        }
    ]


def test_all_boxes_are_listed_newest_first(factory, owner, box, list_bodies):
    factory.create_suggestion(box, "first")
    factory.create_suggestion(factory.create_box(owner), "second")
    factory.create_suggestion(box, "third")

    assert list_bodies() == ["third", "second", "first"]


def test_default_filter_omits_flagged_and_hidden(factory, box, list_bodies):
    for moderation in Moderation:
        factory.create_suggestion(box, moderation, moderation=moderation)

    assert list_bodies() == ["visible"]


@pytest.mark.parametrize(
    ("columns", "params", "expected_body"),
    [
        ({"category": "Tools"}, {"category": "Tools"}, "changed"),
        ({"read": True}, {"read": True}, "changed"),
        ({"read": True}, {"read": False}, "default"),
        ({"starred": True}, {"starred": True}, "changed"),
        ({"moderation": Moderation.FLAGGED}, {"moderation": "flagged"}, "changed"),
        ({"moderation": Moderation.HIDDEN}, {"moderation": "hidden"}, "changed"),
        ({"resolution_status": ResolutionStatus.DONE}, {"resolutionStatus": "done"}, "changed"),
        ({"replied": True}, {"replied": True}, "changed"),
        ({"awaiting_reply": False}, {"awaitingReply": True}, "default"),
        ({"created_at": MARCH_10}, {"startDate": "2026-03-11"}, "default"),
        ({"created_at": MARCH_10}, {"startDate": "2026-03-10", "endDate": "2026-03-10"}, "changed"),
    ],
)
def test_filter_applies_to_list_and_count(
    factory, box, list_bodies, get_count, columns, params, expected_body
):
    factory.create_suggestion(box, "default", created_at=datetime(2026, 4, 1, tzinfo=UTC))
    factory.create_suggestion(box, "changed", **columns)

    assert list_bodies(**params) == [expected_body]
    assert get_count(**params) == 1


def test_filters_combine(factory, owner, box, list_bodies):
    factory.create_suggestion(box, "match", category="Tools", starred=True)
    factory.create_suggestion(box, category="Tools")
    factory.create_suggestion(box, starred=True)
    factory.create_suggestion(factory.create_box(owner), category="Tools", starred=True)

    assert list_bodies(boxId=box.id, category="Tools", starred=True) == ["match"]


def test_paging_ends_without_an_empty_page(factory, box, list_page_bodies):
    for body in "abcd":
        factory.create_suggestion(box, body)

    assert list_page_bodies(limit=2) == [["d", "c"], ["b", "a"]]


def test_new_and_deleted_rows_do_not_shift_the_next_page(
    client, headers, factory, box, get_page, list_bodies
):
    for body in "abcd":
        factory.create_suggestion(box, body)
    first_page = get_page(limit=2)

    for body in "ef":
        factory.create_suggestion(box, body)
    cursor_row_id = first_page["items"][-1]["id"]
    client.post("/suggestions/delete", json={"ids": [cursor_row_id]}, headers=headers)

    assert list_bodies(limit=2, cursor=first_page["nextCursor"]) == ["b", "a"]


def test_undecryptable_row_has_a_null_body_and_the_rest_loads(factory, box, list_bodies):
    factory.create_suggestion(box, "readable")
    factory.create_suggestion(box, body_cipher=b"corrupt")

    assert list_bodies() == [None, "readable"]


def test_count_stops_at_the_maximum(factory, box, get_count, monkeypatch):
    monkeypatch.setattr("unsaid.submissions.queries.MAX_SUGGESTION_COUNT", 2)
    for _ in range(3):
        factory.create_suggestion(box)

    assert get_count() == 2


def test_count_ignores_the_search_text(factory, box, get_count):
    factory.create_suggestion(box, "Fewer meetings")

    assert get_count(search="parking") == 1


def test_foreign_suggestions_are_not_listed_counted_or_searched(
    factory, foreign_box, list_bodies, get_count
):
    factory.create_suggestion(foreign_box, "secret")

    assert (list_bodies(), list_bodies(search="secret"), get_count()) == ([], [], 0)


@pytest.mark.parametrize("path", ["/suggestions", "/suggestions/count"])
def test_foreign_box_is_not_found(client, headers, foreign_box, path):
    response = client.get(path, params={"boxId": foreign_box.id}, headers=headers)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ("cursor=abc", "cursor"),
        ("cursor=" + "9" * 19, "cursor"),
        ("limit=0", "limit"),
        ("limit=201", "limit"),
        ("search=" + "a" * 101, "search"),
        ("category=%00", "category"),
        ("startDate=0001-01-01", "startDate"),
        ("endDate=9999-12-31", "endDate"),
        ("startDate=2026-03-11&endDate=2026-03-10", "endDate"),
    ],
)
def test_invalid_parameter_is_named_in_the_error(client, headers, query, field):
    response = client.get(f"/suggestions?{query}", headers=headers)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


def test_date_range_pages_in_activity_order(factory, box, list_page_bodies):
    for body, sequence in [("Second", 20), ("First", 2**40), ("Third", 10)]:
        factory.create_suggestion(box, body, created_at=MARCH_10, activity_sequence=sequence)

    pages = list_page_bodies(endDate="2026-03-10", limit=2)

    assert pages == [["First", "Second"], ["Third"]]
