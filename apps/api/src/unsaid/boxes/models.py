from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from unsaid.core.clock import get_current_time
from unsaid.core.database import Model


class BoxStatus(StrEnum):
    DRAFT = auto()
    ACTIVE = auto()
    INACTIVE = auto()


class IdentityMode(StrEnum):
    ANONYMOUS = auto()
    OPTIONAL_NAME = auto()


class EmailMode(StrEnum):
    OFF = auto()
    ANY = auto()
    DOMAINS = auto()


class ChannelKind(StrEnum):
    QR_CODE = auto()
    WHATSAPP = auto()
    EMAIL = auto()
    COPIED_LINK = auto()
    CUSTOM = auto()


class Box(Model):
    __tablename__ = "boxes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id", ondelete="CASCADE"), index=True)
    slug: Mapped[str]
    wrapped_key: Mapped[bytes]

    question: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    categories: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[BoxStatus] = mapped_column(default=BoxStatus.DRAFT)
    blocked_words: Mapped[list[str]] = mapped_column(default=list)

    identity_mode: Mapped[IdentityMode] = mapped_column(default=IdentityMode.ANONYMOUS)
    password_hash: Mapped[str | None]
    email_mode: Mapped[EmailMode] = mapped_column(default=EmailMode.OFF)
    allowed_domains: Mapped[list[str]] = mapped_column(default=list)
    max_submissions: Mapped[int | None]
    expires_at: Mapped[datetime | None]

    brand_color: Mapped[str | None]
    # Changes with each upload, so that a logo URL can be cached.
    logo_id: Mapped[UUID | None] = mapped_column(index=True)
    logo_content: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)

    submission_count: Mapped[int] = mapped_column(default=0)
    # month_submission_count applies to counted_month (YYYY-MM in UTC); any later month has 0.
    counted_month: Mapped[str | None]
    month_submission_count: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # No `onupdate`: the counter update would then record the exact time of a submission.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    channels: Mapped[list["ShareChannel"]] = relationship(
        order_by="ShareChannel.sequence", lazy="raise", passive_deletes="all"
    )


class SlugReservation(Model):
    """Every slug ever used. The hash outlives its box and owner, so no one can take over a link."""

    __tablename__ = "slug_reservations"

    slug_hash: Mapped[bytes] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("owners.id", ondelete="SET NULL"), index=True
    )
    box_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("boxes.id", ondelete="SET NULL"), index=True
    )


class ShareChannel(Model):
    __tablename__ = "share_channels"
    __table_args__ = (UniqueConstraint("box_id", "token"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    box_id: Mapped[UUID] = mapped_column(ForeignKey("boxes.id", ondelete="CASCADE"))
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[ChannelKind]
    label: Mapped[str]
    token: Mapped[str]
    open_count: Mapped[int] = mapped_column(BigInteger, default=0)
    submit_count: Mapped[int] = mapped_column(default=0)
