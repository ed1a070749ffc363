"""Every route in the route table, called with each credential that it must refuse."""

from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import select

from tests.support.factories import build_bearer_headers
from tests.support.routes import INTEGRATOR_ROUTES, OWNER_ROUTES
from unsaid.api_keys.models import ApiKey
from unsaid.boxes.models import ChannelKind, ShareChannel
from unsaid.core.database import Model
from unsaid.plans.models import Plan

PROTECTED_ROUTES = OWNER_ROUTES + INTEGRATOR_ROUTES
PRIVATE_TEXT = "Private text"


class Account:
    """An Enterprise owner with one row of each kind."""

    def __init__(self, factory, database, text):
        owner = factory.create_owner(plan=Plan.ENTERPRISE, display_name=text)
        self.session_headers = factory.sign_in(owner)
        self.key_headers = build_bearer_headers(factory.create_api_key(owner, label=text))
        self.key_id = database.scalar(select(ApiKey.id).filter_by(owner_id=owner.id))
        self.box = factory.create_box(owner, question=text, logo_id=uuid4(), logo_content=b"logo")
        self.suggestion = factory.create_suggestion(self.box, text, category=text)
        self.channel = factory.insert_row(
            ShareChannel(box_id=self.box.id, kind=ChannelKind.CUSTOM, label=text, token="a")
        )

    def get_headers(self, route):
        return self.key_headers if route in INTEGRATOR_ROUTES else self.session_headers


@pytest.fixture
def create_account(factory, database):
    return lambda text="Other text": Account(factory, database, text)


@pytest.fixture
def account(create_account):
    return create_account(PRIVATE_TEXT)


def build_path(route, account):
    resource_id = account.box.id
    if "/suggestions/" in route.path:
        resource_id = account.suggestion.id
    elif "/api-keys/" in route.path:
        resource_id = account.key_id
    return route.path.format(id=resource_id, channelId=account.channel.id, slug=account.box.slug)


def build_body_options(route, account):
    if route.method == "PUT":
        logo = BytesIO()
        Image.new("RGB", (1, 1)).save(logo, "PNG")
        return {"files": {"file": logo.getvalue()}}
    # One body is valid for all routes, because each ignores the fields that it does not declare.
    texts = dict.fromkeys(["question", "label", "body", "displayName"], "Changed")
    return {"json": texts | {"id": str(uuid4()), "ids": [str(account.suggestion.id)], "read": True}}


def call_route(client, route, account, headers, **query):
    """Send a valid request for the resources of `account`."""
    path, body_options = build_path(route, account), build_body_options(route, account)
    return client.request(route.method, path, headers=headers, params=query, **body_options)


def call_routes_as_another_owner(client, create_account, account, **query):
    # A new caller each time, because some routes end the caller's session.
    return {
        route: call_route(client, route, account, create_account().get_headers(route), **query)
        for route in PROTECTED_ROUTES
    }


def list_rows(database):
    tables = Model.metadata.sorted_tables
    return {repr(tuple(row)) for table in tables for row in database.execute(table.select())}


def test_every_route_accepts_the_accounts_own_credentials(client, create_account):
    for route in PROTECTED_ROUTES:
        account = create_account()

        assert call_route(client, route, account, account.get_headers(route)).is_success, route


@pytest.mark.parametrize("headers", [{}, build_bearer_headers("unknown")], ids=["none", "unknown"])
def test_every_route_refuses_a_missing_or_unknown_token(client, account, headers):
    for route in PROTECTED_ROUTES:
        assert call_route(client, route, account, headers).status_code == 401, route


def test_every_owner_route_refuses_an_api_key(client, account):
    for route in OWNER_ROUTES:
        assert call_route(client, route, account, account.key_headers).status_code == 401, route


def test_every_integrator_route_refuses_a_session_token(client, account):
    for route in INTEGRATOR_ROUTES:
        assert call_route(client, route, account, account.session_headers).status_code == 401, route


def test_another_owners_id_is_not_found(client, create_account, account):
    responses = call_routes_as_another_owner(client, create_account, account)

    for route, response in responses.items():
        assert response.status_code == 404 or "{id}" not in route.path, route


@pytest.mark.parametrize("has_box_filter", [False, True])
def test_another_owner_reads_nothing_of_the_account(
    client, create_account, account, has_box_filter
):
    query = {"boxId": account.box.id} if has_box_filter else {}

    responses = call_routes_as_another_owner(client, create_account, account, **query)

    assert [route for route, response in responses.items() if PRIVATE_TEXT in response.text] == []


def test_another_owner_changes_no_row_of_the_account(client, database, create_account, account):
    rows = list_rows(database)

    call_routes_as_another_owner(client, create_account, account)

    assert rows <= list_rows(database)
