"""Converts every failure of a request to an `ErrorResponse`, or to a page for a browser."""

import logging
from collections.abc import Awaitable, Callable, Iterable

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from unsaid.core.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

_FRAMEWORK_ERRORS = {
    400: (ErrorCode.VALIDATION_FAILED, "The request body cannot be parsed."),
    401: (ErrorCode.UNAUTHORIZED, "The Authorization header has no Bearer token."),
    404: (ErrorCode.NOT_FOUND, "No route matches the path."),
    405: (ErrorCode.METHOD_NOT_ALLOWED, "The route does not support the method."),
    413: (ErrorCode.PAYLOAD_TOO_LARGE, "The request body exceeds the route's size limit."),
}

_ExceptionHandler = Callable[[Request, Exception], Awaitable[Response]]


def add_error_handling(
    app: FastAPI, render_error_page: Callable[[Request, ApiError], Response | None]
) -> None:
    """The response is JSON whenever `render_error_page` returns None."""

    async def handle_exception(request: Request, exception: Exception) -> Response:
        error = to_api_error(exception)
        response = render_error_page(request, error) or _build_json_response(error)
        if isinstance(exception, HTTPException):
            response.headers.update(exception.headers or {})
        return response

    for exception_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, handle_exception)
    app.add_middleware(ErrorMiddleware, handle_exception=handle_exception)


def to_api_error(exception: Exception) -> ApiError:
    """Return the client's view of `exception`, and log it if the server is at fault."""
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            fields = get_field_errors(exception.errors())
            return ApiError(ErrorCode.VALIDATION_FAILED, "The request is invalid.", fields=fields)
        case HTTPException() if exception.status_code in _FRAMEWORK_ERRORS:
            return ApiError(*_FRAMEWORK_ERRORS[exception.status_code])
        case StaleDataError() | IntegrityError(orig=ForeignKeyViolation()):
            return ApiError(ErrorCode.NOT_FOUND, "A concurrent request deleted the resource.")
        case IntegrityError(orig=UniqueViolation()):
            return ApiError(ErrorCode.CONFLICT, "A concurrent request used the same id.")
        case OperationalError() | PoolTimeoutError():
            logger.error("The database is unavailable", exc_info=exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
        case _:
            logger.error("Unhandled exception in a request", exc_info=exception)
            return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request.")


def to_input_error(exception: Exception) -> ApiError:
    """Like `to_api_error`, for pages and sockets, which validate the client's input themselves."""
    if isinstance(exception, ValidationError):
        return to_api_error(RequestValidationError(exception.errors()))
    return to_api_error(exception)


def get_field_errors(errors: Iterable[ErrorDetails]) -> dict[str, str]:
    """Map the name of each invalid field to a message that does not quote its value."""
    fields: dict[str, str] = {}
    for error in errors:
        name = next((part for part in reversed(error["loc"]) if isinstance(part, str)), "body")
        message = error["msg"].removeprefix("Value error, ")
        if error["type"].endswith("_parsing"):
            # The parser's detail after the comma can quote characters of the input.
            message = message.partition(",")[0]
        fields.setdefault(name, message)
    return fields


class ErrorMiddleware:
    """Covers what exception handlers cannot: unhandled exceptions and Starlette's plain 413."""

    def __init__(self, app: ASGIApp, handle_exception: _ExceptionHandler) -> None:
        self._app = app
        self._handle_exception = handle_exception

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        status_code: int | None = None

        async def send_unless_too_large(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            if status_code != 413:
                await send(message)

        async def send_error(exception: Exception) -> None:
            response = await self._handle_exception(Request(scope), exception)
            await response(scope, receive, send)

        try:
            await self._app(scope, receive, send_unless_too_large)
        except Exception as exception:
            if status_code is not None:
                # The server must abort the connection, or a partial body would look complete.
                raise
            await send_error(exception)
        if status_code == 413:
            await send_error(HTTPException(413))


def _build_json_response(error: ApiError) -> JSONResponse:
    content = ErrorResponse.model_validate(error).model_dump(by_alias=True, exclude_none=True)
    response = JSONResponse(content, error.status_code)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response
