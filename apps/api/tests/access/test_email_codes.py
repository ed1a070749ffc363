from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tests.support.servers import run_concurrently
from tests.support.smtp import simulate_mail_outage
from tests.support.submitter import Submitter, get_error
from unsaid.access.models import VerificationAttempt, VerificationReceipt
from unsaid.boxes.models import EmailMode
from unsaid.plans.models import Plan
from unsaid.submissions.models import Suggestion

EMAIL = "maya@example.edu"


@pytest.fixture
def box_settings():
    return {"emailMode": "domains", "allowedDomains": ["example.edu", "münchen.example"]}


@pytest.fixture
def attempt(submitter, mailer):
    return submitter.start_email_attempt(mailer, EMAIL)


@pytest.fixture
def wrong_attempt(attempt):
    return attempt | {"code": f"{(int(attempt['code']) + 1) % 10**6:06}"}


@pytest.mark.parametrize(
    "domain", ["other.edu", "notexample.edu", "mail.example.edu", "example.edu.other.edu"]
)
def test_another_domain_is_refused_before_any_mail(submitter, mailer, domain):
    response = submitter.request_email_code(f"maya@{domain}")

    assert get_error(response) == (403, "domain_not_allowed")
    assert not mailer.sent


@pytest.mark.parametrize(
    ("email_mode", "email", "expected_domain"),
    [
        ("domains", " Maya@EXAMPLE.edu ", "example.edu"),
        ("domains", "maya@München.example", "münchen.example"),
        ("any", "maya@personal.example", None),
    ],
)
def test_a_suggestion_keeps_the_domain_only_in_domain_mode(
    submitter, mailer, update_box, database, email_mode, email, expected_domain
):
    update_box(emailMode=email_mode)

    submitter.submit_suggestion(accessToken=submitter.get_email_token(mailer, email))

    suggestion = database.scalars(select(Suggestion)).one()
    assert (suggestion.verified, suggestion.verified_domain) == (True, expected_domain)


@pytest.mark.parametrize(
    "local_part", ["=?utf-8?q?maya?=", "=?utf-8?q?=0a?=", "maya%other.edu", "other.edu!maya"]
)
def test_an_address_that_mail_software_would_rewrite_is_refused(submitter, local_part):
    response = submitter.request_email_code(f"{local_part}@example.edu")

    assert get_error(response) == (422, "validation_failed")


def test_a_box_without_the_gate_sends_no_mail(submitter, mailer, update_box):
    update_box(emailMode="off")

    assert get_error(submitter.request_email_code(EMAIL)) == (409, "conflict")
    assert not mailer.sent


def test_the_mail_does_not_name_the_box(box, attempt, mailer):
    [mail] = mailer.sent

    assert mail.to == EMAIL
    assert not any(box[name] in repr(mail) for name in ("id", "slug", "question"))


@pytest.mark.parametrize(("plan", "expected"), [(Plan.PRO, True), (Plan.ENTERPRISE, False)])
def test_white_label_removes_our_name_from_the_mail(client, factory, mailer, plan, expected):
    box = factory.create_box(factory.create_owner(plan=plan), email_mode=EmailMode.ANY)

    Submitter(client, box.slug).request_email_code(EMAIL)

    assert ("Unsaid" in repr(mailer.sent[-1])) is expected


def test_an_attempt_holds_neither_the_email_nor_the_code(submitter, mailer, update_box, database):
    update_box(emailMode="any")

    attempt = submitter.start_email_attempt(mailer, EMAIL)

    row = database.execute(select(VerificationAttempt.__table__)).one()
    assert "example.edu" not in repr(tuple(row))
    assert attempt["code"].encode() not in row.code_hash


def test_one_email_has_a_different_hash_in_each_box(client, attempt, other_box, database):
    Submitter(client, other_box["slug"]).request_email_code(EMAIL)

    assert len(set(database.scalars(select(VerificationAttempt.email_hash)))) == 2


def test_a_pasted_code_ignores_separators(submitter, attempt):
    code = f" {attempt['code'][:3]} - {attempt['code'][3:]}\n"

    assert submitter.verify_email_code(**attempt | {"code": code}).status_code == 200


