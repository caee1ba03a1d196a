"""Pure ASGI middleware; `BaseHTTPMiddleware` would add a task to every request."""

from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hirfa.error_handlers import handle_exception, log_exception
from hirfa.media.photos import MAX_PHOTO_BYTES

MAX_JSON_BODY_BYTES = 64 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024


class BodyLimitMiddleware:
    """Stops reading a request body that exceeds the limit of its route."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"].endswith("/media") and scope["method"] == "POST"
        limit = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("content-length", 0)), limit)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, limit)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(byte_count: int, limit: int) -> None:
    if byte_count > limit:
        # FastAPI's body parser replaces every other exception type with status 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {limit} bytes"
        )


class ResponseMiddleware:
    """Sets the default `Cache-Control` header, and responds to unhandled exceptions.

    Starlette's own 500 handler re-raises, after which uvicorn logs the exception's message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_with_headers(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                # A phone's HTTP cache would otherwise keep contacts after sign-out.
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            log_exception(f"{scope['method']} {scope['path']!r} failed", error)
            if not has_response_started:
                response = await handle_exception(Request(scope), error)
                await response(scope, receive, send_with_headers)
