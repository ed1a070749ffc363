import logging

import pytest

from unsaid.core.logging import RedactingFormatter

SECRET = "maya@northwind.example"


@pytest.fixture(autouse=True)
def install_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


def test_exception_is_logged_with_its_stack_and_without_its_message(caplog):
    try:
        raise RuntimeError(SECRET) from KeyError(SECRET)
    except RuntimeError:
        logging.getLogger("unsaid.test").exception("The request failed")

    assert "builtins.RuntimeError" in caplog.text
    assert "Caused by builtins.KeyError" in caplog.text
    assert "test_logging.py" in caplog.text
    assert SECRET not in caplog.text


def test_exception_group_is_logged_with_the_classes_of_its_members(caplog):
    group = ExceptionGroup(SECRET, [ValueError(SECRET)])

    logging.getLogger("unsaid.test").error("The request failed", exc_info=group)

    assert "Contains builtins.ValueError" in caplog.text
    assert SECRET not in caplog.text


def test_uvicorn_message_is_logged_without_its_arguments(caplog):
    logging.getLogger("uvicorn.error").error("Invalid packet %s", SECRET)

    assert caplog.text.endswith("uvicorn.error: Invalid packet %s\n")


def test_other_library_message_is_replaced_by_its_source_location(caplog):
    logging.getLogger("engineio.server").error(f"Invalid session {SECRET}")

    assert f"engineio.server: Logged at {__file__}:" in caplog.text
    assert SECRET not in caplog.text


def test_asyncio_message_is_cut_after_its_first_line(caplog):
    logging.getLogger("asyncio").error(f"Task exception was never retrieved\nfuture: {SECRET}")

    assert caplog.text.endswith("asyncio: Task exception was never retrieved\n")


def test_application_message_keeps_its_arguments(caplog):
    logging.getLogger("unsaid.test").error("SMTP delivery failed with %s", "TimeoutError")

    assert "SMTP delivery failed with TimeoutError" in caplog.text
