"""The messages of a thread, for both of its authors."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.core.encryption import BoxCipher, EncryptedField
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.submissions import schemas
from unsaid.submissions.models import Message, MessageAuthor, Suggestion

# Per author, so that neither author can exhaust the other's limit.
MAX_MESSAGES_PER_AUTHOR = 100


class SuggestionNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "The suggestion does not exist.")


async def list_messages(
    session: AsyncSession, cipher: BoxCipher, suggestion_id: UUID
) -> list[schemas.Message]:
    messages = await session.scalars(
        select(Message).where(Message.suggestion_id == suggestion_id).order_by(Message.sequence)
    )
    return [_decrypt_message(cipher, message) for message in messages]


async def add_message(
    session: AsyncSession,
    cipher: BoxCipher,
    suggestion_id: UUID,
    author: MessageAuthor,
    content: schemas.MessageCreate,
    created_at: datetime,
) -> tuple[schemas.Message, bool]:
    """Return the message, and whether it is new rather than a replay.

    The suggestion's row stays locked until the caller commits.
    """
    await _lock_suggestion(session, suggestion_id)
    if original := await session.get(Message, content.id):
        message = _decrypt_message(cipher, original)
        is_same_author = original.suggestion_id == suggestion_id and original.author is author
        if not is_same_author or message.body != content.body:
            raise ApiError(ErrorCode.CONFLICT, "id belongs to a different message.")
        return message, False

    await _check_message_limit(session, suggestion_id, author)
    row = Message(
        id=content.id,
        suggestion_id=suggestion_id,
        author=author,
        body_cipher=cipher.encrypt(content.body, content.id, EncryptedField.MESSAGE_BODY),
        created_at=created_at,
    )
    session.add(row)
    return _decrypt_message(cipher, row), True


async def _lock_suggestion(session: AsyncSession, suggestion_id: UUID) -> None:
    """Also reloads a `Suggestion` that the caller holds, so that it can be updated safely."""
    suggestion = await session.get(
        Suggestion, suggestion_id, with_for_update=True, populate_existing=True
    )
    if suggestion is None:
        raise SuggestionNotFoundError


async def _check_message_limit(
    session: AsyncSession, suggestion_id: UUID, author: MessageAuthor
) -> None:
    result = await session.scalars(
        select(func.count()).where(Message.suggestion_id == suggestion_id, Message.author == author)
    )
    if result.one() >= MAX_MESSAGES_PER_AUTHOR:
        raise ApiError(
            ErrorCode.MESSAGE_LIMIT_REACHED,
            f"The limit is {MAX_MESSAGES_PER_AUTHOR} messages per author in a thread.",
        )


def _decrypt_message(cipher: BoxCipher, message: Message) -> schemas.Message:
    return schemas.Message(
        id=message.id,
        author=message.author,
        body=cipher.decrypt(message.body_cipher, message.id, EncryptedField.MESSAGE_BODY),
        created_at=message.created_at,
    )
