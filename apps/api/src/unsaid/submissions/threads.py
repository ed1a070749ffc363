"""What the holder of a reply token can do. A thread stays open after its box closes."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, select

from unsaid.accounts.models import Owner
from unsaid.boxes.blocked_words import find_blocked_words
from unsaid.boxes.models import Box
from unsaid.core.clock import floor_to_hour, get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher, hash_token
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.limits import has_feature
from unsaid.plans.schemas import PlanFeature
from unsaid.submissions.activity import select_next_sequence
from unsaid.submissions.content import decrypt_body, decrypt_display_name
from unsaid.submissions.messages import add_message, list_messages
from unsaid.submissions.models import MessageAuthor, Moderation, Suggestion
from unsaid.submissions.reply_tokens import parse_reply_token
from unsaid.submissions.schemas import Message, MessageCreate, PublicThread


@dataclass(frozen=True, slots=True)
class Thread:
    suggestion: Suggestion
    box: Box
    owner: Owner
    cipher: BoxCipher


async def authenticate_thread(context: Context, reply_token: str, ip_address: str) -> Thread:
    """Return the thread of `reply_token`, as typed, or raise not_found."""
    thread = await _find_thread(context, reply_token, ip_address)
    if thread is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No thread has this reply token.")
    return thread


async def get_thread(context: Context, reply_token: str, ip_address: str) -> PublicThread:
    thread = await authenticate_thread(context, reply_token, ip_address)
    suggestion = thread.suggestion
    return PublicThread(
        suggestion_id=suggestion.id,
        box_slug=thread.box.slug,
        question=thread.box.question,
        white_label=has_feature(thread.owner.plan, PlanFeature.WHITE_LABEL),
        body=decrypt_body(thread.cipher, suggestion),
        category=suggestion.category,
        display_name=decrypt_display_name(thread.cipher, suggestion),
        resolution_status=suggestion.resolution_status,
        created_at=suggestion.created_at,
        messages=await list_messages(context.session, thread.cipher, suggestion.id),
    )


async def send_follow_up(
    context: Context, reply_token: str, content: MessageCreate, ip_address: str
) -> Message:
    thread = await authenticate_thread(context, reply_token, ip_address)
    suggestion_id = thread.suggestion.id
    created_at = floor_to_hour(get_current_time(), thread.owner.time_zone)
    message, is_new = await add_message(
        context.session, thread.cipher, suggestion_id, MessageAuthor.SUBMITTER, content, created_at
    )
    if is_new:
        limit = context.settings.rate_limits.follow_ups_per_thread
        await context.limiter.count_request(limit, "follow_up", suggestion_id)
        _record_follow_up(thread, content.body, created_at)
        await context.session.commit()
        await context.events.publish_new_message(thread.box.id, suggestion_id, message.id)
    return message


async def withdraw_suggestion(context: Context, reply_token: str, ip_address: str) -> None:
    """Delete the suggestion with its messages. No counter is refunded."""
    thread = await _find_thread(context, reply_token, ip_address)
    if thread is None:
        return
    suggestion_id = thread.suggestion.id
    await context.session.execute(delete(Suggestion).where(Suggestion.id == suggestion_id))
    await context.session.commit()
    await context.events.publish_suggestion_update(thread.box.id, [suggestion_id], deleted=True)
    await context.events.publish_thread_update([suggestion_id], deleted=True)


async def _find_thread(context: Context, reply_token: str, ip_address: str) -> Thread | None:
    limit = context.settings.rate_limits.thread_lookups_per_ip_address
    await context.limiter.count_request(limit, "thread_lookup", ip_address)
    canonical_token = parse_reply_token(reply_token)
    if canonical_token is None:
        return None
    result = await context.session.execute(
        select(Suggestion, Box, Owner)
        .join_from(Suggestion, Box)
        .join_from(Box, Owner)
        .where(Suggestion.reply_token_hash == hash_token(canonical_token))
    )
    row = result.one_or_none()
    if row is None:
        return None
    suggestion, box, owner = row
    return Thread(suggestion, box, owner, context.keyring.get_box_cipher(box.id, box.wrapped_key))


def _record_follow_up(thread: Thread, body: str, created_at: datetime) -> None:
    """Make the thread unread and move it to the top of the inbox. A hidden one stays hidden."""
    suggestion = thread.suggestion
    suggestion.read = False
    suggestion.awaiting_reply = True
    suggestion.has_follow_up = True
    suggestion.last_activity_at = created_at
    suggestion.activity_sequence = select_next_sequence(suggestion.owner_id)
    is_visible = suggestion.moderation is Moderation.VISIBLE
    if is_visible and find_blocked_words(thread.box.blocked_words, body):
        suggestion.moderation = Moderation.FLAGGED
