from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from unsaid.core.clock import get_current_time
from unsaid.core.database import Model
from unsaid.plans.models import Plan


class Owner(Model):
    __tablename__ = "owners"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL if the owner signed in with Apple and has no verified email.
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    wrapped_apple_refresh_token: Mapped[bytes | None]
    display_name: Mapped[str] = mapped_column(default="")
    time_zone: Mapped[str] = mapped_column(default="UTC")

    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_renews_at: Mapped[datetime | None]

    daily_summary_enabled: Mapped[bool] = mapped_column(default=True)
    # NULL until the summary job schedules the owner.
    next_summary_at: Mapped[datetime | None] = mapped_column(index=True)
    # The highest Suggestion.activity_sequence that a summary has reported.
    summarized_sequence: Mapped[int] = mapped_column(BigInteger, default=0)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
