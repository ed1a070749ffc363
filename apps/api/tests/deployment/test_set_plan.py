from datetime import date

from unsaid.accounts.models import Owner
from unsaid.plans.models import Plan


def test_plan_and_renewal_date_are_set_by_email(invoke_cli, database, owner):
    result = invoke_cli("set-plan", f" {owner.email.upper()}", "Pro", "--renews-on=2030-01-31")

    assert result.exit_code == 0
    stored_owner = database.get(Owner, owner.id)
    assert (stored_owner.plan, stored_owner.plan_renews_at.date()) == (Plan.PRO, date(2030, 1, 31))


def test_account_without_an_email_is_found_by_id(invoke_cli, database, factory):
    owner = factory.create_owner(email=None)

    invoke_cli("set-plan", str(owner.id), "enterprise")

    assert database.get(Owner, owner.id).plan is Plan.ENTERPRISE


def test_unknown_account_is_reported(invoke_cli):
    result = invoke_cli("set-plan", "nobody@owner.example", "pro")

    assert result.exit_code == 1
    assert "No account has" in result.output
