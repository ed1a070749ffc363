from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Sequence, text
from sqlalchemy.orm import Mapped, mapped_column

from unsaid.core.database import Model

# Orders the inbox, because a submitter's timestamps are floored to the hour.
ACTIVITY_SEQUENCE = Sequence("suggestions_activity_sequence_seq")


class Moderation(StrEnum):
    VISIBLE = auto()
    FLAGGED = auto()
    HIDDEN = auto()


class ResolutionStatus(StrEnum):
    OPEN = auto()
    PLANNED = auto()
    DONE = auto()
    DECLINED = auto()


class MessageAuthor(StrEnum):
    OWNER = auto()
    SUBMITTER = auto()


def _create_inbox_index(name: str, *filter_columns: str) -> Index:
    # With created_at last, a date filter skips newer rows without reading the table.
    columns = ("owner_id", "moderation", *filter_columns, "activity_sequence", "created_at")
    return Index(f"ix_suggestions_inbox_{name}", *columns)


class Suggestion(Model):
    __tablename__ = "suggestions"
    __table_args__ = (
        # One index per inbox filter, so that a rare value is found without a scan.
        _create_inbox_index("all"),
        _create_inbox_index("category", "category"),
        _create_inbox_index("read", "read"),
        _create_inbox_index("starred", "starred"),
        _create_inbox_index("status", "resolution_status"),
        _create_inbox_index("replied", "replied"),
        _create_inbox_index("awaiting_reply", "awaiting_reply"),
        # A follow-up can move an old row anywhere in the order, so a B-tree would scan every
        # newer row to page through a past date range. Needs the btree_gist extension.
        Index(
            "ix_suggestions_inbox_dates",
            "owner_id",
            "created_at",
            "activity_sequence",
            postgresql_using="gist",
        ),
        Index(None, "box_id", "moderation", "activity_sequence"),
        Index(
            "ix_suggestions_unread",
            "box_id",
            "moderation",
            "activity_sequence",
            postgresql_where=text("NOT read"),
        ),
        Index(None, "owner_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    box_id: Mapped[UUID] = mapped_column(ForeignKey("boxes.id", ondelete="CASCADE"))
    # A copy of Box.owner_id, so that one index serves the inbox of all boxes.
    owner_id: Mapped[UUID]
    reply_token_hash: Mapped[bytes] = mapped_column(unique=True)

    category: Mapped[str | None]
    body_cipher: Mapped[bytes]
    display_name_cipher: Mapped[bytes | None]
    verified: Mapped[bool] = mapped_column(default=False)
    verified_domain: Mapped[str | None]

    read: Mapped[bool] = mapped_column(default=False)
    starred: Mapped[bool] = mapped_column(default=False)
    moderation: Mapped[Moderation] = mapped_column(default=Moderation.VISIBLE)
    resolution_status: Mapped[ResolutionStatus] = mapped_column(default=ResolutionStatus.OPEN)

    # Summaries of the thread's messages, so that filters need no join.
    replied: Mapped[bool] = mapped_column(default=False)
    awaiting_reply: Mapped[bool] = mapped_column(default=True)
    has_follow_up: Mapped[bool] = mapped_column(default=False)

    # PostgreSQL creates ACTIVITY_SEQUENCE for this identity column.
    activity_sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[datetime]
    last_activity_at: Mapped[datetime]


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "suggestion_id", "sequence"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    suggestion_id: Mapped[UUID] = mapped_column(ForeignKey("suggestions.id", ondelete="CASCADE"))
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    author: Mapped[MessageAuthor]
    body_cipher: Mapped[bytes]
    created_at: Mapped[datetime]
