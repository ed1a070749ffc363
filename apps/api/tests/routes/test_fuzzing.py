"""Schemathesis sends each operation in openapi.json valid and invalid input, from a fixed seed."""

from pathlib import Path

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st

from tests.support.factories import build_bearer_headers
from unsaid.boxes.models import EmailMode, IdentityMode
from unsaid.core.config import RateLimit, RateLimits
from unsaid.plans.models import Plan
from unsaid.submissions.reply_tokens import generate_reply_token

REPLY_TOKEN = "0123456789ABCDEFGHJKMNPQRS"
CHECK_NAMES = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
CONFIG = schemathesis.Config.from_dict(
    {
        "generation": {"with-security-parameters": False},
        "checks": {"enabled": False} | {name: {"enabled": True} for name in CHECK_NAMES},
    }
)
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json", config=CONFIG)
OPERATIONS = [SCHEMA[path][method] for path in SCHEMA for method in SCHEMA[path]]
EXAMPLES_PER_OPERATION = 25

schemathesis.openapi.format("uuid4", st.uuids(version=4).map(str))


def replace_existing_values(target, values):
    target.update({name: value for name, value in values.items() if name in target})


@pytest.fixture
def settings(settings):
    limits = dict.fromkeys(RateLimits.model_fields, RateLimit(count=100_000))
    return settings.model_copy(update={"rate_limits": RateLimits(**limits)})


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.ENTERPRISE)


@pytest.fixture
def prepare_case(factory, owner, headers):
    """Return a function that points a case at existing rows and returns its credentials.

    A generated id or token would end nearly every request at 401 or 404.
    """
    box = factory.create_box(owner, identity_mode=IdentityMode.OPTIONAL_NAME)
    verifying_box = factory.create_box(owner, email_mode=EmailMode.ANY)
    suggestion = factory.create_suggestion(box, reply_token=REPLY_TOKEN)
    key_headers = build_bearer_headers(factory.create_api_key(owner))

    def replace_identifiers(case):
        path_values = {
            "id": str(suggestion.id if "/suggestions/" in case.path else box.id),
            "slug": verifying_box.slug if "/email-codes" in case.path else box.slug,
        }
        body_values = {"replyToken": generate_reply_token(), "code": "123456"}
        if case.meta.generation.mode.is_positive:
            replace_existing_values(case.path_parameters, path_values)
            if isinstance(case.body, dict):
                replace_existing_values(case.body, body_values)
        credentials = key_headers if case.path.startswith("/v1/") else headers
        return credentials | {"X-Reply-Token": REPLY_TOKEN}

    return replace_identifiers


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_every_response_is_documented_and_none_is_a_server_error(
    operation, prepare_case, live_url, monkeypatch
):
    monkeypatch.setenv("no_proxy", "*")

    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(st.one_of(*map(operation.as_strategy, schemathesis.GenerationMode)))
    def validate_responses(case):
        case.call_and_validate(live_url, headers=prepare_case(case), timeout=60)

    validate_responses()
