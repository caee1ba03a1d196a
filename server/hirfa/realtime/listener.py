"""The `LISTEN` connection of this process."""

import asyncio

import asyncpg

from hirfa.database import CONNECT_TIMEOUT_SECONDS, open_connection
from hirfa.error_handlers import log_exception
from hirfa.errors import DatabaseUnavailableError
from hirfa.realtime.hub import SocketHub
from hirfa.realtime.messages import CHANNEL_NAME, message_adapter

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 30

# None marks the end of the connection.
PayloadQueue = asyncio.Queue[str | None]


async def run_listener(database_url: str, hub: SocketHub) -> None:
    """Dispatch channel messages to `hub`, reconnecting after each failure, until cancelled."""
    while True:
        try:
            await listen_until_disconnected(database_url, hub)
        except Exception as error:
            log_exception("Listening for events failed", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(database_url: str, hub: SocketHub) -> None:
    payloads = PayloadQueue()
    connection = await open_connection(database_url)
    try:
        connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
        await connection.add_listener(
            CHANNEL_NAME, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload)
        )
        hub.is_listening.set()
        while True:
            payload = await receive_payload(connection, payloads)
            await hub.dispatch_message(message_adapter.validate_json(payload))
            # Let the sockets send, so that a burst of messages does not fill their queues.
            await asyncio.sleep(0)
    finally:
        # Events are lost until the next LISTEN. A closed socket makes the app refetch its data.
        hub.is_listening.clear()
        hub.close_connections()
        connection.terminate()


async def receive_payload(connection: asyncpg.Connection, payloads: PayloadQueue) -> str:
    while True:
        try:
            async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                payload = await payloads.get()
        except TimeoutError:
            # An idle connection that the network has dropped reports nothing until it is used.
            await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
            continue
        if payload is None:
            raise DatabaseUnavailableError
        return payload
