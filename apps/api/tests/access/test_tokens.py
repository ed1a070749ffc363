from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from tests.support.servers import run_concurrently
from tests.support.submitter import Submitter, get_error
from unsaid.access.models import SpentAccessToken
from unsaid.submissions.reply_tokens import generate_reply_token

EMAIL = "maya@example.edu"
PASSWORD = "open sesame"
PASSWORD_REQUIRED = (403, "password_required")
EMAIL_REQUIRED = (403, "email_verification_required")


@pytest.fixture
def box_settings():
    return {"password": PASSWORD, "emailMode": "domains", "allowedDomains": ["example.edu"]}


@pytest.fixture
def password_token(submitter):
    return submitter.get_password_token(PASSWORD)


@pytest.fixture
def access_token(submitter, mailer, password_token):
    return submitter.get_email_token(mailer, EMAIL, accessToken=password_token)


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize("token", [None, "", "not.a.token"])
@pytest.mark.parametrize(
    ("box_settings", "expected"),
    [({"password": PASSWORD}, PASSWORD_REQUIRED), ({"emailMode": "any"}, EMAIL_REQUIRED)],
)
def test_a_gate_cannot_be_skipped(submitter, token, expected):
    assert get_error(submitter.submit_suggestion(accessToken=token)) == expected


@pytest.mark.parametrize("box_settings", [{"password": PASSWORD}])
def test_a_password_token_covers_several_suggestions(submitter, password_token):
    responses = [submitter.submit_suggestion(accessToken=password_token) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]


@pytest.mark.parametrize(
    "box_settings", [{"emailMode": "any"}, {"emailMode": "any", "password": PASSWORD}]
)
def test_a_password_token_does_not_cover_email_verification(submitter, password_token):
    assert get_error(submitter.submit_suggestion(accessToken=password_token)) == EMAIL_REQUIRED


def test_requesting_a_code_needs_the_password_token(submitter, mailer):
    assert get_error(submitter.request_email_code(EMAIL)) == PASSWORD_REQUIRED
    assert not mailer.sent


def test_verifying_a_code_needs_the_password_token(submitter, mailer, password_token):
    attempt = submitter.start_email_attempt(mailer, EMAIL, accessToken=password_token)

    response = submitter.verify_email_code(**attempt | {"accessToken": None})

    assert get_error(response) == PASSWORD_REQUIRED


def test_a_token_does_not_open_another_box(client, other_box, access_token):
    response = Submitter(client, other_box["slug"]).submit_suggestion(accessToken=access_token)

    assert get_error(response) == PASSWORD_REQUIRED


@pytest.mark.parametrize("box_settings", [{"emailMode": "any"}])
def test_a_token_does_not_open_a_box_with_identical_settings(client, submitter, mailer, other_box):
    token = Submitter(client, other_box["slug"]).get_email_token(mailer, EMAIL)

    assert get_error(submitter.submit_suggestion(accessToken=token)) == EMAIL_REQUIRED


@pytest.mark.parametrize(
    ("key", "algorithm"), [(None, "none"), (jwt.Key.from_secret("k" * 32, "HS256"), "HS256")]
)
def test_a_forged_token_is_refused(submitter, password_token, key, algorithm):
    claims = decode_claims(password_token) | {"jti": str(uuid4()), "domain": "example.edu"}

    response = submitter.submit_suggestion(accessToken=jwt.encode(claims, key, algorithm))

    assert get_error(response) == PASSWORD_REQUIRED


@pytest.mark.parametrize(
    "changes", [{"password": "new password"}, {"emailMode": "any"}, {"allowedDomains": ["a.edu"]}]
)
def test_changing_a_gate_revokes_its_tokens(submitter, access_token, update_box, changes):
    update_box(**changes)

    assert get_error(submitter.submit_suggestion(accessToken=access_token)) == PASSWORD_REQUIRED


def test_other_edits_keep_tokens_valid(submitter, access_token, update_box):
    update_box(question="A new question?")

    assert submitter.submit_suggestion(accessToken=access_token).status_code == 201


@pytest.mark.parametrize(("minutes", "expected"), [(59, (201, None)), (61, PASSWORD_REQUIRED)])
def test_a_token_expires_after_one_hour(submitter, access_token, time_machine, minutes, expected):
    time_machine.move_to(timedelta(minutes=minutes))

    assert get_error(submitter.submit_suggestion(accessToken=access_token)) == expected


def test_a_verified_token_covers_one_of_several_concurrent_suggestions(submitter, access_token):
    errors = run_concurrently(
        lambda _: get_error(submitter.submit_suggestion(accessToken=access_token)), 4
    )

    assert Counter(errors) == {(201, None): 1, EMAIL_REQUIRED: 3}


def test_a_withdrawal_does_not_restore_a_spent_token(client, submitter, access_token):
    reply_token = generate_reply_token()
    submitter.submit_suggestion(accessToken=access_token, replyToken=reply_token)

    client.delete("/public/thread", headers={"X-Reply-Token": reply_token})

    assert get_error(submitter.submit_suggestion(accessToken=access_token)) == EMAIL_REQUIRED


def test_a_refused_suggestion_does_not_spend_the_token(submitter, access_token):
    refusal = submitter.submit_suggestion(accessToken=access_token, category="Unknown")

    assert refusal.status_code == 422
    assert submitter.submit_suggestion(accessToken=access_token).status_code == 201


def test_a_replay_needs_no_token(submitter, access_token):
    reply_token = generate_reply_token()
    original = submitter.submit_suggestion(accessToken=access_token, replyToken=reply_token)

    replay = submitter.submit_suggestion(replyToken=reply_token)

    assert (replay.status_code, replay.json()) == (201, original.json())


def test_a_token_holds_neither_the_email_nor_the_password_hash(access_token):
    claims = decode_claims(access_token)

    assert claims.keys() == {"aud", "exp", "jti", "domain"}
    assert not any(secret in repr(claims) for secret in ("maya", "argon2"))


@pytest.mark.parametrize("box_settings", [{"emailMode": "any"}])
def test_a_spent_token_records_no_exact_time(submitter, mailer, database, time_machine):
    time_machine.move_to(datetime(2030, 1, 1, 9, 47, 13, tzinfo=UTC))

    submitter.submit_suggestion(accessToken=submitter.get_email_token(mailer, EMAIL))

    expires_at = database.scalar(select(SpentAccessToken.expires_at))
    assert expires_at == datetime(2030, 1, 1, 11, tzinfo=UTC)