def test_an_incomplete_code_is_a_validation_error(submitter, attempt):
    response = submitter.verify_email_code(**attempt | {"code": "12345"})

    assert response.json()["fields"].keys() == {"code"}


def test_success_deletes_the_attempt(submitter, attempt, database):
    submitter.verify_email_code(**attempt).raise_for_status()

    assert database.scalar(select(VerificationAttempt)) is None


def test_success_records_no_exact_time(submitter, mailer, database, time_machine):
    time_machine.move_to(datetime(2030, 1, 1, 9, 47, 13, tzinfo=UTC))

    submitter.get_email_token(mailer, EMAIL)

    expires_at = database.scalar(select(VerificationReceipt.expires_at))
    assert expires_at == datetime(2030, 1, 1, 11, tzinfo=UTC)


def test_replays_of_a_correct_code_admit_one_suggestion_in_total(submitter, attempt):
    grants = run_concurrently(
        lambda _: submitter.verify_email_code(**attempt).raise_for_status().json(), 3
    )

    status_codes = [submitter.submit_suggestion(**grant).status_code for grant in grants]

    assert status_codes == [201, 403, 403]


def test_a_wrong_code_is_refused_after_success(submitter, attempt, wrong_attempt):
    submitter.verify_email_code(**attempt)

    assert get_error(submitter.verify_email_code(**wrong_attempt)) == (403, "email_code_expired")


def test_a_code_is_refused_once_its_token_is_spent(submitter, attempt):
    submitter.submit_suggestion(**submitter.verify_email_code(**attempt).json())

    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")


def test_a_replay_is_refused_after_two_hours(submitter, attempt, time_machine):
    submitter.verify_email_code(**attempt)
    time_machine.move_to(timedelta(hours=2))

    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")


@pytest.mark.parametrize(
    ("minutes", "expected"), [(9, (200, None)), (10, (403, "email_code_expired"))]
)
def test_a_code_expires_after_ten_minutes(
    submitter, attempt, database, time_machine, minutes, expected
):
    time_machine.move_to(timedelta(minutes=minutes))

    assert get_error(submitter.verify_email_code(**attempt)) == expected
    assert database.scalar(select(VerificationAttempt)) is None


def test_the_third_try_can_succeed(submitter, attempt, wrong_attempt):
    failures = [submitter.verify_email_code(**wrong_attempt) for _ in range(2)]

    assert [failure.json()["remainingAttempts"] for failure in failures] == [2, 1]
    assert submitter.verify_email_code(**attempt).status_code == 200


def test_concurrent_guesses_get_three_tries(submitter, attempt, wrong_attempt):
    errors = run_concurrently(lambda _: get_error(submitter.verify_email_code(**wrong_attempt)), 10)

    assert Counter(errors) == {(403, "wrong_email_code"): 3, (403, "email_code_expired"): 7}
    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")


def test_a_new_code_cancels_the_old_one(submitter, attempt, mailer):
    new_attempt = submitter.start_email_attempt(mailer, EMAIL.upper())

    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")
    assert submitter.verify_email_code(**new_attempt).status_code == 200


def test_a_wrong_guess_does_not_reveal_a_newer_request(client, box, submitter, wrong_attempt):
    Submitter(client, box["slug"]).request_email_code(EMAIL)

    assert get_error(submitter.verify_email_code(**wrong_attempt)) == (403, "wrong_email_code")


def test_a_failed_delivery_keeps_the_old_code(submitter, attempt, mailer):
    with simulate_mail_outage(mailer):
        response = submitter.request_email_code(EMAIL)

    assert get_error(response) == (503, "mail_unavailable")
    assert submitter.verify_email_code(**attempt).status_code == 200


def test_a_code_does_not_work_in_another_box(client, attempt, other_box):
    response = Submitter(client, other_box["slug"]).verify_email_code(**attempt)

    assert get_error(response) == (403, "email_code_expired")


def test_removing_a_domain_cancels_its_codes(submitter, attempt, update_box):
    update_box(allowedDomains=["other.edu"])

    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")
