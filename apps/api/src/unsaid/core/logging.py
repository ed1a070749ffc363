"""Logging that records where a failure happened and none of the values involved."""

import logging
import logging.config
import traceback

# Their message templates are constants. Other libraries format request values into the template.
_CONSTANT_TEMPLATE_LOGGERS = ("asyncio", "uvicorn.error")


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, and the values in library messages.

    Both can hold IP addresses, email addresses, query strings, SQL values and socket payloads.
    """

    def format(self, record: logging.LogRecord) -> str:
        message = _redact_message(record)
        lines = [f"{self.formatTime(record)} {record.levelname} {record.name}: {message}"]
        if record.exc_info and record.exc_info[1]:
            lines.append(_format_exception(record.exc_info[1]))
        return "\n".join(lines)


def _redact_message(record: logging.LogRecord) -> str:
    if record.name.startswith("unsaid."):
        return record.getMessage()
    if record.name in _CONSTANT_TEMPLATE_LOGGERS:
        # asyncio appends the repr of the failed task and its exception on further lines.
        return str(record.msg).partition("\n")[0]
    return f"Logged at {record.pathname}:{record.lineno}"


def _format_exception(exception: BaseException) -> str:
    exception_class = type(exception)
    stack = "".join(traceback.format_tb(exception.__traceback__))
    sections = [f"{exception_class.__module__}.{exception_class.__qualname__}\n{stack}".rstrip()]
    if isinstance(exception, BaseExceptionGroup):
        sections += [f"Contains {_format_exception(member)}" for member in exception.exceptions]
    elif exception.__cause__:
        sections.append(f"Caused by {_format_exception(exception.__cause__)}")
    return "\n".join(sections)


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "unsaid": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.access": {"handlers": [], "propagate": False},
                # At INFO, this logger records the IP address of each WebSocket.
                "uvicorn.error": {"level": "WARNING"},
            },
        }
    )
