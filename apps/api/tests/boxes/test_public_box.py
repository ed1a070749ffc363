from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.submitter import Submitter, get_error
from unsaid.boxes.models import BoxStatus


def call_every_route(client, slug):
    submitter = Submitter(client, slug)
    return [
        client.get(f"/public/boxes/{slug}"),
        submitter.open_box(),
        submitter.verify_password("open sesame"),
        submitter.request_email_code("maya@example.edu"),
        submitter.verify_email_code(attemptId=str(uuid4()), code="123456"),
        submitter.submit_suggestion(),
    ]


def test_the_public_box_holds_no_hash_blocked_word_or_unused_domain(client, post_box):
    post_box(
        status="active",
        slug="team",
        password="open sesame",
        blockedWords=["idiot"],
        allowedDomains=["example.edu"],
    )

    assert client.get("/public/boxes/team").json() == {
        "slug": "team",
        "question": "What should we change?",
        "description": "",
        "categories": [],
        "identityMode": "anonymous",
        "hasPassword": True,
        "emailMode": "off",
        "allowedDomains": [],
        "brandColor": None,
        "logoUrl": None,
        "whiteLabel": False,
    }


@pytest.mark.parametrize(
    ("columns", "usage_count"),
    [
        pytest.param({"status": BoxStatus.INACTIVE}, 0, id="inactive"),
        pytest.param({"expires_at": datetime(2020, 1, 1, tzinfo=UTC)}, 0, id="expired"),
        pytest.param({"max_submissions": 3, "submission_count": 5}, 0, id="full"),
        pytest.param({}, 1000, id="over_quota"),
    ],
)
def test_a_closed_box_reveals_only_that_it_is_closed(client, factory, owner, columns, usage_count):
    box = factory.create_box(owner, **columns)
    factory.create_usage(owner, usage_count)

    responses = call_every_route(client, box.slug)

    expected = {"code": "box_closed", "message": "This box is not accepting suggestions."}
    assert [response.json() for response in responses] == [expected] * len(responses)


@pytest.mark.parametrize("slug", ["draft", "unknown", "%00"])
def test_a_draft_or_unknown_box_is_not_found(client, post_box, slug):
    post_box(slug="draft").raise_for_status()

    responses = call_every_route(client, slug)

    assert {get_error(response) for response in responses} == {(404, "not_found")}
