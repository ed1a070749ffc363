"""CSV text that a spreadsheet opens intact and never evaluates."""

import csv
import io
from collections.abc import Iterable, Sequence

import regex

# Without it, Excel reads UTF-8 as the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

# Importers may skip leading blanks and control characters, and CJK locales accept full-width signs.
_FORMULA_PREFIX = regex.compile(r"[\s\p{Cc}\p{Cf}]*[=+\-@\uff1d\uff0b\uff0d\uff20]")


def escape_formula(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would evaluate it."""
    return f"'{text}" if _FORMULA_PREFIX.match(text) else text


def format_rows(rows: Iterable[Sequence[str]]) -> str:
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(escape_formula, row) for row in rows)
    return output.getvalue()
