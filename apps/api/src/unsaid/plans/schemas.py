from datetime import datetime
from enum import StrEnum, auto

from unsaid.core.schemas import Schema
from unsaid.plans.models import Plan


class PlanFeature(StrEnum):
    CUSTOM_SLUG = auto()
    BRANDING = auto()
    ADVANCED_ANALYTICS = auto()
    EXPORT = auto()
    API_ACCESS = auto()
    WHITE_LABEL = auto()


class PlanLimits(Schema):
    """What a plan allows. A null limit means unlimited."""

    plan: Plan
    max_boxes: int | None
    monthly_submissions: int | None
    features: list[PlanFeature]


class UsageLevel(StrEnum):
    OK = auto()
    WARNING = auto()
    REACHED = auto()


class Usage(Schema):
    submission_count: int
    box_count: int
    resets_at: datetime
    level: UsageLevel
