"""A real server on a loopback port, and a client for its WebSocket."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 30


def open_listening_socket():
    return socket.create_server(("127.0.0.1", 0))


@asynccontextmanager
async def serve_app(app):
    """Run `app`, with its lifespan, and yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with open_listening_socket() as listening_socket:
        # The socket is already listening, so clients can connect before uvicorn has started.
        task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    async def send_message(self, message):
        await self.websocket.send(json.dumps(message))

    async def receive_message(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            return json.loads(await self.websocket.recv())

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code


@asynccontextmanager
async def connect_socket(address, user=None, **options):
    """Yield a `SocketClient` for `host:port`; given a user, after the `ready` message."""
    async with connect(f"ws://{address}/ws", proxy=None, **options) as websocket:
        client = SocketClient(websocket)
        if user is not None:
            await client.send_message({"token": user.token})
            assert await client.receive_message() == {"type": "ready"}
        yield client
