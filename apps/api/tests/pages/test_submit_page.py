import pytest
from sqlalchemy.exc import OperationalError

from tests.pages.browser import Page, open_box_page, open_page
from unsaid.boxes.models import BoxStatus, IdentityMode
from unsaid.core.server import MAX_BODY_BYTES
from unsaid.pages.formatting import format_reply_token
from unsaid.submissions.models import Suggestion

BODY = "Stand-up has grown to 40 minutes."
CLOSED_MESSAGE = "This box is not accepting suggestions"


def test_reply_code_from_the_page_works_in_the_app(client, box, get_thread):
    form_page = open_box_page(client, box)
    reply_code = format_reply_token(form_page.fields["reply_token"])

    page = form_page.submit_form("submit", body=BODY, category="Tools")

    assert reply_code in page.text
    thread = get_thread(reply_code)
    assert (thread["body"], thread["category"]) == (BODY, "Tools")


def test_reply_code_page_opens_replies_in_a_new_tab_and_links_to_the_box(client, box):
    page = open_box_page(client, box).submit_form("submit", body=BODY)

    targets = {link["href"]: link.get("target") for link in page.find_elements("a")}

    assert targets == {"/replies": "_blank", f"/b/{box.slug}": None}


def test_2000_characters_with_line_breaks_are_accepted(client, box, get_thread):
    form_page = open_box_page(client, box)

    form_page.submit_form("submit", body="😀\r\n" * 999 + "😀😀")

    assert len(get_thread(form_page.fields["reply_token"])["body"]) == 2000


@pytest.mark.parametrize("body", ["", "Too short", "x" * 2001, "Contains a \x00 character"])
def test_invalid_body_is_shown_again_with_an_error(client, box, body):
    page = open_box_page(client, box).submit_form("submit", body=body, category="Tools")

    assert page.response.status_code == 422
    assert "Write between 10 and 2,000 characters." in page.text
    assert (page.fields["body"], page.fields["category"]) == (body, "Tools")


def test_form_over_the_size_limit_gets_a_page(client, box):
    page = open_box_page(client, box).submit_form("submit", body="x" * MAX_BODY_BYTES)

    assert page.response.status_code == 413
    assert "That was too long to send" in page.text


@pytest.mark.parametrize("path", ["/b/{slug}", "/replies"])
def test_form_with_an_unknown_action_gets_a_page(client, box, path):
    response = client.post(path.format(slug=box.slug), data={"action": "unknown"})

    assert response.status_code == 422
    assert "We couldn’t read that form" in Page(client, response).text


def test_long_name_is_shown_again_with_an_error(client, factory, owner):
    box = factory.create_box(owner, identity_mode=IdentityMode.OPTIONAL_NAME)

    page = open_box_page(client, box).submit_form("submit", body=BODY, display_name="n" * 61)

    assert "Use at most 60 characters." in page.text
    assert page.fields["display_name"] == "n" * 61


def test_name_is_dropped_if_the_box_has_become_anonymous(client, box):
    page = open_box_page(client, box).submit_form("submit", body=BODY, display_name="Sam")

    assert "no longer takes names" in page.text
    assert "It’s in the box." in page.submit_form("submit").text


def test_removed_category_is_reported_and_keeps_the_text(client, box, update_box):
    form_page = open_box_page(client, box)
    update_box(box, categories=[])

    page = form_page.submit_form("submit", body=BODY, category="Tools")

    assert "That category has been removed." in page.text
    assert page.fields["body"] == BODY
    assert "It’s in the box." in page.submit_form("submit").text


def test_resent_form_shows_the_same_code_even_if_it_filled_the_box(
    client, factory, owner, count_rows
):
    form_page = open_box_page(client, factory.create_box(owner, max_submissions=1))
    first_page = form_page.submit_form("submit", body=BODY)

    second_page = form_page.submit_form("submit", body=BODY)

    assert second_page.text == first_page.text
    assert count_rows(Suggestion) == 1


def test_resent_form_with_edited_text_offers_a_follow_up(client, box, get_thread):
    form_page = open_box_page(client, box)
    form_page.submit_form("submit", body=BODY)

    conflict_page = form_page.submit_form("submit", body="It is 45 minutes, in fact.")
    conflict_page.submit_form("follow_up")

    reply_token = form_page.fields["reply_token"]
    assert format_reply_token(reply_token) in conflict_page.text
    assert get_thread(reply_token)["messages"][0]["body"] == "It is 45 minutes, in fact."


def test_sixth_submission_is_rate_limited_and_keeps_its_text(client, box):
    for _ in range(5):
        open_box_page(client, box).submit_form("submit", body=BODY)

    page = open_box_page(client, box).submit_form("submit", body=BODY)

    assert page.response.status_code == 429
    assert "Retry-After" in page.response.headers
    assert "Try again later" in page.text
    assert page.fields["body"] == BODY


def test_browsers_on_one_ip_address_have_separate_rate_limits(client, box, count_rows):
    for _ in range(6):
        client.cookies.clear()
        open_box_page(client, box).submit_form("submit", body=BODY)

    assert count_rows(Suggestion) == 6


def test_browser_that_blocks_cookies_can_submit(client, box):
    form_page = open_box_page(client, box)
    client.cookies.clear()

    assert "It’s in the box." in form_page.submit_form("submit", body=BODY).text


def test_closed_box_shows_nothing_of_the_box(client, factory, owner):
    box = factory.create_box(owner, status=BoxStatus.INACTIVE)

    page = open_box_page(client, box)

    assert CLOSED_MESSAGE in page.text
    assert box.question not in page.response.text


@pytest.mark.parametrize("body", [BODY, "Too short"])
def test_box_closed_while_typing_shows_only_the_typed_text(client, box, update_box, body):
    form_page = open_box_page(client, box)
    update_box(box, status=BoxStatus.INACTIVE)

    page = form_page.submit_form("submit", body=body)

    assert CLOSED_MESSAGE in page.text
    assert body in page.text
    assert box.question not in page.response.text


@pytest.mark.parametrize("slug", ["a-draft", "unknown", "%00", "extra/segment"])
def test_draft_or_unknown_slug_is_not_found(client, factory, owner, slug):
    factory.create_box(owner, slug="a-draft", status=BoxStatus.DRAFT)

    page = open_page(client, f"/b/{slug}")

    assert page.response.status_code == 404
    assert "We can’t find that box" in page.text


def test_database_outage_shows_the_typed_text(client, box, monkeypatch):
    async def raise_connection_error(*arguments):
        raise OperationalError(None, None, ConnectionError())

    form_page = open_box_page(client, box)
    monkeypatch.setattr("sqlalchemy.ext.asyncio.AsyncSession.execute", raise_connection_error)

    page = form_page.submit_form("submit", body=BODY)

    assert page.response.status_code == 503
    assert BODY in page.text
