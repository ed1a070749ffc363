from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from unsaid.accounts.models import Owner
from unsaid.core.database import Model


class SignInToken(Model):
    __tablename__ = "sign_in_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str]
    expires_at: Mapped[datetime]


class OwnerSession(Model):
    __tablename__ = "owner_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    owner: Mapped[Owner] = relationship(lazy="joined", innerjoin=True)
