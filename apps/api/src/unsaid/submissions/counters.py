"""The counters that a submission increments.

Submissions to one box queue on these row locks until commit, so the statements are built once
and run on the connection, without the ORM session's bookkeeping.
"""

from sqlalchemy import bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from unsaid.boxes.models import Box, ShareChannel
from unsaid.boxes.public import PublishedBox, require_active_state
from unsaid.core.clock import format_month, get_current_time
from unsaid.plans.models import UsageMonth

_INCREMENT_BOX = (
    update(Box)
    .where(Box.id == bindparam("box_id"))
    .values(
        submission_count=Box.submission_count + 1,
        month_submission_count=case(
            (Box.counted_month == bindparam("month"), Box.month_submission_count + 1), else_=1
        ),
        counted_month=bindparam("month"),
    )
    .returning(Box.submission_count)
)
_INCREMENT_USAGE = (
    insert(UsageMonth)
    .values(owner_id=bindparam("usage_owner_id"), month=bindparam("month"), submission_count=1)
    .on_conflict_do_update(
        index_elements=[UsageMonth.owner_id, UsageMonth.month],
        set_={"submission_count": UsageMonth.submission_count + 1},
    )
    .returning(UsageMonth.submission_count)
)
# One round trip for both, which shortens the wait for the locks.
_INCREMENT_BOX_AND_USAGE = select(
    select(_INCREMENT_BOX.cte()).scalar_subquery(), select(_INCREMENT_USAGE.cte()).scalar_subquery()
)
_INCREMENT_CHANNEL = (
    update(ShareChannel)
    .where(
        ShareChannel.box_id == bindparam("channel_box_id"),
        ShareChannel.token == bindparam("channel_token"),
    )
    .values(submit_count=ShareChannel.submit_count + 1)
)


async def count_submission(
    connection: AsyncConnection, published: PublishedBox, channel_token: str | None
) -> None:
    """Increment the counters, or raise box_closed if a concurrent submission took the last slot."""
    box = published.box
    month = format_month(get_current_time())
    result = await connection.execute(
        _INCREMENT_BOX_AND_USAGE, {"box_id": box.id, "usage_owner_id": box.owner_id, "month": month}
    )
    box_count, usage_count = result.one()
    # Both rows are locked now, so these are the exact counts before this submission.
    require_active_state(published, box_count - 1, usage_count - 1)
    if channel_token:
        await connection.execute(
            _INCREMENT_CHANNEL, {"channel_box_id": box.id, "channel_token": channel_token}
        )
