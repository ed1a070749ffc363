import pytest

from unsaid.plans.models import Plan

pytestmark = pytest.mark.parametrize("path", ["/exports/suggestions.csv", "/exports/report"])


def test_free_plan_is_refused(client, factory, path):
    headers = factory.sign_in(factory.create_owner(plan=Plan.FREE))

    response = client.get(path, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "plan_required")


def test_foreign_box_is_not_found(client, factory, headers, path):
    foreign_box = factory.create_box(factory.create_owner())

    assert client.get(path, params={"boxId": foreign_box.id}, headers=headers).status_code == 404


def test_export_of_all_boxes_omits_other_owners(client, factory, headers, box, path):
    factory.create_suggestion(box, "owned text")
    factory.create_suggestion(factory.create_box(factory.create_owner()), "foreign text")

    content = client.get(path, headers=headers).text

    assert "owned text" in content
    assert "foreign text" not in content


def test_export_of_one_box_omits_the_others(client, factory, owner, headers, box, path):
    factory.create_suggestion(box, "selected text")
    factory.create_suggestion(factory.create_box(owner), "other text")

    content = client.get(path, params={"boxId": box.id}, headers=headers).text

    assert "selected text" in content
    assert "other text" not in content
