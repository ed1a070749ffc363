import pytest


@pytest.fixture
def foreign_box(factory):
    return factory.create_box(factory.create_owner())


@pytest.fixture
def get_page(client, headers):
    def request_page(**params):
        return client.get("/suggestions", params=params, headers=headers).raise_for_status().json()

    return request_page


@pytest.fixture
def list_bodies(get_page):
    return lambda **params: [item["body"] for item in get_page(**params)["items"]]


@pytest.fixture
def list_page_bodies(get_page):
    """Return a function that follows nextCursor to the end and returns each page's bodies."""

    def follow_cursors(**params):
        pages = [get_page(**params)]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(get_page(**params, cursor=cursor))
        return [[item["body"] for item in page["items"]] for page in pages]

    return follow_cursors


@pytest.fixture
def get_count(client, headers):
    def fetch_count(**params):
        return client.get("/suggestions/count", params=params, headers=headers).json()["count"]

    return fetch_count
