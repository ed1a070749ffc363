import pytest

from tests.pages.browser import open_box_page
from unsaid.boxes.models import ChannelKind, ShareChannel

PREVIEW_HEADERS = [
    {"User-Agent": "WhatsApp/2.23.20.0 A"},
    {"User-Agent": "Mozilla/5.0 Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0"},
    {"User-Agent": "Slackbot-LinkExpanding 1.0"},
    {"User-Agent": "Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5"},
    {"Sec-Purpose": "prefetch"},
]
BROWSER_USER_AGENTS = [
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1",
    "Mozilla/5.0 (Linux; Android 10; CUBOT X30) Chrome/120.0.0.0 Mobile Safari/537.36",
]


@pytest.fixture
def channel(factory, box):
    return factory.insert_row(
        ShareChannel(box_id=box.id, kind=ChannelKind.WHATSAPP, label="WhatsApp", token="a1b2c3d4")
    )


def get_open_graph_tags(page):
    tags = page.find_elements("meta")
    return {tag["property"]: tag["content"] for tag in tags if "property" in tag}


@pytest.mark.parametrize("user_agent", BROWSER_USER_AGENTS)
def test_visit_counts_one_open_and_one_submission(client, database, box, channel, user_agent):
    page = open_box_page(
        client, box, params={"c": channel.token}, headers={"User-Agent": user_agent}
    )

    page.submit_form("submit", body="Short").submit_form("submit", body="Fewer meetings, please.")

    stored_channel = database.get(ShareChannel, channel.id)
    assert (stored_channel.open_count, stored_channel.submit_count) == (1, 1)


@pytest.mark.parametrize("request_headers", PREVIEW_HEADERS)
def test_link_preview_counts_no_open(client, database, box, channel, request_headers):
    page = open_box_page(client, box, params={"c": channel.token}, headers=request_headers)

    assert get_open_graph_tags(page)["og:title"] == box.question
    assert database.get(ShareChannel, channel.id).open_count == 0


def test_head_request_counts_no_open(client, database, box, channel):
    response = client.head(f"/b/{box.slug}?c={channel.token}")

    assert response.status_code == 200
    assert database.get(ShareChannel, channel.id).open_count == 0


def test_preview_image_is_served(client, box):
    image_url = get_open_graph_tags(open_box_page(client, box))["og:image"]

    assert image_url.startswith("https://")
    assert client.get(image_url).headers["Content-Type"] == "image/png"


@pytest.mark.parametrize("channel_token", ["unknown", "\x00", "x" * 500])
def test_link_with_a_malformed_channel_token_still_works(client, box, channel_token):
    form_page = open_box_page(client, box, params={"c": channel_token})

    page = form_page.submit_form("submit", body="Fewer meetings, please.")

    assert "It’s in the box." in page.text


def test_old_slug_redirects_with_its_channel_token(client, headers, box):
    client.patch(f"/boxes/{box.id}", json={"slug": "new-slug"}, headers=headers)

    page = open_box_page(client, box, params={"c": "a1b2c3d4"})

    assert page.response.url == "https://unsaid.example/b/new-slug?c=a1b2c3d4"
    assert box.question in page.text
