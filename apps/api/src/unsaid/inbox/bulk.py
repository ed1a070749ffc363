"""Changes to many suggestions at once. Unknown and foreign ids are skipped, so replays succeed."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, delete, select, update

from unsaid.accounts.models import Owner
from unsaid.core.context import Context
from unsaid.inbox.schemas import SuggestionUpdate
from unsaid.plans.service import lock_owner
from unsaid.submissions.models import ResolutionStatus, Suggestion

_LockedRows = Sequence[Row[UUID, UUID, ResolutionStatus]]


async def update_suggestions(context: Context, owner: Owner, changes: SuggestionUpdate) -> None:
    values = changes.model_dump(exclude={"ids"}, exclude_none=True)
    if not values:
        return
    rows = await _lock_suggestions(context, owner, changes.ids)
    await context.session.execute(
        update(Suggestion).where(Suggestion.id.in_([row.id for row in rows])).values(values)
    )
    await context.session.commit()

    await _notify_owner(context, rows, deleted=False)
    if changes.resolution_status:
        changed_ids = [row.id for row in rows if row.resolution_status != changes.resolution_status]
        await context.events.publish_thread_update(changed_ids, deleted=False)


async def delete_suggestions(context: Context, owner: Owner, suggestion_ids: list[UUID]) -> None:
    rows = await _lock_suggestions(context, owner, suggestion_ids)
    owned_ids = [row.id for row in rows]
    await context.session.execute(delete(Suggestion).where(Suggestion.id.in_(owned_ids)))
    await context.session.commit()

    await _notify_owner(context, rows, deleted=True)
    await context.events.publish_thread_update(owned_ids, deleted=True)


async def _lock_suggestions(
    context: Context, owner: Owner, suggestion_ids: list[UUID]
) -> _LockedRows:
    # Otherwise another bulk change or a box's deletion could lock the rows in another order.
    await lock_owner(context.session, owner.id)
    result = await context.session.execute(
        select(Suggestion.id, Suggestion.box_id, Suggestion.resolution_status)
        .where(Suggestion.owner_id == owner.id, Suggestion.id.in_(suggestion_ids))
        .order_by(Suggestion.id)
        .with_for_update()
    )
    return result.all()


async def _notify_owner(context: Context, rows: _LockedRows, *, deleted: bool) -> None:
    ids_by_box: dict[UUID, list[UUID]] = defaultdict(list)
    for row in rows:
        ids_by_box[row.box_id].append(row.id)
    for box_id, suggestion_ids in ids_by_box.items():
        await context.events.publish_suggestion_update(box_id, suggestion_ids, deleted=deleted)
