import pytest

from unsaid.plans.models import Plan


@pytest.fixture
def plan():
    """The plan of `owner`. A test overrides it with `parametrize`."""
    return Plan.PRO


@pytest.fixture
def owner(factory, plan):
    return factory.create_owner(plan=plan)


@pytest.fixture
def other_headers(factory):
    return factory.sign_in(factory.create_owner(plan=Plan.PRO))


@pytest.fixture
def post_box(client, headers):
    def send_request(headers=headers, **fields):
        body = {"question": "What should we change?"} | fields
        return client.post("/boxes", json=body, headers=headers)

    return send_request


@pytest.fixture
def patch_box(client, headers):
    return lambda box_id, **fields: client.patch(f"/boxes/{box_id}", json=fields, headers=headers)


@pytest.fixture
def get_box(client, headers):
    return lambda box_id: client.get(f"/boxes/{box_id}", headers=headers).raise_for_status().json()


@pytest.fixture
def box(post_box):
    return post_box(status="active").raise_for_status().json()
