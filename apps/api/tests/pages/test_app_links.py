import re
from pathlib import Path

import pytest

from tests.pages.browser import open_page

MOBILE_DIRECTORY = Path(__file__).parents[3] / "mobile"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"android_certificate_fingerprints": [FINGERPRINT]})


def get_apple_details(client):
    (details,) = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]
    return details


def test_apple_association_names_the_team_and_bundle(client):
    assert get_apple_details(client)["appIDs"] == ["DEVTEAM123.com.unsaid.app"]


def test_apple_association_has_the_paths_of_the_android_manifest(client):
    manifest = (MOBILE_DIRECTORY / "android/app/src/main/AndroidManifest.xml").read_text()
    expected_paths = {
        f"{path}*" if prefix else path
        for prefix, path in re.findall('android:path(Prefix)?="(.+?)"', manifest)
    }

    components = get_apple_details(client)["components"]

    assert {component["/"] for component in components} == expected_paths


def test_asset_links_name_the_android_application_and_certificate(client):
    gradle_script = (MOBILE_DIRECTORY / "android/app/build.gradle").read_text()

    (statement,) = client.get("/.well-known/assetlinks.json").json()

    assert statement["relation"] == ["delegate_permission/common.handle_all_urls"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": re.search(r"applicationId\W+([\w.]+)", gradle_script)[1],
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


def test_sign_in_page_does_not_spend_the_token(client, mailer):
    client.post("/auth/link", json={"email": "sam@owner.example"})
    url, token = re.search(r"(\S+#token=(\S+))", mailer.sent[-1].text).groups()

    page = open_page(client, url)

    assert "Continue on your phone" in page.text
    assert client.post("/auth/verify", json={"token": token, "timeZone": "UTC"}).is_success
