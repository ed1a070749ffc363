import pytest
from sqlalchemy import delete

from tests.pages.browser import open_thread_page
from unsaid.boxes.models import BoxStatus
from unsaid.submissions.models import Message, ResolutionStatus, Suggestion

REPLY_TOKEN = "7K2M9XQ4TB0HV6RD8WN3FJ5CZ1"


@pytest.fixture(autouse=True)
def suggestion(factory, box):
    return factory.create_suggestion(
        box, "Fewer meetings.", reply_token=REPLY_TOKEN, resolution_status=ResolutionStatus.PLANNED
    )


def test_thread_shows_the_suggestion_its_status_and_replies(client, factory, box, suggestion):
    factory.create_message(box, suggestion, "We will try it.")

    page = open_thread_page(client, REPLY_TOKEN)

    assert "Fewer meetings. Planned" in page.text
    assert "We will try it. Box owner" in page.text


def test_typed_code_ignores_case_separators_and_confusable_characters(client):
    page = open_thread_page(client, " 7k2m9-xq4tb ohv6r d8wn3 fj5czl ")

    assert "Fewer meetings." in page.text


@pytest.mark.parametrize("reply_token", ["", "too short", "A" * 26])
def test_unknown_code_is_shown_again_with_an_error(client, reply_token):
    page = open_thread_page(client, reply_token)

    assert page.response.status_code == 404
    assert "Nothing matches this code." in page.text
    assert page.fields["reply_token"] == reply_token


def test_follow_up_is_sent_after_the_box_closes(client, box, update_box, get_thread):
    update_box(box, status=BoxStatus.INACTIVE)

    page = open_thread_page(client, REPLY_TOKEN).submit_form("follow_up", body="Any news?")

    assert get_thread(REPLY_TOKEN)["messages"][0]["body"] == "Any news?"
    assert page.fields["body"] == ""


def test_resent_follow_up_is_stored_once(client, count_rows):
    thread_page = open_thread_page(client, REPLY_TOKEN)
    thread_page.submit_form("follow_up", body="Any news?")

    page = thread_page.submit_form("follow_up", body="Any news?")

    assert page.response.status_code == 200
    assert count_rows(Message) == 1


def test_new_text_in_a_stale_form_can_be_sent_again(client, count_rows):
    stale_page = open_thread_page(client, REPLY_TOKEN)
    stale_page.submit_form("follow_up", body="Any news?")

    page = stale_page.submit_form("follow_up", body="One more thing.")
    page.submit_form("follow_up")

    assert "This page was out of date" in page.text
    assert count_rows(Message) == 2


def test_long_follow_up_is_shown_again_with_an_error(client):
    page = open_thread_page(client, REPLY_TOKEN).submit_form("follow_up", body="x" * 2001)

    assert "Write a message of up to 2,000 characters." in page.text
    assert page.fields["body"] == "x" * 2001


def test_checking_for_replies_keeps_the_unsent_text(client, count_rows):
    page = open_thread_page(client, REPLY_TOKEN).submit_form("open", body="Half a thought")

    assert page.fields["body"] == "Half a thought"
    assert count_rows(Message) == 0


def test_follow_up_to_a_deleted_thread_shows_the_typed_text(client, database):
    thread_page = open_thread_page(client, REPLY_TOKEN)
    database.execute(delete(Suggestion))

    page = thread_page.submit_form("follow_up", body="Any news?")

    assert "Your text was not sent Any news?" in page.text


def test_undecryptable_message_shows_a_placeholder(client, factory, box, suggestion):
    factory.create_message(box, suggestion, body_cipher=b"corrupt")

    assert "This text can no longer be read." in open_thread_page(client, REPLY_TOKEN).text


def test_withdrawing_deletes_the_suggestion(client, count_rows):
    page = open_thread_page(client, REPLY_TOKEN).submit_form("withdraw")

    assert "Your suggestion is withdrawn" in page.text
    assert count_rows(Suggestion) == 0
