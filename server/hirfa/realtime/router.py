"""The WebSocket endpoint. docs/rules-and-privacy.md describes its protocol."""

import asyncio
from contextlib import suppress
from typing import Any, Literal

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from hirfa.auth.sessions import decode_token
from hirfa.errors import UnauthorizedError
from hirfa.realtime.connection import CloseCode, SocketConnection
from hirfa.realtime.hub import SocketHub

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


class Handshake(BaseModel):
    token: str


class Ping(BaseModel):
    type: Literal["ping"]


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    # A client that has disconnected needs no close frame.
    with suppress(WebSocketDisconnect):
        close_code = await run_protocol(websocket, websocket.app.state.socket_hub)
        await websocket.close(close_code)


async def run_protocol(websocket: WebSocket, hub: SocketHub) -> CloseCode:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            handshake = Handshake.model_validate_json(await receive_frame(websocket))
            claims = decode_token(handshake.token, websocket.app.state.settings)
            await hub.is_listening.wait()
    except (ValidationError, UnauthorizedError):
        return CloseCode.UNAUTHORIZED
    except TimeoutError:
        return CloseCode.TRY_AGAIN_LATER

    connection = SocketConnection(claims)
    connection.enqueue_message({"type": "ready"})
    # Register before the session is read, so that a concurrent logout is not missed.
    with hub.register_connection(connection):
        await hub.load_subscription(connection)
        if not connection.close_code.done():
            await exchange_messages(websocket, connection)
    return connection.close_code.result()


async def exchange_messages(websocket: WebSocket, connection: SocketConnection) -> None:
    """Return when `connection.close_code` is set; raise if the client disconnects first."""
    tasks = [
        asyncio.create_task(send_queued_messages(websocket, connection)),
        asyncio.create_task(respond_to_pings(websocket, connection)),
    ]
    futures: list[asyncio.Future[Any]] = [connection.close_code, *tasks]
    try:
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    for result in await asyncio.gather(*tasks, return_exceptions=True):
        if isinstance(result, Exception):
            raise result


async def send_queued_messages(websocket: WebSocket, connection: SocketConnection) -> None:
    while True:
        await websocket.send_json(await connection.outgoing_messages.get())


async def respond_to_pings(websocket: WebSocket, connection: SocketConnection) -> None:
    try:
        while True:
            Ping.model_validate_json(await receive_frame(websocket))
            connection.enqueue_message({"type": "pong"})
    except ValidationError:
        connection.request_close(CloseCode.UNSUPPORTED_DATA)


async def receive_frame(websocket: WebSocket) -> str:
    """Return the next text frame, or "" for a binary one, which `receive_text` cannot handle."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
