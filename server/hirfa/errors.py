"""Exceptions that the API returns as `{error, message}`."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Stable codes that the app translates."""

    UNAUTHORIZED = auto()
    WRONG_ROLE = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    VALIDATION_FAILED = auto()
    PAYLOAD_TOO_LARGE = auto()

    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    TOO_MANY_CODE_REQUESTS = auto()
    ROLE_ALREADY_SET = auto()

    UNSUPPORTED_MEDIA_TYPE = auto()
    VOICE_TOO_LONG = auto()
    MEDIA_UNAVAILABLE = auto()
    UPLOAD_LIMIT_REACHED = auto()
    WORK_PHOTO_LIMIT_REACHED = auto()

    OPEN_JOB_LIMIT_REACHED = auto()
    JOB_ALREADY_HIRED = auto()
    JOB_NOT_OPEN = auto()
    JOB_HAS_QUOTES = auto()
    JOB_NOT_HIRED = auto()
    JOB_NOT_COMPLETED = auto()
    JOB_ALREADY_REVIEWED = auto()
    QUOTE_UNAVAILABLE = auto()

    OPEN_REQUEST_LIMIT_REACHED = auto()
    REQUEST_ALREADY_ACCEPTED = auto()
    REQUEST_NOT_OPEN = auto()
    REQUEST_HAS_REPLIES = auto()
    REPLY_UNAVAILABLE = auto()

    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields: dict[str, str] | None = None
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, "The token is missing, invalid or revoked")
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The resource does not exist, or the caller may not see it."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} was not found")


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str, code: ErrorCode = ErrorCode.PAYLOAD_TOO_LARGE) -> None:
        super().__init__(code, message)


class UnsupportedMediaTypeError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE

    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNSUPPORTED_MEDIA_TYPE,
            "file must be a JPEG, PNG or WebP image, or AAC audio in an MP4 container",
        )


class InvalidInputError(ApiError):
    """`fields` maps camelCase field paths to messages."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(
        self, fields: dict[str, str], code: ErrorCode = ErrorCode.VALIDATION_FAILED
    ) -> None:
        super().__init__(code, f"Invalid value for {', '.join(fields)}")
        self.fields = fields


class RangeNotSatisfiableError(ApiError):
    status_code = HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE

    def __init__(self, content_range: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, "Range starts after the end of the file")
        self.headers["Content-Range"] = content_range


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: ErrorCode, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")
