"""Workers that share one Redis. Each has its own port, so that a test can choose between them."""

from uuid import uuid4

import psutil
import pytest
import redis
import socketio
from sqlalchemy import func, select

from tests.support.production import run_server_process
from tests.support.redis import RedisServer
from tests.support.servers import run_concurrently, wait_until
from unsaid.submissions.models import Suggestion
from unsaid.submissions.reply_tokens import generate_reply_token

pytestmark = pytest.mark.redis

parametrize_outage = pytest.mark.parametrize(
    "simulate_outage", [RedisServer.simulate_crash, RedisServer.simulate_hang]
)


@pytest.fixture
def environment(production_environment, redis_server):
    return production_environment | {"REDIS_URL": redis_server.url}


@pytest.fixture
def worker(environment, tmp_path):
    with run_server_process(environment, tmp_path / "worker.log") as server:
        yield server


@pytest.fixture
def other_worker(environment, tmp_path):
    with run_server_process(environment, tmp_path / "other-worker.log") as server:
        yield server


@pytest.fixture
def redis_client(redis_server):
    with redis.Redis.from_url(redis_server.url, decode_responses=True) as client:
        yield client


@pytest.fixture
def owner_socket(other_worker, factory, owner, box):
    auth = {"sessionToken": factory.create_session_token(owner)}
    with socketio.SimpleClient(reconnection=False, handle_sigint=False) as socket:
        socket.connect(other_worker.url, auth=auth, transports=["websocket"], wait_timeout=30)
        assert socket.call("box:join", {"boxId": str(box.id)}) == {"ok": True}
        yield socket


def submit_suggestion(server, box, connection_id=None):
    return server.client.post(
        f"/public/boxes/{box.slug}/suggestions",
        json={"replyToken": generate_reply_token(), "body": "Fewer meetings."},
        headers={"X-Connection-Id": str(connection_id or uuid4())},
    )


def assert_event_is_delivered(server, box, owner_socket, redis_client):
    wait_until(redis_client.pubsub_channels)
    receipt = submit_suggestion(server, box).json()
    assert owner_socket.receive(timeout=30) == ["suggestion:new", receipt]


def test_workers_option_starts_worker_processes(environment, tmp_path, box):
    with run_server_process(environment, tmp_path / "server.log", workers=2) as server:
        assert submit_suggestion(server, box).status_code == 201
        assert len(psutil.Process(server.process.pid).children()) >= 2


def test_workers_share_a_rate_limit(worker, other_worker, box):
    connection_id = uuid4()

    responses = [
        submit_suggestion(server, box, connection_id) for server in [worker, other_worker] * 3
    ]

    assert [response.status_code for response in responses] == [201] * 5 + [429]


def test_event_reaches_a_socket_on_another_worker(worker, box, owner_socket, redis_client):
    assert_event_is_delivered(worker, box, owner_socket, redis_client)


def test_redis_holds_only_opaque_keys_that_expire(worker, box, redis_client):
    connection_id = uuid4()

    submit_suggestion(worker, box, connection_id)

    keys = redis_client.keys()
    assert keys
    assert all(redis_client.ttl(key) > 0 for key in keys)
    assert not any(str(value) in str(keys) for value in (connection_id, box.id, "127.0.0.1"))


@parametrize_outage
def test_outage_refuses_submissions_without_exhausting_the_database_pool(
    worker, box, database, redis_server, simulate_outage
):
    submit_suggestion(worker, box)

    with simulate_outage(redis_server):
        responses = run_concurrently(lambda _: submit_suggestion(worker, box), 60)

    assert {response.json()["message"] for response in responses} == {
        "The rate limiter is unavailable."
    }
    assert database.scalar(select(func.count(Suggestion.id))) == 1


@parametrize_outage
def test_owner_can_reply_during_an_outage(
    worker, box, factory, headers, redis_server, simulate_outage
):
    path = f"/suggestions/{factory.create_suggestion(box).id}/messages"
    reply = {"id": str(uuid4()), "body": "Agreed."}

    with simulate_outage(redis_server):
        response = worker.client.post(path, json=reply, headers=headers)

    assert response.status_code == 201


@parametrize_outage
def test_submissions_and_events_resume_without_a_restart(
    worker, box, owner_socket, redis_server, redis_client, simulate_outage
):
    assert_event_is_delivered(worker, box, owner_socket, redis_client)

    with simulate_outage(redis_server):
        assert submit_suggestion(worker, box).status_code == 503

    assert_event_is_delivered(worker, box, owner_socket, redis_client)
