import socket
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from dev.__main__ import main, prepare_database
from dev.app import create_dev_app
from dev.config import DevEnvironment


@pytest.fixture
def client(database_url, database):
    environment = DevEnvironment(database_url=database_url, preview_port=5173)
    with TestClient(create_dev_app(environment)) as client:
        yield client


def test_mailbox_lists_the_newest_mail_first(client):
    for email in ("first@owner.example", "second@owner.example"):
        client.post("/auth/link", json={"email": email})

    mailbox = client.get("/dev/mailbox").json()

    assert [mail["to"] for mail in mailbox] == ["second@owner.example", "first@owner.example"]


def test_generated_link_signs_in(client):
    url = client.post("/dev/sign-in-links", json={"email": "maya@owner.example"}).json()["url"]
    token = url.partition("#token=")[2]

    response = client.post("/auth/verify", json={"token": token, "timeZone": "UTC"})

    assert response.status_code == 200


def test_plan_route_changes_the_plan(client, headers):
    client.put("/dev/plan", json={"plan": "pro"}, headers=headers)

    assert client.get("/account", headers=headers).json()["plan"] == "pro"


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://other.example", False)]
)
def test_only_the_preview_can_read_responses_across_origins(client, origin, is_allowed):
    response = client.get("/dev/mailbox", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_unreachable_database_gives_one_line_that_names_the_fix():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://maya:hunter2@127.0.0.1:{closed_socket.getsockname()[1]}/unsaid"

        with pytest.raises(SystemExit) as raised:
            prepare_database(url, reset=False)

    [message] = str(raised.value).splitlines()
    assert "Start PostgreSQL, or set DATABASE_URL" in message
    assert "hunter2" not in message


def test_no_serve_option_seeds_the_database_and_prints_nothing(database_url, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with patch("dev.__main__.configure_logging"), patch("dev.__main__.seed_database") as seed:
        main(serve=False)

    seed.assert_awaited_once()
    assert capsys.readouterr().out == ""
