import codecs
import csv
import io
from datetime import UTC, datetime

import pytest

from unsaid.exports import csv_export
from unsaid.inbox.schemas import SuggestionScope
from unsaid.submissions.models import Moderation

PATH = "/exports/suggestions.csv"


@pytest.fixture
def export_rows(client, headers):
    def request_rows(**params):
        content = client.get(PATH, params=params, headers=headers).content.decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(content, newline="")))

    return request_rows


def test_empty_export_is_a_utf8_file_with_a_header(client, headers):
    response = client.get(PATH, headers=headers)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content == codecs.BOM_UTF8 + b'"date","category","text","starred","replied"\r\n'


def test_row_has_the_five_columns_and_no_name_or_hour(factory, box, export_rows):
    body = 'Café, "会议"\nsecond line'
    created_at = datetime(2026, 3, 10, 9, tzinfo=UTC)
    factory.create_suggestion(
        box, body, display_name="Sam", category="Tools", starred=True, created_at=created_at
    )

    [row] = export_rows()

    assert list(row.values()) == ["2026-03-10", "Tools", body, "true", "false"]


def test_formulas_in_text_and_category_are_escaped(factory, box, export_rows):
    factory.create_suggestion(box, "=SUM(A1:A9)", category="@home")

    [row] = export_rows()

    assert (row["text"], row["category"]) == ("'=SUM(A1:A9)", "'@home")


def test_date_range_is_inclusive_and_rows_are_oldest_first(factory, box, export_rows):
    for day in (12, 11, 10, 9):
        factory.create_suggestion(box, created_at=datetime(2026, 3, day, tzinfo=UTC))

    rows = export_rows(startDate="2026-03-10", endDate="2026-03-11")

    assert [row["date"] for row in rows] == ["2026-03-10", "2026-03-11"]


def test_hidden_and_flagged_suggestions_are_included(factory, box, export_rows):
    for moderation in Moderation:
        factory.create_suggestion(box, moderation, moderation=moderation)

    assert {row["text"] for row in export_rows()} == {"visible", "flagged", "hidden"}


def test_rows_of_one_hour_appear_once_across_batches(factory, box, export_rows, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    for body in "abcde":
        factory.create_suggestion(box, body)

    assert sorted(row["text"] for row in export_rows()) == list("abcde")


def test_undecryptable_row_has_a_placeholder(factory, box, export_rows):
    factory.create_suggestion(box, body_cipher=b"corrupt")

    assert [row["text"] for row in export_rows()] == [csv_export.UNREADABLE_BODY]


def test_paused_download_holds_no_transaction(factory, owner, box, call_service):
    factory.create_suggestion(box)

    async def list_transaction_states(context):
        chunks = await csv_export.export_csv(context, owner, SuggestionScope())
        return [context.session.in_transaction() async for _ in chunks]

    assert call_service(list_transaction_states) == [False, False]
