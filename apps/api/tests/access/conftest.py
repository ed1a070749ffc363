import pytest

from tests.support.submitter import Submitter


@pytest.fixture
def box(client, headers, box_settings):
    """A published box with the `box_settings` of the test module."""
    body = {"question": "What should we change?", "status": "active"} | box_settings
    return client.post("/boxes", json=body, headers=headers).raise_for_status().json()


@pytest.fixture
def other_box(client, factory, box_settings):
    headers = factory.sign_in(factory.create_owner())
    body = {"question": "What else should we change?", "status": "active"} | box_settings
    return client.post("/boxes", json=body, headers=headers).raise_for_status().json()


@pytest.fixture
def update_box(client, headers, box):
    path = f"/boxes/{box['id']}"
    return lambda **fields: client.patch(path, json=fields, headers=headers).raise_for_status()


@pytest.fixture
def submitter(client, box):
    return Submitter(client, box["slug"])
