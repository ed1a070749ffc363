import csv
import io

import pytest

from unsaid.exports.csv_format import format_rows


def round_trip_cell(text):
    [[cell]] = csv.reader(io.StringIO(format_rows([[text]]), newline=""))
    return cell


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t=1", "\r\n=1", "\u200b=1", "\uff1d1"]
)
def test_formula_is_prefixed_with_an_apostrophe(text):
    assert round_trip_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["", "Café 会议 🎉", 'Say "no", then; stop', "Ideas:\n- one\n- two", "1+1=2"]
)
def test_other_text_is_unchanged(text):
    assert round_trip_cell(text) == text
