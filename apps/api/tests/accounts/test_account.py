import pytest


def test_update_changes_only_the_given_fields(client, headers):
    client.patch("/account", json={"timeZone": "Asia/Calcutta"}, headers=headers)

    client.patch(
        "/account", json={"displayName": " Maya ", "dailySummaryEnabled": False}, headers=headers
    )

    account = client.get("/account", headers=headers).json()
    assert account["displayName"] == "Maya"
    assert account["dailySummaryEnabled"] is False
    assert account["timeZone"] == "Asia/Calcutta"


def test_daily_summary_is_on_by_default(client, headers):
    assert client.get("/account", headers=headers).json()["dailySummaryEnabled"] is True


@pytest.mark.parametrize("changes", [{"timeZone": "Mars/Olympus"}, {"displayName": "x" * 61}])
def test_invalid_update_names_the_field(client, headers, changes):
    response = client.patch("/account", json=changes, headers=headers)

    assert response.status_code == 422
    assert response.json()["fields"].keys() == changes.keys()


def test_update_cannot_change_the_plan_or_the_email(client, owner, headers):
    changes = {"plan": "enterprise", "email": "other@owner.example"}

    account = client.patch("/account", json=changes, headers=headers).json()

    assert (account["plan"], account["email"]) == ("free", owner.email)
