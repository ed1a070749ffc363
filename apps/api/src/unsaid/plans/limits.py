"""The one table of plan rules. The server enforces it and sends it to the app."""

from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.models import Plan
from unsaid.plans.schemas import PlanFeature, PlanLimits, UsageLevel

USAGE_WARNING_RATIO = 0.8

PLAN_LIMITS = {
    Plan.FREE: PlanLimits(plan=Plan.FREE, max_boxes=1, monthly_submissions=50, features=[]),
    Plan.PRO: PlanLimits(
        plan=Plan.PRO,
        max_boxes=None,
        monthly_submissions=1000,
        features=[
            PlanFeature.CUSTOM_SLUG,
            PlanFeature.BRANDING,
            PlanFeature.ADVANCED_ANALYTICS,
            PlanFeature.EXPORT,
        ],
    ),
    Plan.ENTERPRISE: PlanLimits(
        plan=Plan.ENTERPRISE, max_boxes=None, monthly_submissions=None, features=list(PlanFeature)
    ),
}


def has_feature(plan: Plan, feature: PlanFeature) -> bool:
    return feature in PLAN_LIMITS[plan].features


def require_feature(plan: Plan, feature: PlanFeature) -> None:
    if not has_feature(plan, feature):
        raise ApiError(ErrorCode.PLAN_REQUIRED, f"The {plan} plan does not include {feature}.")


def get_usage_level(plan: Plan, submission_count: int) -> UsageLevel:
    monthly_limit = PLAN_LIMITS[plan].monthly_submissions
    if monthly_limit is None or submission_count < monthly_limit * USAGE_WARNING_RATIO:
        return UsageLevel.OK
    return UsageLevel.WARNING if submission_count < monthly_limit else UsageLevel.REACHED
