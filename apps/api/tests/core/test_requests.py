import pytest
from fastapi import Request

from unsaid.core.dependencies import get_ip_address


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_check_needs_no_credentials(client, method):
    assert client.request(method, "/health").status_code == 200


def test_responses_are_not_cacheable_by_default(client, headers):
    assert client.get("/account", headers=headers).headers["Cache-Control"] == "no-store"


@pytest.mark.anyio
@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
async def test_ip_address_identifies_one_subscriber(host, expected):
    request = Request({"type": "http", "client": (host, 50000)})

    assert await get_ip_address(request) == expected
