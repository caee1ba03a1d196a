"""Converts every exception to the `{error, message}` response."""

import logging
import traceback
from http import HTTPStatus
from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from hirfa.database import is_connection_error
from hirfa.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorCode,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
)
from hirfa.schemas import ResponseModel

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseModel):
    error: ErrorCode
    message: str


class ValidationErrorResponse(ErrorResponse):
    """`fields` maps camelCase field paths, such as `items.0.qty`, to messages."""

    fields: dict[str, str]


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ValidationErrorResponse, "description": "Invalid input"},
    "default": {"model": ErrorResponse, "description": "Any other error"},
}


def log_exception(description: str, error: Exception) -> None:
    """Log the type and stack of `error`, and not its message.

    PostgreSQL and Pydantic quote row values, such as phone numbers, in their messages.
    """
    if is_connection_error(error):
        logger.warning("%s: the database is unavailable", description)
        return
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s: %s\n%s", description, type(error).__name__, stack)


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    content: dict[str, object] = {"error": api_error.code, "message": api_error.message}
    if api_error.fields is not None:
        content["fields"] = api_error.fields
    return JSONResponse(content, status_code=api_error.status_code, headers=api_error.headers)


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        return convert_http_exception(error)
    if is_connection_error(error):
        return DatabaseUnavailableError()
    return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error")


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    fields = {}
    for detail in error.errors():
        source, *path = detail["loc"]
        # The location of a JSON syntax error is a character offset, not a field path.
        if not path or detail["type"] == "json_invalid":
            path = [source]
        fields[".".join(str(segment) for segment in path)] = detail["msg"]
    return InvalidInputError(fields)


def convert_http_exception(error: HTTPException) -> ApiError:
    match error.status_code:
        case HTTPStatus.NOT_FOUND:
            return NotFoundError("Route")
        case HTTPStatus.METHOD_NOT_ALLOWED:
            api_error = MethodNotAllowedError(ErrorCode.METHOD_NOT_ALLOWED, error.detail)
            api_error.headers.update(error.headers or {})
            return api_error
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return PayloadTooLargeError(error.detail)
        case _:
            # The framework's only other status is 400, for a body that it cannot parse.
            return InvalidInputError({"body": error.detail})
