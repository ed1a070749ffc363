"""Retrying clients submit while the server is killed or its database connections are cut."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import httpx2
import pytest
from sqlalchemy import select

from tests.support.database import terminate_connections
from tests.support.production import PROCESS_TIMEOUT_SECONDS, run_server_process
from tests.support.servers import wait_until
from tests.support.submitter import Submitter
from unsaid.boxes.models import Box, ChannelKind, ShareChannel
from unsaid.plans.models import Plan, UsageMonth
from unsaid.submissions.models import Suggestion
from unsaid.submissions.reply_tokens import generate_reply_token

SUBMISSION_COUNT = 1000
CLIENT_COUNT = 16
CHANNEL_TOKEN = "poster"
COUNTERS = (
    Box.submission_count,
    Box.month_submission_count,
    UsageMonth.submission_count,
    ShareChannel.submit_count,
)


class RetryingClients:
    """Each client resends its suggestion to the current `server` until it is acknowledged."""

    def __init__(self, server, box):
        self.server = server
        self.acknowledged_ids = []
        self.has_retried = False
        self._box = box

    @contextmanager
    def run(self):
        """Submit in the background, and wait for the remaining submissions when the block exits."""
        executor = ThreadPoolExecutor(CLIENT_COUNT)
        try:
            futures = [executor.submit(self._submit_suggestion) for _ in range(SUBMISSION_COUNT)]
            yield
            for future in futures:
                future.result()
        finally:
            executor.shutdown(cancel_futures=True)

    def wait_for_acknowledgements(self, count):
        wait_until(lambda: len(self.acknowledged_ids) >= count, PROCESS_TIMEOUT_SECONDS)

    def _submit_suggestion(self):
        reply_token = generate_reply_token()
        receipt = wait_until(lambda: self._send_request(reply_token), 2 * PROCESS_TIMEOUT_SECONDS)
        self.acknowledged_ids.append(receipt["suggestionId"])

    def _send_request(self, reply_token):
        """Return the receipt, or None after a failure that a client should retry."""
        submitter = Submitter(self.server.client, self._box.slug)
        with suppress(httpx2.TransportError):
            response = submitter.submit_suggestion(
                replyToken=reply_token, channelToken=CHANNEL_TOKEN
            )
            if response.status_code != 503:
                return response.raise_for_status().json()
        self.has_retried = True
        return None


@pytest.fixture
def production_environment(production_environment):
    return production_environment | {"RATE_LIMITS__SUBMISSIONS_PER_IP_ADDRESS__COUNT": "100000"}


@pytest.fixture
def clients(production_server, factory):
    box = factory.create_box(factory.create_owner(plan=Plan.ENTERPRISE))
    factory.insert_row(
        ShareChannel(box_id=box.id, kind=ChannelKind.CUSTOM, label="Poster", token=CHANNEL_TOKEN)
    )
    return RetryingClients(production_server, box)


def assert_each_submission_is_stored_and_counted_once(clients, database):
    stored_ids = [str(suggestion_id) for suggestion_id in database.scalars(select(Suggestion.id))]
    assert clients.has_retried
    assert len(stored_ids) == SUBMISSION_COUNT
    assert sorted(stored_ids) == sorted(clients.acknowledged_ids)
    assert {database.scalar(select(counter)) for counter in COUNTERS} == {SUBMISSION_COUNT}


def test_killed_server_loses_and_repeats_no_submission(
    clients, database, production_environment, tmp_path
):
    with (
        run_server_process(production_environment, tmp_path / "replacement.log") as replacement,
        clients.run(),
    ):
        clients.wait_for_acknowledgements(SUBMISSION_COUNT // 3)
        clients.server.process.kill()
        clients.server.process.wait()
        clients.server = replacement

    assert_each_submission_is_stored_and_counted_once(clients, database)


def test_terminated_database_connections_lose_and_repeat_no_submission(clients, database):
    with clients.run():
        for count in range(50, SUBMISSION_COUNT, 50):
            clients.wait_for_acknowledgements(count)
            terminate_connections(database)

    assert_each_submission_is_stored_and_counted_once(clients, database)
