import pytest
from sqlalchemy import func, update

from unsaid.boxes.models import Box
from unsaid.plans.models import Plan


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.PRO)


@pytest.fixture
def box(factory, owner):
    return factory.create_box(owner, categories=["Meetings", "Tools"])


@pytest.fixture
def update_box(database):
    return lambda box, **columns: database.execute(
        update(Box).where(Box.id == box.id).values(columns)
    )


@pytest.fixture
def count_rows(database):
    return lambda model: database.scalar(func.count(model.id))


@pytest.fixture
def get_thread(client):
    """Return a function that reads a thread as the app does."""
    return lambda token: client.get("/public/thread", headers={"X-Reply-Token": token}).json()
