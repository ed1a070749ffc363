import pytest

from tests.support.submitter import Submitter
from unsaid.boxes.models import IdentityMode
from unsaid.submissions.reply_tokens import generate_reply_token


@pytest.fixture
def owner(factory):
    """A Free owner at UTC+05:30, where a local hour starts at half past in UTC."""
    return factory.create_owner(time_zone="Asia/Kolkata")


@pytest.fixture
def box(factory, owner):
    return factory.create_box(
        owner,
        categories=["Facilities"],
        identity_mode=IdentityMode.OPTIONAL_NAME,
        blocked_words=["idiot"],
    )


@pytest.fixture
def submitter(client, box):
    return Submitter(client, box.slug)


@pytest.fixture
def reply_token():
    return generate_reply_token()


@pytest.fixture
def thread_headers(reply_token):
    return {"X-Reply-Token": reply_token}
