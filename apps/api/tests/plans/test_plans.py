from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from unsaid.boxes.models import Box, BoxStatus
from unsaid.plans import service
from unsaid.plans.models import Plan

RENEWS_AT = datetime(2030, 1, 1, tzinfo=UTC)


@pytest.fixture
def set_plan(call_service):
    return lambda owner, plan: call_service(
        lambda context: service.set_plan(context.session, owner.id, plan, RENEWS_AT)
    )


def list_box_statuses(database):
    return database.scalars(select(Box.status).order_by(Box.created_at)).all()


def test_account_carries_the_plan_table(client, headers):
    account = client.get("/account", headers=headers).json()

    limits = [(row["plan"], row["maxBoxes"], row["monthlySubmissions"]) for row in account["plans"]]
    assert limits == [("free", 1, 50), ("pro", None, 1000), ("enterprise", None, None)]
    assert account["limits"] == account["plans"][0]


@pytest.mark.parametrize(
    ("plan", "submission_count", "expected_level"),
    [
        (Plan.FREE, 39, "ok"),
        (Plan.FREE, 40, "warning"),
        (Plan.FREE, 49, "warning"),
        (Plan.FREE, 50, "reached"),
        (Plan.PRO, 799, "ok"),
        (Plan.PRO, 800, "warning"),
        (Plan.PRO, 1000, "reached"),
        (Plan.ENTERPRISE, 1_000_000, "ok"),
    ],
)
def test_usage_warns_at_80_percent(client, factory, plan, submission_count, expected_level):
    owner = factory.create_owner(plan=plan)
    factory.create_usage(owner, submission_count)

    usage = client.get("/account", headers=factory.sign_in(owner)).json()["usage"]

    assert (usage["submissionCount"], usage["level"]) == (submission_count, expected_level)


def test_usage_resets_on_the_first_of_the_month_in_utc(client, factory, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC))
    owner = factory.create_owner(time_zone="America/Los_Angeles")
    factory.create_usage(owner, 50, month="2027-02")

    usage = client.get("/account", headers=factory.sign_in(owner)).json()["usage"]

    assert (usage["submissionCount"], usage["resetsAt"]) == (0, "2027-04-01T00:00:00Z")


@pytest.mark.parametrize(
    ("plan", "expected_renewal"), [(Plan.PRO, "2030-01-01T00:00:00Z"), (Plan.FREE, None)]
)
def test_only_a_paid_plan_renews(client, owner, headers, set_plan, plan, expected_renewal):
    set_plan(owner, plan)

    account = client.get("/account", headers=headers).json()
    assert (account["plan"], account["planRenewsAt"]) == (plan, expected_renewal)


def test_downgrade_to_free_deactivates_all_but_the_oldest_box(database, factory, set_plan):
    owner = factory.create_owner(plan=Plan.PRO)
    for status in (BoxStatus.ACTIVE, BoxStatus.ACTIVE, BoxStatus.DRAFT, BoxStatus.ACTIVE):
        factory.create_box(owner, status=status)

    set_plan(owner, Plan.FREE)

    assert list_box_statuses(database) == ["active", "inactive", "draft", "inactive"]


def test_downgrade_does_not_affect_other_owners(database, factory, set_plan):
    owner = factory.create_owner(plan=Plan.PRO)
    factory.create_box(owner)
    factory.create_box(factory.create_owner())

    set_plan(owner, Plan.FREE)

    assert list_box_statuses(database) == ["active", "active"]


def test_downgrade_to_pro_deactivates_nothing(database, factory, set_plan):
    owner = factory.create_owner(plan=Plan.ENTERPRISE)
    factory.create_box(owner)
    factory.create_box(owner)

    set_plan(owner, Plan.PRO)

    assert list_box_statuses(database) == ["active", "active"]


def test_setting_free_again_keeps_the_box_that_the_owner_chose(database, factory, owner, set_plan):
    factory.create_box(owner, status=BoxStatus.INACTIVE)
    factory.create_box(owner)

    set_plan(owner, Plan.FREE)

    assert list_box_statuses(database) == ["inactive", "active"]


def test_dev_plan_route_is_absent_in_production(client, headers):
    response = client.put("/dev/plan", json={"plan": "pro"}, headers=headers)

    assert response.status_code == 404


def test_no_request_schema_has_a_plan_field(app):
    schemas = app.openapi()["components"]["schemas"]

    plan_schemas = {name for name in schemas if "plan" in schemas[name].get("properties", {})}

    assert plan_schemas == {"Account", "PlanLimits"}
