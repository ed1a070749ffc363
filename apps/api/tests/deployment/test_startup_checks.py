import re
from pathlib import Path

import pytest

from dev.config import DEV_MASTER_KEY, build_dev_settings
from dev.database import derive_database_url
from unsaid.core.config import RateLimit, RateLimits
from unsaid.core.production_config import ProductionSettings

DEPLOYMENT_GUIDE_PATH = Path(__file__).parents[4] / "docs" / "deployment.md"


def list_reported_settings(result):
    return set(re.findall(r"^  (\w+):", result.output, re.MULTILINE))


def test_complete_environment_starts_the_server(invoke_cli, uvicorn_run):
    assert invoke_cli("serve").exit_code == 0
    uvicorn_run.assert_called_once()


def test_every_missing_setting_is_listed_at_once(invoke_cli, production_environment):
    result = invoke_cli("serve", **dict.fromkeys(production_environment))

    assert result.exit_code == 1
    optional_names = {"SMTP_PORT", "SSL_CERT_FILE", "APPLE_URL", "EMAIL_CODE_RESPONSE_SECONDS"}
    assert list_reported_settings(result) == production_environment.keys() - optional_names


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://maya:hunter2@/unsaid"),
        ("MASTER_KEY", "change-me"),
        ("MASTER_KEY", DEV_MASTER_KEY.get_secret_value()),
        ("PUBLIC_URL", "http://unsaid.example"),
        ("PUBLIC_URL", "https://unsaid.example/app"),
        ("PUBLIC_URL", "unsaid.example"),
        ("FORWARDED_ALLOW_IPS", "*"),
        ("FORWARDED_ALLOW_IPS", "127.0.0.1, 0.0.0.0/0"),
        ("MAIL_FROM", "Unsaid"),
        ("SMTP_SECURITY", "none"),
        ("APPLE_PRIVATE_KEY", "AuthKey.p8"),
    ],
)
def test_unsafe_setting_is_named_without_its_value(invoke_cli, uvicorn_run, name, value):
    result = invoke_cli("serve", **{name: value})

    assert list_reported_settings(result) == {name}
    assert value not in result.output
    uvicorn_run.assert_not_called()


def test_several_workers_require_redis(invoke_cli):
    result = invoke_cli("serve", "--workers=2")

    assert result.exit_code == 1
    assert "requires REDIS_URL" in result.output


def test_unmigrated_database_names_the_command_to_run(invoke_cli, empty_database_url):
    result = invoke_cli("serve", DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert "Run `unsaid migrate`" in result.output


@pytest.mark.parametrize("command", ["serve", "migrate"])
def test_missing_database_gives_one_line(invoke_cli, database_url, command):
    result = invoke_cli(command, DATABASE_URL=derive_database_url(database_url, "missing"))

    [message] = result.output.splitlines()
    assert message.startswith("Cannot use the database at DATABASE_URL")


def test_master_key_of_another_database_is_refused(invoke_cli, factory, owner):
    factory.create_box(owner)

    result = invoke_cli("serve", MASTER_KEY=invoke_cli("generate-master-key").output.strip())

    assert result.exit_code == 1
    assert "MASTER_KEY does not match" in result.output


def test_one_corrupt_box_key_does_not_prevent_startup(invoke_cli, factory, owner):
    factory.create_box(owner, wrapped_key=b"corrupt")
    factory.create_box(owner)

    assert invoke_cli("serve").exit_code == 0


def test_one_variable_overrides_part_of_a_rate_limit(monkeypatch, settings):
    monkeypatch.setenv("RATE_LIMITS__WRONG_PASSWORDS_PER_CONNECTION__COUNT", "3")

    rate_limits = build_dev_settings(settings.database_url, settings.public_url).rate_limits

    assert rate_limits.wrong_passwords_per_connection == RateLimit(count=3, window_seconds=900)


def test_fingerprints_are_normalized_to_the_form_that_android_expects(monkeypatch, settings):
    expected = [":".join(["AB"] * 32), ":".join(["CD"] * 32)]
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", f"{'ab' * 32}, {expected[1]}")

    loaded_settings = build_dev_settings(settings.database_url, settings.public_url)

    assert loaded_settings.android_certificate_fingerprints == expected


def test_deployment_guide_lists_every_setting():
    names = {name.upper() for name in ProductionSettings.model_fields | RateLimits.model_fields}

    guide = DEPLOYMENT_GUIDE_PATH.read_text(encoding="utf-8")

    assert {name for name in names if f"`{name}" not in guide} == set()
