from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from unsaid.core.clock import is_time_zone
from unsaid.core.schemas import Schema, Text
from unsaid.plans.models import Plan
from unsaid.plans.schemas import PlanLimits, Usage


def _validate_time_zone(name: str) -> str:
    if not is_time_zone(name):
        raise ValueError("String should be an IANA time zone name")
    return name


DisplayName = Annotated[str, Text(max_length=60)]
TimeZoneName = Annotated[str, Text(max_length=64), Field(examples=["Asia/Kolkata"])]


class Account(Schema):
    id: UUID
    email: str | None
    display_name: str
    plan: Plan
    plan_renews_at: datetime | None
    time_zone: str
    daily_summary_enabled: bool
    created_at: datetime
    support_email: str
    limits: PlanLimits
    plans: list[PlanLimits]
    usage: Usage


class AccountUpdate(Schema):
    """An absent or null field is left unchanged."""

    display_name: DisplayName | None = None
    time_zone: Annotated[TimeZoneName, AfterValidator(_validate_time_zone)] | None = None
    daily_summary_enabled: bool | None = None
