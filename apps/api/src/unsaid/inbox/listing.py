"""Filtered pages and counts of an owner's suggestions, newest activity first."""

from sqlalchemy import BigInteger, ColumnElement, select

from unsaid.accounts.models import Owner
from unsaid.core.context import Context
from unsaid.inbox import schemas
from unsaid.inbox.ciphers import load_box_ciphers
from unsaid.inbox.filters import Condition, authorize_scope, build_filter_condition
from unsaid.inbox.matching import build_excerpt, parse_terms
from unsaid.inbox.schemas import SuggestionFilters, SuggestionPage, SuggestionQuery
from unsaid.inbox.search import search_bodies
from unsaid.inbox.views import build_suggestion_view
from unsaid.submissions.models import Suggestion
from unsaid.submissions.queries import select_capped_count

_NEWEST_FIRST = Suggestion.activity_sequence.desc()
# The same order as a distance, the form that ix_suggestions_inbox_dates serves. GiST computes
# distances as floats, which are exact up to 2**53.
_NEWEST_FIRST_BY_DISTANCE = Suggestion.activity_sequence.op("<->", return_type=BigInteger)(2**53)


async def list_suggestions(
    context: Context, owner: Owner, query: SuggestionQuery, after_sequence: int | None = None
) -> SuggestionPage:
    await authorize_scope(context, owner, query)
    condition = build_filter_condition(owner, query)
    if query.cursor:
        condition &= Suggestion.activity_sequence < int(query.cursor)
    if after_sequence:
        condition &= Suggestion.activity_sequence > after_sequence
    if terms := parse_terms(query.search):
        return await _load_search_page(context, condition, terms, query.limit)
    order = _NEWEST_FIRST_BY_DISTANCE if query.end_date else _NEWEST_FIRST
    return await _load_page(context, condition, order, query.limit)


async def count_suggestions(context: Context, owner: Owner, filters: SuggestionFilters) -> int:
    await authorize_scope(context, owner, filters)
    result = await context.session.scalars(
        select_capped_count(build_filter_condition(owner, filters))
    )
    return result.one()


async def _load_page(
    context: Context, condition: Condition, order: ColumnElement[int], limit: int
) -> SuggestionPage:
    # The extra row shows whether a next page exists.
    items = await _load_suggestions(context, condition, order, limit + 1)
    next_cursor = str(items[limit - 1].activity_sequence) if len(items) > limit else None
    return SuggestionPage(items=items[:limit], next_cursor=next_cursor)


async def _load_search_page(
    context: Context, condition: Condition, terms: list[str], limit: int
) -> SuggestionPage:
    result = await search_bodies(context, condition, terms, limit)
    items = await _load_suggestions(
        context, Suggestion.id.in_(result.suggestion_ids), _NEWEST_FIRST, limit
    )
    for item in items:
        item.search_excerpt = build_excerpt(item.body or "", terms)
    next_cursor = None if result.last_sequence is None else str(result.last_sequence)
    return SuggestionPage(items=items, next_cursor=next_cursor)


async def _load_suggestions(
    context: Context, condition: Condition, order: ColumnElement[int], limit: int
) -> list[schemas.Suggestion]:
    query = select(Suggestion).where(condition).order_by(order).limit(limit)
    rows = (await context.session.scalars(query)).all()
    ciphers = await load_box_ciphers(context, {row.box_id for row in rows})
    return [build_suggestion_view(ciphers[row.box_id], row) for row in rows]
