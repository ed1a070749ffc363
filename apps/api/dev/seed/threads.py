"""Builds the suggestion and message rows of a sample box."""

from dataclasses import dataclass
from datetime import datetime
from itertools import cycle
from uuid import UUID, uuid4

from dev.seed.samples import SampleBox, SampleSuggestion
from dev.seed.timeline import TIME_ZONE, choose_message_times, choose_submission_hours
from unsaid.boxes.models import Box, EmailMode
from unsaid.core.clock import floor_to_hour
from unsaid.core.encryption import BoxCipher, EncryptedField, Keyring, hash_token
from unsaid.submissions.models import Message, MessageAuthor, Suggestion
from unsaid.submissions.reply_tokens import generate_reply_token


@dataclass(frozen=True)
class Thread:
    suggestion: Suggestion
    messages: list[Message]


def build_threads(keyring: Keyring, box: Box, sample: SampleBox, now: datetime) -> list[Thread]:
    """Return the threads of `sample`, oldest first."""
    cipher = keyring.get_box_cipher(box.id, box.wrapped_key)
    hours = choose_submission_hours(sample, now)
    threads = []
    for sample_suggestion, hour in zip(reversed(sample.suggestions), hours, strict=True):
        suggestion = _build_suggestion(cipher, box, sample_suggestion, hour)
        messages = _build_messages(cipher, suggestion, sample_suggestion, now)
        for message in messages:
            _apply_message(suggestion, message)
        threads.append(Thread(suggestion, messages))
    return threads


def _build_suggestion(
    cipher: BoxCipher, box: Box, sample: SampleSuggestion, created_at: datetime
) -> Suggestion:
    suggestion_id = uuid4()
    suggestion = Suggestion(
        id=suggestion_id,
        box_id=box.id,
        owner_id=box.owner_id,
        reply_token_hash=hash_token(sample.reply_token or generate_reply_token()),
        category=sample.category,
        body_cipher=cipher.encrypt(sample.body, suggestion_id, EncryptedField.SUGGESTION_BODY),
        verified=box.email_mode is not EmailMode.OFF,
        verified_domain=box.allowed_domains[0] if box.allowed_domains else None,
        read=sample.read,
        starred=sample.starred,
        moderation=sample.moderation,
        resolution_status=sample.resolution_status,
        created_at=created_at,
        last_activity_at=created_at,
    )
    if sample.display_name:
        suggestion.display_name_cipher = cipher.encrypt(
            sample.display_name, suggestion_id, EncryptedField.DISPLAY_NAME
        )
    return suggestion


def _build_messages(
    cipher: BoxCipher, suggestion: Suggestion, sample: SampleSuggestion, now: datetime
) -> list[Message]:
    authors = cycle([MessageAuthor.OWNER, MessageAuthor.SUBMITTER])
    times = choose_message_times(sample, suggestion.created_at, now)
    return [
        _build_message(cipher, suggestion.id, next(authors), body, sent_at)
        for body, sent_at in zip(sample.messages, times, strict=True)
    ]


def _build_message(
    cipher: BoxCipher, suggestion_id: UUID, author: MessageAuthor, body: str, sent_at: datetime
) -> Message:
    message_id = uuid4()
    return Message(
        id=message_id,
        suggestion_id=suggestion_id,
        author=author,
        body_cipher=cipher.encrypt(body, message_id, EncryptedField.MESSAGE_BODY),
        created_at=sent_at if author is MessageAuthor.OWNER else floor_to_hour(sent_at, TIME_ZONE),
    )


def _apply_message(suggestion: Suggestion, message: Message) -> None:
    is_follow_up = message.author is MessageAuthor.SUBMITTER
    suggestion.replied = True
    suggestion.awaiting_reply = is_follow_up
    suggestion.has_follow_up = is_follow_up
    if is_follow_up:
        suggestion.last_activity_at = message.created_at
