"""The state of one WebSocket. No method waits for the network, so one socket blocks no other."""

import asyncio
from enum import IntEnum

from hirfa.auth.sessions import TokenClaims
from hirfa.realtime.subscription import Subscription

MAX_QUEUED_MESSAGES = 256

SocketMessage = dict[str, object]


class CloseCode(IntEnum):
    UNSUPPORTED_DATA = 1003
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class SocketConnection:
    def __init__(self, claims: TokenClaims) -> None:
        self.claims = claims
        # None until the session has been checked, and again once the socket is closing.
        self.subscription: Subscription | None = None
        self.subscription_lock = asyncio.Lock()
        self.outgoing_messages: asyncio.Queue[SocketMessage] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, message: SocketMessage) -> None:
        """Queue `message`, or close the socket if the queue is full; the app then refetches."""
        if self.outgoing_messages.full():
            self.request_close(CloseCode.TRY_AGAIN_LATER)
        else:
            self.outgoing_messages.put_nowait(message)

    def request_close(self, code: CloseCode) -> None:
        self.subscription = None
        if not self.close_code.done():
            self.close_code.set_result(code)
