from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.servers import run_concurrently
from tests.support.submitter import Submitter, get_error
from unsaid.boxes.models import Box, BoxStatus
from unsaid.plans.models import Plan

PAID_FIELDS = [{"slug": "team"}, {"brandColor": "#15604D"}]


@pytest.fixture
def plan():
    return Plan.FREE


@pytest.fixture
def downgraded_box(factory, owner):
    return factory.create_box(
        owner, slug="team", brand_color="#15604D", logo_id=uuid4(), logo_content=b"logo"
    )


def test_a_draft_counts_toward_the_box_limit(post_box):
    post_box()

    assert get_error(post_box()) == (403, "box_limit_reached")


def test_deleting_the_box_allows_a_new_one(client, headers, box, post_box):
    client.delete(f"/boxes/{box['id']}", headers=headers)

    assert post_box().status_code == 201


def test_a_replayed_creation_succeeds_at_the_box_limit(box, post_box):
    response = post_box(id=box["id"], status="active")

    assert (response.status_code, response.json()) == (201, box)


def test_concurrent_creations_give_one_box(post_box, database):
    status_codes = run_concurrently(lambda _: post_box().status_code, 8)

    assert Counter(status_codes) == {201: 1, 403: 7}
    assert database.scalar(select(func.count(Box.id))) == 1


def test_concurrent_activations_give_one_active_box(patch_box, factory, owner):
    boxes = [factory.create_box(owner, status=BoxStatus.INACTIVE) for _ in range(4)]

    errors = run_concurrently(
        lambda index: get_error(patch_box(boxes[index].id, status="active")), 4
    )

    assert Counter(errors) == {(200, None): 1, (403, "active_box_limit_reached"): 3}


def test_the_owner_can_switch_the_active_box(patch_box, factory, owner):
    active_box = factory.create_box(owner)
    inactive_box = factory.create_box(owner, status=BoxStatus.INACTIVE)

    patch_box(active_box.id, status="inactive")

    assert patch_box(inactive_box.id, status="active").json()["effectiveState"] == "active"


def test_the_owner_sees_when_the_monthly_limit_is_reached(box, get_box, factory, owner):
    factory.create_usage(owner, 50)

    assert get_box(box["id"])["effectiveState"] == "over_quota"


@pytest.mark.parametrize("fields", PAID_FIELDS)
def test_a_paid_setting_is_refused_on_creation(post_box, fields):
    assert get_error(post_box(**fields)) == (403, "plan_required")


@pytest.mark.parametrize("fields", PAID_FIELDS)
def test_a_paid_setting_is_refused_in_an_update(box, patch_box, fields):
    assert get_error(patch_box(box["id"], **fields)) == (403, "plan_required")


def test_a_logo_is_refused(client, headers, box):
    response = client.put(f"/boxes/{box['id']}/logo", files={"file": b"logo"}, headers=headers)

    assert get_error(response) == (403, "plan_required")


def test_unchanged_paid_settings_do_not_block_an_edit(downgraded_box, patch_box):
    response = patch_box(downgraded_box.id, description="New", slug="team", brandColor="#15604D")

    assert response.json()["description"] == "New"


def test_a_downgrade_keeps_the_link_and_hides_the_branding(client, downgraded_box):
    box = Submitter(client, "team").open_box().json()

    assert (box["brandColor"], box["logoUrl"]) == (None, None)
    assert client.get(f"/public/logos/{downgraded_box.logo_id}").status_code == 404


@pytest.mark.parametrize("plan", Plan)
def test_only_enterprise_is_white_label(client, box, plan):
    public_box = Submitter(client, box["slug"]).open_box().json()

    assert public_box["whiteLabel"] is (plan is Plan.ENTERPRISE)
