from uuid import uuid4

from hirfa.auth.sessions import TokenClaims
from hirfa.realtime.connection import MAX_QUEUED_MESSAGES, CloseCode, SocketConnection


async def test_queue_overflow_closes_the_socket():
    connection = SocketConnection(TokenClaims(user_id=uuid4(), auth_session_id=uuid4()))

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        connection.enqueue_message({"type": "pong"})

    assert connection.close_code.result() is CloseCode.TRY_AGAIN_LATER
