"""The SQL conditions that the inbox, analytics and exports share, so that they always agree."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_

from unsaid.accounts.models import Owner
from unsaid.boxes.ownership import get_owned_box
from unsaid.core.clock import get_day_start
from unsaid.core.context import Context
from unsaid.inbox.schemas import SuggestionFilters, SuggestionScope
from unsaid.submissions.models import Suggestion

Condition = ColumnElement[bool]


async def authorize_scope(context: Context, owner: Owner, scope: SuggestionScope) -> None:
    """Raise not_found if `scope` names a box that `owner` does not have."""
    if scope.box_id:
        await get_owned_box(context.session, owner, scope.box_id)


def build_scope_condition(owner: Owner, scope: SuggestionScope) -> Condition:
    condition = Suggestion.owner_id == owner.id
    if scope.box_id:
        condition &= Suggestion.box_id == scope.box_id
    if scope.start_date:
        condition &= Suggestion.created_at >= get_day_start(scope.start_date, owner.time_zone)
    if scope.end_date:
        next_day = scope.end_date + timedelta(days=1)
        condition &= Suggestion.created_at < get_day_start(next_day, owner.time_zone)
    return condition


def build_filter_condition(owner: Owner, filters: SuggestionFilters) -> Condition:
    column_values = (
        (Suggestion.category, filters.category),
        (Suggestion.read, filters.read),
        (Suggestion.starred, filters.starred),
        (Suggestion.moderation, filters.moderation),
        (Suggestion.resolution_status, filters.resolution_status),
        (Suggestion.replied, filters.replied),
        (Suggestion.awaiting_reply, filters.awaiting_reply),
    )
    return and_(
        build_scope_condition(owner, filters),
        *(column == value for column, value in column_values if value is not None),
    )
