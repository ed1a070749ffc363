"""The one rule that decides whether a box accepts suggestions."""

from enum import StrEnum, auto

from unsaid.boxes.models import Box, BoxStatus
from unsaid.core.clock import get_current_time
from unsaid.plans.limits import get_usage_level
from unsaid.plans.models import Plan
from unsaid.plans.schemas import UsageLevel


class EffectiveState(StrEnum):
    DRAFT = auto()
    ACTIVE = auto()
    INACTIVE = auto()
    EXPIRED = auto()
    FULL = auto()
    OVER_QUOTA = auto()


def get_effective_state(
    box: Box, plan: Plan, submission_count: int, usage_count: int
) -> EffectiveState:
    """`submission_count` is the total of the box; `usage_count` is its owner's this month."""
    if box.status is BoxStatus.DRAFT:
        return EffectiveState.DRAFT
    if box.expires_at is not None and get_current_time() > box.expires_at:
        return EffectiveState.EXPIRED
    if box.max_submissions is not None and submission_count >= box.max_submissions:
        return EffectiveState.FULL
    if get_usage_level(plan, usage_count) is UsageLevel.REACHED:
        return EffectiveState.OVER_QUOTA
    return EffectiveState.ACTIVE if box.status is BoxStatus.ACTIVE else EffectiveState.INACTIVE
