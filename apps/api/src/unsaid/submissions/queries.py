"""The suggestion count that the box list and the inbox share."""

from sqlalchemy import ColumnElement, Select, func, select

from unsaid.submissions.models import Suggestion

MAX_SUGGESTION_COUNT = 1000


def select_capped_count(*conditions: ColumnElement[bool]) -> Select[int]:
    """Count up to `MAX_SUGGESTION_COUNT`, so that the cost does not grow with the inbox."""
    rows = (
        select(Suggestion.activity_sequence)
        .where(*conditions)
        # Without ORDER BY, the planner may expect early matches and scan the whole table.
        .order_by(Suggestion.activity_sequence.desc())
        .limit(MAX_SUGGESTION_COUNT)
        .correlate_except(Suggestion)
        .subquery()
    )
    return select(func.count()).select_from(rows)
