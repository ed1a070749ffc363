import subprocess

from fastapi.testclient import TestClient

from unsaid.app import create_app
from unsaid.submissions.reply_tokens import generate_reply_token


def test_restored_dump_serves_old_and_new_suggestions_in_order(
    settings, services, factory, owner, headers, empty_database_url, tmp_path
):
    box = factory.create_box(owner)
    factory.create_suggestion(box, "Before the backup")
    dump_path = tmp_path / "unsaid.dump"

    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={dump_path}", settings.database_url], check=True
    )
    subprocess.run(
        ["pg_restore", "--no-owner", f"--dbname={empty_database_url}", dump_path], check=True
    )

    restored_settings = settings.model_copy(update={"database_url": empty_database_url})
    with TestClient(create_app(restored_settings, services)) as client:
        suggestion = {"replyToken": generate_reply_token(), "body": "After the restore"}
        client.post(f"/public/boxes/{box.slug}/suggestions", json=suggestion)
        inbox = client.get("/suggestions", headers=headers).json()["items"]
    assert [item["body"] for item in inbox] == ["After the restore", "Before the backup"]
