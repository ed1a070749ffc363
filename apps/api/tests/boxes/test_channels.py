from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.servers import run_concurrently
from tests.support.submitter import Submitter, get_error
from unsaid.boxes.models import ShareChannel


@pytest.fixture
def channels_path(box):
    return f"/boxes/{box['id']}/channels"


@pytest.fixture
def post_channel(client, headers, channels_path):
    return lambda **fields: client.post(
        channels_path, json={"label": "Slack"} | fields, headers=headers
    )


@pytest.fixture
def list_channels(client, headers, channels_path):
    return lambda: client.get(channels_path, headers=headers).json()["items"]


def test_a_box_starts_with_four_channels_that_have_their_own_links(box):
    channels = box["channels"]

    assert [channel["kind"] for channel in channels] == [
        "qr_code",
        "whatsapp",
        "email",
        "copied_link",
    ]
    assert all(channel["url"] == f"{box['url']}?c={channel['token']}" for channel in channels)


def test_a_replayed_creation_adds_one_channel(post_channel, list_channels):
    channel = post_channel(id=str(uuid4())).json()

    response = post_channel(id=channel["id"])

    assert (response.status_code, response.json()) == (201, channel)
    assert list_channels()[4:] == [channel]


def test_concurrent_creations_stop_at_ten_channels(post_channel):
    errors = run_concurrently(lambda _: get_error(post_channel()), 10)

    assert Counter(errors) == {(201, None): 6, (409, "channel_limit_reached"): 4}


def test_a_channel_of_another_box_cannot_be_read_by_a_replay(post_channel, post_box, other_headers):
    channel = post_box(other_headers).json()["channels"][0]

    assert get_error(post_channel(id=channel["id"])) == (409, "conflict")


def test_a_channel_of_another_box_cannot_be_deleted(client, post_channel, post_box, other_headers):
    path = f"/boxes/{post_box(other_headers).json()['id']}/channels/{post_channel().json()['id']}"

    assert get_error(client.delete(path, headers=other_headers)) == (404, "not_found")


def test_a_default_channel_cannot_be_deleted(client, headers, box, channels_path):
    response = client.delete(f"{channels_path}/{box['channels'][0]['id']}", headers=headers)

    assert get_error(response) == (409, "conflict")


def test_the_link_of_a_deleted_channel_works_and_counts_nothing(
    client, headers, box, channels_path, post_channel, list_channels
):
    channel = post_channel().json()

    client.delete(f"{channels_path}/{channel['id']}", headers=headers)

    submitter = Submitter(client, box["slug"])
    assert submitter.open_box(channelToken=channel["token"]).status_code == 200
    assert submitter.submit_suggestion(channelToken=channel["token"]).status_code == 201
    assert list_channels() == box["channels"]


def test_an_open_counts_for_its_channel_only(client, box, list_channels):
    Submitter(client, box["slug"]).open_box(channelToken=box["channels"][1]["token"])

    assert [channel["openCount"] for channel in list_channels()] == [0, 1, 0, 0]


def test_a_channel_token_counts_nothing_in_another_box(client, box, post_box, database):
    submitter = Submitter(client, post_box(status="active").json()["slug"])

    submitter.open_box(channelToken=box["channels"][0]["token"]).raise_for_status()
    submitter.submit_suggestion(channelToken=box["channels"][0]["token"]).raise_for_status()

    assert (
        database.scalar(select(func.sum(ShareChannel.open_count + ShareChannel.submit_count))) == 0
    )


@pytest.mark.parametrize(("submit_count", "expected"), [(4, 0), (5, 5), (9, 5)])
def test_submit_counts_are_stored_exactly_and_shown_in_steps_of_five(
    client, box, list_channels, database, submit_count, expected
):
    for _ in range(submit_count):
        Submitter(client, box["slug"]).submit_suggestion(channelToken=box["channels"][0]["token"])

    assert list_channels()[0]["submitCount"] == expected
    assert database.scalar(select(func.sum(ShareChannel.submit_count))) == submit_count
