from typing import Protocol

from hirfa.notifications.schemas import Notice
from hirfa.realtime.connection import SocketConnection


class PushService(Protocol):
    def send_notice(self, connection: SocketConnection, push_token: str, notice: Notice) -> None:
        """Deliver `notice` to the installation `push_token`, without blocking."""


class SocketPushService:
    """Sends each notice over the installation's own WebSocket, with no push vendor."""

    def send_notice(self, connection: SocketConnection, push_token: str, notice: Notice) -> None:
        connection.enqueue_message(
            {
                "type": "push",
                "pushToken": push_token,
                "notice": notice.model_dump(mode="json", by_alias=True),
            }
        )
