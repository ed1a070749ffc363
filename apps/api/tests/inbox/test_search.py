import pytest

from unsaid.inbox import search
from unsaid.submissions.models import Moderation


@pytest.fixture
def small_batches(monkeypatch):
    monkeypatch.setattr(search, "BATCH_SIZE", 2)
    monkeypatch.setattr(search, "MAX_BATCHES_PER_REQUEST", 2)


def test_match_has_a_highlighted_excerpt(factory, box, get_page):
    factory.create_suggestion(box, "The Café is loud")
    factory.create_suggestion(box, "Fewer meetings")

    [item] = get_page(search="cafe")["items"]

    assert item["searchExcerpt"] == [
        {"text": "The ", "highlighted": False},
        {"text": "Café", "highlighted": True},
        {"text": " is loud", "highlighted": False},
    ]


def test_search_covers_boxes_with_different_keys(factory, owner, box, list_bodies):
    factory.create_suggestion(box, "parking one")
    factory.create_suggestion(factory.create_box(owner), "parking two")

    assert list_bodies(search="parking") == ["parking two", "parking one"]


def test_search_combines_with_filters(factory, box, list_bodies):
    factory.create_suggestion(box, "parking match", starred=True)
    factory.create_suggestion(box, "parking unstarred")
    factory.create_suggestion(box, "parking hidden", starred=True, moderation=Moderation.HIDDEN)

    assert list_bodies(search="parking", starred=True) == ["parking match"]


def test_blank_search_lists_everything_without_excerpts(factory, box, get_page):
    factory.create_suggestion(box)

    [item] = get_page(search="  ")["items"]

    assert item["searchExcerpt"] is None


def test_undecryptable_row_is_skipped(factory, box, list_bodies):
    factory.create_suggestion(box, "parking")
    factory.create_suggestion(box, body_cipher=b"corrupt")

    assert list_bodies(search="parking") == ["parking"]


@pytest.mark.usefixtures("small_batches")
def test_request_stops_at_its_batch_limit_and_the_cursor_resumes(factory, box, list_page_bodies):
    for body in ["parking", "a", "b", "c", "d"]:
        factory.create_suggestion(box, body)

    assert list_page_bodies(search="parking") == [[], ["parking"]]


@pytest.mark.usefixtures("small_batches")
def test_page_that_fills_inside_a_batch_resumes_at_the_next_row(factory, box, list_page_bodies):
    for index in range(5):
        factory.create_suggestion(box, f"x{index}")

    assert list_page_bodies(search="x", limit=3) == [["x4", "x3", "x2"], ["x1", "x0"]]
