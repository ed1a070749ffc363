from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from unsaid.core.database import Model


class VerificationAttempt(Model):
    """An email code in flight. The row is deleted on success or expiry."""

    __tablename__ = "verification_attempts"
    __table_args__ = (Index(None, "box_id", "email_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    box_id: Mapped[UUID] = mapped_column(ForeignKey("boxes.id", ondelete="CASCADE"))
    # An HMAC salted with box_id, so that one email address has unrelated hashes in two boxes.
    # NULL if the code was not delivered, or if a newer one cancelled it.
    email_hash: Mapped[bytes | None]
    code_hash: Mapped[bytes]
    domain: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class VerificationReceipt(Model):
    """Replaces a successful attempt, so that a resent form gets a token with the same `jti`.

    It holds no email hash and no exact time, and is deleted when that token is spent.
    """

    __tablename__ = "verification_receipts"

    jti: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    box_id: Mapped[UUID] = mapped_column(ForeignKey("boxes.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[bytes] = mapped_column(index=True)
    domain: Mapped[str | None]
    expires_at: Mapped[datetime]


class SpentAccessToken(Model):
    """An email-verified access token that was used. It stays spent after a withdrawal."""

    __tablename__ = "spent_access_tokens"

    jti: Mapped[UUID] = mapped_column(primary_key=True)
    # Derived from the floored submission time: the token's own expiry would reveal the exact one.
    expires_at: Mapped[datetime]
