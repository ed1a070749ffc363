from unsaid.accounts.models import Owner
from unsaid.core.context import Context
from unsaid.inbox.listing import list_suggestions
from unsaid.inbox.schemas import SuggestionPage
from unsaid.integrations.schemas import PollingQuery
from unsaid.submissions.activity import wait_for_watermark


async def poll_suggestions(context: Context, owner: Owner, query: PollingQuery) -> SuggestionPage:
    """List like the inbox, but never past a sequence that is still to be committed."""
    if query.cursor is None:
        watermark = await wait_for_watermark(context, owner.id)
        query = query.model_copy(update={"cursor": str(watermark)})
    return await list_suggestions(context, owner, query, query.after_sequence)
