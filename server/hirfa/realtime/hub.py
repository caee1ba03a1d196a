"""Routes channel messages to the sockets of this process."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

from hirfa.auth.sessions import get_auth_session
from hirfa.database import SessionFactory
from hirfa.error_handlers import log_exception
from hirfa.errors import UnauthorizedError
from hirfa.notifications.schemas import Notice
from hirfa.realtime.connection import CloseCode, SocketConnection
from hirfa.realtime.messages import AccountChange, ChannelMessage, NewWorkEvent, UserEvent
from hirfa.realtime.push import PushService
from hirfa.realtime.subscription import Subscription

EVENT_FIELDS = {"type", "job_id", "request_id"}


class SocketHub:
    def __init__(self, session_factory: SessionFactory, push_service: PushService) -> None:
        self.session_factory = session_factory
        self.push_service = push_service
        self.connections_by_user: dict[UUID, set[SocketConnection]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def register_connection(self, connection: SocketConnection) -> Iterator[None]:
        user_id = connection.claims.user_id
        self.connections_by_user.setdefault(user_id, set()).add(connection)
        try:
            yield
        finally:
            self.connections_by_user[user_id].remove(connection)
            if not self.connections_by_user[user_id]:
                del self.connections_by_user[user_id]

    async def load_subscription(self, connection: SocketConnection) -> None:
        """Read the socket's session and profile, and close the socket if the session has ended."""
        try:
            # Without the lock, an earlier read could overwrite the result of a later one.
            async with connection.subscription_lock, self.session_factory() as session:
                auth_session = await get_auth_session(session, connection.claims.auth_session_id)
                connection.subscription = Subscription.from_auth_session(auth_session)
        except UnauthorizedError:
            connection.request_close(CloseCode.UNAUTHORIZED)
        except Exception as error:
            log_exception("Loading a socket's subscription failed", error)
            connection.request_close(CloseCode.TRY_AGAIN_LATER)

    async def dispatch_message(self, message: ChannelMessage) -> None:
        match message:
            case UserEvent():
                connections = self.list_user_connections(message.user_id)
                await self.deliver_notice(message.notice, connections, has_push=message.has_push)
            case NewWorkEvent():
                await self.deliver_notice(
                    message.notice, self.iterate_matching_connections(message)
                )
            case AccountChange():
                for connection in self.list_user_connections(message.user_id):
                    await self.load_subscription(connection)

    async def deliver_notice(
        self, notice: Notice, connections: Iterable[SocketConnection], *, has_push: bool = True
    ) -> None:
        event = notice.model_dump(
            mode="json", by_alias=True, include=EVENT_FIELDS, exclude_none=True
        )
        for connection in connections:
            subscription = connection.subscription
            if subscription is None:
                continue
            connection.enqueue_message(event)
            if has_push and subscription.push_token and subscription.is_push_enabled(notice.type):
                self.push_service.send_notice(connection, subscription.push_token, notice)
            # Send to one socket per event loop iteration. Sending to thousands in a single
            # iteration would delay every request of this process.
            await asyncio.sleep(0)

    def close_connections(self) -> None:
        for connection in chain.from_iterable(self.connections_by_user.values()):
            connection.request_close(CloseCode.TRY_AGAIN_LATER)

    def list_user_connections(self, user_id: UUID) -> list[SocketConnection]:
        return list(self.connections_by_user.get(user_id, ()))

    def iterate_matching_connections(self, event: NewWorkEvent) -> Iterator[SocketConnection]:
        # A copy, because sockets open and close while the caller iterates.
        for connection in list(chain.from_iterable(self.connections_by_user.values())):
            if connection.subscription and connection.subscription.matches_new_work(event):
                yield connection
