from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from unsaid.boxes.models import Box, BoxStatus
from unsaid.boxes.state import EffectiveState, get_effective_state
from unsaid.plans.models import Plan

PAST = datetime(2020, 1, 1, tzinfo=UTC)
FUTURE = datetime(2099, 1, 1, tzinfo=UTC)

plans = st.sampled_from(Plan)
counts = st.integers(0, 2000)
boxes = st.fixed_dictionaries(
    {
        "status": st.sampled_from(BoxStatus),
        "expires_at": st.sampled_from([None, PAST, FUTURE]),
        "max_submissions": st.none() | st.integers(1, 2000),
    }
).map(lambda columns: Box(**columns))


@pytest.mark.parametrize(
    ("status", "expires_at", "submission_count", "usage_count", "expected"),
    [
        (BoxStatus.DRAFT, PAST, 10, 50, EffectiveState.DRAFT),
        (BoxStatus.INACTIVE, PAST, 10, 50, EffectiveState.EXPIRED),
        (BoxStatus.INACTIVE, FUTURE, 11, 50, EffectiveState.FULL),
        (BoxStatus.INACTIVE, FUTURE, 10, 50, EffectiveState.FULL),
        (BoxStatus.INACTIVE, FUTURE, 9, 50, EffectiveState.OVER_QUOTA),
        (BoxStatus.INACTIVE, FUTURE, 9, 49, EffectiveState.INACTIVE),
        (BoxStatus.ACTIVE, FUTURE, 9, 49, EffectiveState.ACTIVE),
    ],
)
def test_states_apply_in_order_of_precedence(
    status, expires_at, submission_count, usage_count, expected
):
    box = Box(status=status, expires_at=expires_at, max_submissions=10)

    assert get_effective_state(box, Plan.FREE, submission_count, usage_count) is expected


@pytest.mark.parametrize(
    ("plan", "usage_count", "expected"),
    [
        (Plan.PRO, 999, EffectiveState.ACTIVE),
        (Plan.PRO, 1000, EffectiveState.OVER_QUOTA),
        (Plan.ENTERPRISE, 10**9, EffectiveState.ACTIVE),
    ],
)
def test_the_quota_depends_on_the_plan(plan, usage_count, expected):
    assert get_effective_state(Box(status=BoxStatus.ACTIVE), plan, 0, usage_count) is expected


@settings(derandomize=True, deadline=None)
@given(box=boxes, plan=plans, submission_count=counts, usage_count=counts)
def test_an_active_state_implies_an_activated_unexpired_box_with_a_free_slot(
    box, plan, submission_count, usage_count
):
    state = get_effective_state(box, plan, submission_count, usage_count)

    has_free_slot = box.max_submissions is None or submission_count < box.max_submissions
    is_open = box.status is BoxStatus.ACTIVE and box.expires_at != PAST and has_free_slot
    assert is_open or state is not EffectiveState.ACTIVE


@settings(derandomize=True, deadline=None)
@given(box=boxes, plan=plans, submission_count=counts, usage_count=counts, increment=counts)
def test_more_submissions_never_reopen_a_box(box, plan, submission_count, usage_count, increment):
    before = get_effective_state(box, plan, submission_count, usage_count)
    after = get_effective_state(box, plan, submission_count + increment, usage_count + increment)

    assert before is EffectiveState.ACTIVE or after is not EffectiveState.ACTIVE
