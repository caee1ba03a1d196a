from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.responses import FileResponse
from starlette.types import Message, Receive, Scope, Send

from hirfa.errors import InvalidInputError, RangeNotSatisfiableError


class MediaFileResponse(FileResponse):
    """Raises an `ApiError` where `FileResponse` rejects a `Range` header in plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_or_raise(message: Message) -> None:
            match message.get("status"):
                case HTTPStatus.BAD_REQUEST:
                    raise InvalidInputError({"Range": "Value must have the form bytes=start-end"})
                case HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
                    raise RangeNotSatisfiableError(Headers(raw=message["headers"])["Content-Range"])
            await send(message)

        await super().__call__(scope, receive, send_or_raise)
