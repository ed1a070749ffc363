"""Accepting a suggestion. Its reply token is the idempotency key."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from unsaid.access.client import ClientIdentity
from unsaid.access.tokens import EmailClaims, spend_access_token, verify_access_token
from unsaid.boxes.blocked_words import find_blocked_words
from unsaid.boxes.models import Box, IdentityMode
from unsaid.boxes.public import PublishedBox, get_published_box, require_active_state
from unsaid.core.clock import floor_to_hour, get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher, EncryptedField, hash_token
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.submissions.activity import select_next_sequence
from unsaid.submissions.content import decrypt_body, decrypt_display_name
from unsaid.submissions.counters import count_submission
from unsaid.submissions.models import Moderation, Suggestion
from unsaid.submissions.schemas import SuggestionCreate, SuggestionReceipt

# Built once, because every submission runs them.
_SELECT_SUGGESTION_ID = select(Suggestion.id).where(
    Suggestion.reply_token_hash == bindparam("token_hash")
)
_INSERT_SUGGESTION = (
    insert(Suggestion)
    .values(
        owner_id=bindparam("owner_id"),
        activity_sequence=select_next_sequence(bindparam("owner_id")),
    )
    .on_conflict_do_nothing(index_elements=[Suggestion.reply_token_hash])
    .returning(Suggestion.id)
)


class ReplyTokenConflictError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.REPLY_TOKEN_CONFLICT, "replyToken belongs to another text.")


async def submit_suggestion(
    context: Context, slug: str, content: SuggestionCreate, client: ClientIdentity
) -> SuggestionReceipt:
    """Store the suggestion once. A replay gets the first receipt, whatever the gates and limits."""
    published = await get_published_box(context, slug)
    box_id = published.box.id
    cipher = context.keyring.get_box_cipher(box_id, published.box.wrapped_key)
    try:
        suggestion_id = await _create_suggestion(context, published, cipher, content, client)
    except ApiError:
        await context.session.rollback()
        # Any refusal can be a replay: a concurrent original may have taken the last slot.
        if receipt := await _find_original_receipt(context, box_id, cipher, content):
            return receipt
        raise
    await context.events.publish_new_suggestion(box_id, suggestion_id)
    return SuggestionReceipt(suggestion_id=suggestion_id)


async def _find_original_receipt(
    context: Context, box_id: UUID, cipher: BoxCipher, content: SuggestionCreate
) -> SuggestionReceipt | None:
    original = await context.session.scalar(
        select(Suggestion).where(Suggestion.reply_token_hash == hash_token(content.reply_token))
    )
    if (
        original is None
        or original.box_id != box_id
        or decrypt_body(cipher, original) != content.body
        or decrypt_display_name(cipher, original) != content.display_name
    ):
        return None
    return SuggestionReceipt(suggestion_id=original.id)


async def _create_suggestion(
    context: Context,
    published: PublishedBox,
    cipher: BoxCipher,
    content: SuggestionCreate,
    client: ClientIdentity,
) -> UUID:
    box = published.box
    connection = await context.session.connection()
    # First, so that a replay is not counted by the rate limiter.
    if await connection.scalar(
        _SELECT_SUGGESTION_ID, {"token_hash": hash_token(content.reply_token)}
    ):
        raise ReplyTokenConflictError
    require_active_state(published, box.submission_count, published.usage_count)
    email_claims = verify_access_token(context.keyring, box, content.access_token)
    _check_optional_fields(box, content)
    await _check_rate_limits(context, box, client)

    suggestion_id = uuid4()
    created_at = floor_to_hour(get_current_time(), published.time_zone)
    columns = _build_metadata(box, content, email_claims, created_at)
    columns |= _encrypt_content(cipher, suggestion_id, content)
    if await connection.scalar(_INSERT_SUGGESTION, columns) is None:
        raise ReplyTokenConflictError
    if email_claims:
        await spend_access_token(context.session, email_claims.jti, created_at)
    # Last, because other submissions to the box wait from here until the commit.
    await count_submission(connection, published, content.channel_token)
    await context.session.commit()
    return suggestion_id


def _check_optional_fields(box: Box, content: SuggestionCreate) -> None:
    fields = {}
    if content.category and content.category not in box.categories:
        fields["category"] = "String should be one of the box's categories"
    if content.display_name and box.identity_mode is IdentityMode.ANONYMOUS:
        fields["displayName"] = "An anonymous box accepts no name"
    if fields:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "The request is invalid.", fields=fields)


async def _check_rate_limits(context: Context, box: Box, client: ClientIdentity) -> None:
    limits = context.settings.rate_limits
    # The connection is first, so that its refused requests do not count for its IP address.
    await context.limiter.count_request(
        limits.submissions_per_connection, "submit", box.id, client.connection_key
    )
    await context.limiter.count_request(
        limits.submissions_per_ip_address, "submit_ip", box.id, client.ip_address
    )


def _build_metadata(
    box: Box, content: SuggestionCreate, email_claims: EmailClaims | None, created_at: datetime
) -> dict[str, Any]:
    blocked_words = find_blocked_words(box.blocked_words, content.body, content.display_name)
    return {
        "box_id": box.id,
        "owner_id": box.owner_id,
        "reply_token_hash": hash_token(content.reply_token),
        "category": content.category,
        "verified": email_claims is not None,
        "verified_domain": email_claims.domain if email_claims else None,
        "moderation": Moderation.FLAGGED if blocked_words else Moderation.VISIBLE,
        "created_at": created_at,
        "last_activity_at": created_at,
    }


def _encrypt_content(cipher: BoxCipher, row_id: UUID, content: SuggestionCreate) -> dict[str, Any]:
    columns = {
        "id": row_id,
        "body_cipher": cipher.encrypt(content.body, row_id, EncryptedField.SUGGESTION_BODY),
    }
    if content.display_name:
        columns["display_name_cipher"] = cipher.encrypt(
            content.display_name, row_id, EncryptedField.DISPLAY_NAME
        )
    return columns
