import asyncio
from uuid import UUID, uuid4

from hirfa.notifications.models import EventType
from hirfa.notifications.schemas import Notice
from hirfa.realtime.messages import UserEvent, publish_message
from tests.support.sockets import connect_socket, serve_app

# Large push messages fill the kernel's socket buffers sooner.
LONG_SUBJECT = "x" * 7000
BATCH_SIZE = 50
OVERFLOW_TIMEOUT_SECONDS = 30


async def publish_batch(session, user_id):
    for _ in range(BATCH_SIZE):
        # PostgreSQL delivers equal payloads of one transaction only once.
        notice = Notice(type=EventType.JOB_EXPIRED, job_id=uuid4(), subject=LONG_SUBJECT)
        await publish_message(session, UserEvent(user_id=user_id, notice=notice))
    await session.commit()


async def test_socket_that_stops_reading_is_dropped_and_blocks_no_other(
    api_client, build_app, session, client
):
    await api_client.patch("/me", json={"pushToken": "installation-1"}, user=client)
    user_id = UUID(client.id)
    app = build_app()

    async with (
        serve_app(app) as address,
        connect_socket(address, client, compression=None) as slow_socket,
        connect_socket(address, client) as other_socket,
        asyncio.timeout(OVERFLOW_TIMEOUT_SECONDS),
    ):
        slow_socket.websocket.transport.pause_reading()

        while len(app.state.socket_hub.list_user_connections(user_id)) == 2:
            await publish_batch(session, user_id)

            messages = [await other_socket.receive_message() for _ in range(2 * BATCH_SIZE)]
            assert [message["type"] for message in messages] == ["job.expired", "push"] * BATCH_SIZE

        slow_socket.websocket.transport.abort()
