import pytest

from unsaid.plans.models import Plan


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.PRO)
