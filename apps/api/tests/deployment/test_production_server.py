"""Submit and reply on a real `unsaid` process, from the checkout and from an installed wheel."""

import subprocess
import venv
from importlib.metadata import distributions
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.production import (
    UNSAID_COMMAND,
    run_server_process,
    run_unsaid,
    sign_in_by_email,
)
from unsaid.submissions.reply_tokens import generate_reply_token

PROJECT_DIRECTORY = Path(__file__).parents[2]


def install_wheel(output_directory):
    """Install the wheel into a new virtual environment, with the versions that this one has."""
    subprocess.run(
        ["poetry", "build", "--format=wheel", f"--output={output_directory}"],
        cwd=PROJECT_DIRECTORY,
        check=True,
    )
    [wheel_path] = output_directory.glob("*.whl")

    constraints_path = output_directory / "constraints.txt"
    constraints_path.write_text(
        "\n".join(f"{package.name}=={package.version}" for package in distributions())
    )

    venv.create(output_directory / "venv", with_pip=True)
    bin_directory = output_directory / "venv" / "bin"
    subprocess.run(
        [bin_directory / "pip", "install", f"--constraint={constraints_path}", wheel_path],
        check=True,
    )
    return bin_directory / "unsaid"


@pytest.fixture(params=["checkout", pytest.param("wheel", marks=pytest.mark.wheel)])
def command(request, tmp_path):
    return [install_wheel(tmp_path)] if request.param == "wheel" else UNSAID_COMMAND


@pytest.fixture
def client(command, production_environment, empty_database_url, tmp_path):
    environment = production_environment | {"DATABASE_URL": empty_database_url}
    run_unsaid(environment, "migrate", command=command)
    with run_server_process(environment, tmp_path / "server.log", command=command) as server:
        yield server.client


def test_new_installation_delivers_a_suggestion_and_its_reply(client, smtp_server):
    headers = sign_in_by_email(client, smtp_server, "maya@northwind.example")
    new_box = {"question": "What should we change?", "status": "active"}
    slug = client.post("/boxes", json=new_box, headers=headers).json()["slug"]
    reply_token = generate_reply_token()

    link_page = client.get(f"/b/{slug}")
    new_suggestion = {"replyToken": reply_token, "body": "Fewer meetings, please."}
    client.post(f"/public/boxes/{slug}/suggestions", json=new_suggestion)
    [suggestion] = client.get("/suggestions", headers=headers).json()["items"]
    reply = {"id": str(uuid4()), "body": "Agreed."}
    client.post(f"/suggestions/{suggestion['id']}/messages", json=reply, headers=headers)
    thread = client.get("/public/thread", headers={"X-Reply-Token": reply_token}).json()

    assert new_box["question"] in link_page.text
    assert suggestion["body"] == new_suggestion["body"]
    assert [message["body"] for message in thread["messages"]] == [reply["body"]]
