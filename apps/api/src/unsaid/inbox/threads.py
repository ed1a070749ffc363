"""The owner's side of a thread."""

from uuid import UUID

from sqlalchemy import select, update

from unsaid.accounts.models import Owner
from unsaid.boxes.blocked_words import find_blocked_words
from unsaid.boxes.models import Box
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.inbox.schemas import SuggestionThread
from unsaid.inbox.views import build_suggestion_view
from unsaid.submissions.messages import SuggestionNotFoundError, add_message, list_messages
from unsaid.submissions.models import MessageAuthor, Moderation, Suggestion
from unsaid.submissions.schemas import Message, MessageCreate


async def get_thread(context: Context, owner: Owner, suggestion_id: UUID) -> SuggestionThread:
    suggestion, box = await _get_owned_suggestion(context, owner, suggestion_id)
    cipher = context.keyring.get_box_cipher(box.id, box.wrapped_key)
    view = build_suggestion_view(cipher, suggestion)
    messages = await list_messages(context.session, cipher, suggestion.id)

    flagged_words = []
    if suggestion.moderation is Moderation.FLAGGED:
        follow_ups = [
            message.body for message in messages if message.author is MessageAuthor.SUBMITTER
        ]
        flagged_words = find_blocked_words(
            box.blocked_words, view.body, view.display_name, *follow_ups
        )
    return SuggestionThread(**view.model_dump(), messages=messages, flagged_words=flagged_words)


async def send_reply(
    context: Context, owner: Owner, suggestion_id: UUID, content: MessageCreate
) -> Message:
    _, box = await _get_owned_suggestion(context, owner, suggestion_id)
    cipher = context.keyring.get_box_cipher(box.id, box.wrapped_key)
    message, is_new = await add_message(
        context.session, cipher, suggestion_id, MessageAuthor.OWNER, content, get_current_time()
    )
    if is_new:
        await context.session.execute(
            update(Suggestion)
            .where(Suggestion.id == suggestion_id)
            .values(replied=True, awaiting_reply=False, has_follow_up=False)
        )
        await context.session.commit()
        await context.events.publish_new_message(box.id, suggestion_id, message.id)
    return message


async def _get_owned_suggestion(
    context: Context, owner: Owner, suggestion_id: UUID
) -> tuple[Suggestion, Box]:
    result = await context.session.execute(
        select(Suggestion, Box)
        .join(Box)
        .where(Suggestion.id == suggestion_id, Box.owner_id == owner.id)
    )
    row = result.one_or_none()
    if row is None:
        raise SuggestionNotFoundError
    return row
