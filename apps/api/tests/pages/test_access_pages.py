import re
from datetime import timedelta

import pytest

from tests.pages.browser import open_page
from tests.support.servers import run_concurrently
from tests.support.smtp import simulate_mail_outage
from unsaid.core.clock import get_current_time

BODY = "Line one of the suggestion.\r\nLine two."
EMAIL = "sam@example.edu"
PASSWORD = "lighthouse"
EMAIL_SETTINGS = {"emailMode": "domains", "allowedDomains": ["example.edu"]}


@pytest.fixture
def open_new_box(client, headers):
    def create_and_open_box(**fields):
        content = {"question": "What should we change?", "status": "active", **fields}
        return open_page(client, client.post("/boxes", json=content, headers=headers).json()["url"])

    return create_and_open_box


@pytest.fixture
def email_page(open_new_box):
    return open_new_box(**EMAIL_SETTINGS)


@pytest.fixture
def code_page(email_page):
    return email_page.submit_form("request_code", email=EMAIL)


@pytest.fixture
def locked_page(open_new_box):
    page = open_new_box(password=PASSWORD)
    for _ in range(5):
        page = page.submit_form("verify_password", password="incorrect")
    return page


def get_last_code(mailer):
    return re.search(r"\d{6}", mailer.sent[-1].text).group()


def get_wrong_code(mailer):
    return "111111" if get_last_code(mailer) == "000000" else "000000"


def test_wrong_password_shows_the_remaining_attempts(open_new_box):
    page = open_new_box(password=PASSWORD).submit_form("verify_password", password="incorrect")

    assert "That password isn’t right. 4 tries left." in page.text
    assert "incorrect" not in page.response.text


def test_fifth_wrong_password_locks_the_form(locked_page):
    assert "15 min Too many wrong passwords" in locked_page.text
    assert "password" not in locked_page.fields


def test_lock_survives_reopening_the_link(client, locked_page):
    page = open_page(client, locked_page.response.url)

    assert "Too many wrong passwords" in page.text


def test_lock_ends_after_15_minutes(locked_page, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15, seconds=1))

    page = locked_page.submit_form("start").submit_form("verify_password", password=PASSWORD)

    assert "Your suggestion" in page.text


def test_expired_access_token_asks_again_and_keeps_the_draft(open_new_box, time_machine):
    page = open_new_box(password=PASSWORD, categories=["Tools"])
    page = page.submit_form("verify_password", password=PASSWORD)
    time_machine.move_to(get_current_time() + timedelta(minutes=61))

    password_page = page.submit_form("submit", body=BODY, category="Tools")
    page = password_page.submit_form("verify_password", password=PASSWORD)

    assert "The password is needed again" in password_page.text
    assert (page.fields["body"], page.fields["category"]) == (BODY, "Tools")


def test_password_and_email_steps_lead_to_the_reply_code(open_new_box, mailer):
    page = open_new_box(password=PASSWORD, **EMAIL_SETTINGS)

    page = page.submit_form("verify_password", password=PASSWORD)
    page = page.submit_form("request_code", email=" Sam@Example.edu ")
    page = page.submit_form("verify_code", code=get_last_code(mailer))
    page = page.submit_form("submit", body=BODY)

    assert "It’s in the box." in page.text


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [("sam@example.org", "does not accept that address"), ("sam", "Enter a full email address")],
)
def test_refused_email_is_shown_again_and_gets_no_code(email_page, mailer, email, expected_message):
    page = email_page.submit_form("request_code", email=email)

    assert expected_message in page.text
    assert page.fields["email"] == email
    assert not mailer.sent


def test_mail_outage_keeps_the_email(email_page, mailer):
    with simulate_mail_outage(mailer):
        page = email_page.submit_form("request_code", email=EMAIL)

    assert "We couldn’t send the code" in page.text
    assert page.fields["email"] == EMAIL


def test_email_step_is_skipped_after_the_owner_removes_it(client, headers, email_page):
    (box,) = client.get("/boxes", headers=headers).json()["items"]
    client.patch(f"/boxes/{box['id']}", json={"emailMode": "off"}, headers=headers)

    page = email_page.submit_form("request_code", email=EMAIL)

    assert "Your suggestion" in page.text


def test_suggestion_form_does_not_contain_the_email(code_page, mailer):
    page = code_page.submit_form("verify_code", code=get_last_code(mailer))

    assert "Your suggestion" in page.text
    assert EMAIL not in page.response.text


@pytest.mark.parametrize(
    ("attempt_count", "expected_message"),
    [(1, "2 tries left."), (2, "1 try left."), (3, "no tries are left"), (4, "no longer works")],
)
def test_wrong_code_shows_the_remaining_attempts(
    code_page, mailer, attempt_count, expected_message
):
    for _ in range(attempt_count):
        code_page = code_page.submit_form("verify_code", code=get_wrong_code(mailer))

    assert expected_message in code_page.text


def test_resent_code_is_accepted(code_page, mailer):
    resent_page = code_page.submit_form("resend_code")

    page = resent_page.submit_form("verify_code", code=get_last_code(mailer))

    assert "We sent a new one" in resent_page.text
    assert "Your suggestion" in page.text


def test_last_code_still_works_after_a_rate_limited_resend(code_page, mailer):
    for _ in range(3):
        code_page = code_page.submit_form("resend_code")

    page = code_page.submit_form("verify_code", code=get_last_code(mailer))

    assert "Try again later" in code_page.text
    assert "Your suggestion" in page.text


def test_email_can_be_changed_at_the_code_step(code_page, mailer):
    code_page.submit_form("change_email").submit_form("request_code", email="alex@example.edu")

    assert mailer.sent[-1].to == "alex@example.edu"


def test_resent_email_form_sends_one_code_that_works(email_page, mailer):
    _, code_page = run_concurrently(
        lambda _: email_page.submit_form("request_code", email=EMAIL), 2
    )

    page = code_page.submit_form("verify_code", code=get_last_code(mailer))

    assert len(mailer.sent) == 1
    assert "Your suggestion" in page.text


def test_email_form_resent_with_another_email_sends_a_new_code(email_page, mailer):
    email_page.submit_form("request_code", email=EMAIL)

    email_page.submit_form("request_code", email="alex@example.edu")

    assert [mail.to for mail in mailer.sent] == [EMAIL, "alex@example.edu"]


def test_resent_code_form_needs_no_new_code(code_page, mailer):
    code_page.submit_form("verify_code", code=get_last_code(mailer))

    page = code_page.submit_form("verify_code", code=get_last_code(mailer))

    assert "It’s in the box." in page.submit_form("submit", body=BODY).text


def test_form_says_that_a_listed_domain_is_saved(code_page, mailer):
    page = code_page.submit_form("verify_code", code=get_last_code(mailer))

    assert "Only its domain is saved." in page.text
