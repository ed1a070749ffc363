from datetime import timedelta
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import func, select

from tests.support.servers import wait_until
from unsaid.access.models import SpentAccessToken, VerificationAttempt, VerificationReceipt
from unsaid.auth.models import OwnerSession, SignInToken
from unsaid.core.clock import get_current_time
from unsaid.jobs import schedule
from unsaid.jobs.cleanup import CLEANUP_LOCK_ID, delete_expired_rows


def create_expiring_rows(factory, owner, expires_at):
    """Insert one row into each of the five tables that the job covers."""
    box = factory.create_box(owner)
    factory.create_session_token(owner, expires_at=expires_at)
    for row in (
        SignInToken(token_hash=b"a", email=owner.email, expires_at=expires_at),
        SpentAccessToken(jti=uuid4(), expires_at=expires_at),
        VerificationAttempt(box_id=box.id, email_hash=b"a", code_hash=b"b", expires_at=expires_at),
        VerificationReceipt(box_id=box.id, code_hash=b"b", expires_at=expires_at),
    ):
        factory.insert_row(row)


def count_expiring_rows(database):
    models = (OwnerSession, SignInToken, SpentAccessToken, VerificationAttempt, VerificationReceipt)
    return sum(database.scalar(select(func.count()).select_from(model)) for model in models)


def test_expired_rows_are_deleted(call_service, database, factory, owner):
    create_expiring_rows(factory, owner, get_current_time())

    call_service(delete_expired_rows)

    assert count_expiring_rows(database) == 0


def test_unexpired_rows_are_kept(call_service, database, factory, owner):
    create_expiring_rows(factory, owner, get_current_time() + timedelta(minutes=5))

    call_service(delete_expired_rows)

    assert count_expiring_rows(database) == 5


def test_job_skips_while_another_worker_holds_the_lock(call_service, database, factory, owner):
    create_expiring_rows(factory, owner, get_current_time())
    database.execute(select(func.pg_advisory_lock(CLEANUP_LOCK_ID)))

    call_service(delete_expired_rows)

    database.execute(select(func.pg_advisory_unlock(CLEANUP_LOCK_ID)))
    assert count_expiring_rows(database) == 5


def test_running_application_schedules_the_job(app, database, factory, owner, monkeypatch):
    create_expiring_rows(factory, owner, get_current_time())
    monkeypatch.setattr(schedule, "JOB_INTERVAL_SECONDS", 0.1)

    with TestClient(app):
        assert wait_until(lambda: count_expiring_rows(database) == 0)
