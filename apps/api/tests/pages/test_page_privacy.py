import re

import pytest

from tests.pages.browser import open_box_page, open_page, open_thread_page
from unsaid.boxes.models import BoxStatus
from unsaid.plans.models import Plan


@pytest.fixture
def pages(client, box, update_box):
    """The pages of one visit, from the form to the closed box."""
    form_page = open_box_page(client, box)
    sent_page = form_page.submit_form("submit", body="Fewer meetings, please.")
    conflict_page = form_page.submit_form("submit", body="Shorter meetings, please.")
    thread_page = open_thread_page(client, form_page.fields["reply_token"])
    update_box(box, status=BoxStatus.INACTIVE)
    other_pages = [open_page(client, "/replies"), open_box_page(client, box)]
    return [form_page, sent_page, conflict_page, thread_page, *other_pages]


def test_every_page_has_the_privacy_headers(pages):
    for page in pages:
        headers = page.response.headers
        assert headers["Cache-Control"] == "no-store"
        assert headers["Referrer-Policy"] == "no-referrer"
        assert "noindex" in headers["X-Robots-Tag"]
        assert headers["Content-Security-Policy"].startswith("default-src 'none';")
        assert "unsafe" not in headers["Content-Security-Policy"]


def test_every_page_links_to_replies_and_at_most_to_its_box(pages, box):
    for page in pages:
        urls = {link["href"] for link in page.find_elements("a")}
        assert urls - {f"/b/{box.slug}"} == {"/replies"}


def test_every_form_uses_post(pages):
    methods = {form["method"] for page in pages for form in page.find_elements("form")}

    assert methods == {"post"}


def test_only_cookie_is_a_short_lived_id_scoped_to_the_box(client, box):
    (cookie,) = open_box_page(client, box).response.headers.get_list("Set-Cookie")

    assert re.fullmatch(
        "connection_id=[0-9a-f]{32}; HttpOnly; Max-Age=3600; "
        f"Path=/b/{box.slug}; SameSite=lax; Secure",
        cookie,
    )


@pytest.mark.parametrize("path", ["/replies", "/sign-in", "/b/unknown"])
def test_pages_without_a_box_set_no_cookie(client, path):
    assert "Set-Cookie" not in client.get(path).headers


def test_form_names_the_product(client, box):
    assert "Unsaid" in open_box_page(client, box).text


class TestWhiteLabel:
    @pytest.fixture
    def owner(self, factory):
        return factory.create_owner(plan=Plan.ENTERPRISE)

    def test_no_page_names_the_product(self, client, pages):
        for page in pages:
            assert "unsaid" not in page.response.text.replace(client.base_url.host, "").lower()
