from collections import Counter

import pytest

from tests.support.servers import run_concurrently
from tests.support.submitter import Submitter, get_error
from unsaid.plans.models import Plan


@pytest.fixture
def box(post_box):
    return post_box(status="active", slug="team").json()


def test_a_typed_slug_ignores_case_and_surrounding_spaces(client, box):
    assert Submitter(client, " TEAM ").open_box().json()["slug"] == "team"


def test_the_old_link_works_after_a_slug_change(client, box, patch_box):
    patch_box(box["id"], slug="crew")

    submitter = Submitter(client, "team")
    assert submitter.open_box().json()["slug"] == "crew"
    assert submitter.submit_suggestion().status_code == 201


def test_a_box_can_return_to_its_old_slug(box, patch_box):
    patch_box(box["id"], slug="crew")

    assert patch_box(box["id"], slug="team").json()["slug"] == "team"


def test_an_old_slug_cannot_move_to_another_box_of_the_owner(box, patch_box, post_box):
    patch_box(box["id"], slug="crew")

    assert get_error(patch_box(post_box().json()["id"], slug="team")) == (409, "slug_taken")


def test_a_taken_slug_creates_no_box(client, box, post_box, other_headers):
    response = post_box(other_headers, slug="team")

    assert get_error(response) == (409, "slug_taken")
    assert client.get("/boxes", headers=other_headers).json()["items"] == []


@pytest.mark.parametrize("path", ["/boxes/{id}", "/account"])
def test_a_slug_never_goes_to_another_owner(client, headers, box, post_box, other_headers, path):
    client.delete(path.format(**box), headers=headers).raise_for_status()

    assert get_error(post_box(other_headers, slug="team")) == (409, "slug_taken")
    assert Submitter(client, "team").open_box().status_code == 404


def test_an_owner_can_reuse_the_slug_of_their_deleted_box(client, headers, box, post_box):
    client.delete(f"/boxes/{box['id']}", headers=headers)

    post_box(slug="team", status="active", question="A new question?")

    assert Submitter(client, "team").open_box().json()["question"] == "A new question?"


def test_one_of_several_concurrent_owners_gets_a_slug(post_box, factory):
    headers = [factory.sign_in(factory.create_owner(plan=Plan.PRO)) for _ in range(4)]

    errors = run_concurrently(lambda index: get_error(post_box(headers[index], slug="team")), 4)

    assert Counter(errors) == {(201, None): 1, (409, "slug_taken"): 3}


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/slugs/crew", True), ("/slugs/TEAM", False), ("/slugs/team?boxId={id}", True)],
)
def test_availability_depends_on_the_box(client, headers, box, path, expected):
    assert client.get(path.format(**box), headers=headers).json() == {"available": expected}


def test_another_owners_box_id_makes_no_slug_available(client, box, other_headers):
    response = client.get(f"/slugs/team?boxId={box['id']}", headers=other_headers)

    assert response.json() == {"available": False}
