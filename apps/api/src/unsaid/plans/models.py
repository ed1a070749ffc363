from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from unsaid.core.database import Model


class Plan(StrEnum):
    FREE = auto()
    PRO = auto()
    ENTERPRISE = auto()


class UsageMonth(Model):
    __tablename__ = "usage_months"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("owners.id", ondelete="CASCADE"), primary_key=True
    )
    month: Mapped[str] = mapped_column(primary_key=True)  # YYYY-MM in UTC
    submission_count: Mapped[int] = mapped_column(default=0)
