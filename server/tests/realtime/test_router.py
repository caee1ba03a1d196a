import pytest


async def test_ping_gets_pong(open_socket, client):
    socket = await open_socket(client)

    await socket.send_message({"type": "ping"})

    assert await socket.receive_message() == {"type": "pong"}


@pytest.mark.parametrize("frame", ['{"token": "invalid"}', '{"token": "\\ud800"}', "[]", b"\x00"])
async def test_invalid_handshake_closes_with_4401(open_socket, frame):
    socket = await open_socket()

    await socket.websocket.send(frame)

    assert await socket.wait_for_close_code() == 4401


async def test_revoked_token_closes_with_4401(api_client, open_socket, client):
    await api_client.post("/auth/logout", user=client)
    socket = await open_socket()

    await socket.send_message({"token": client.token})

    assert await socket.wait_for_close_code() == 4401


async def test_unknown_message_closes_with_1003(open_socket, client):
    socket = await open_socket(client)

    await socket.send_message({"type": "subscribe"})

    assert await socket.wait_for_close_code() == 1003


async def test_logout_closes_only_that_sessions_socket(api_client, factory, open_socket, job):
    socket = await open_socket(job.owner)
    other_socket = await open_socket(await factory.create_user(job.owner.phone))

    await api_client.post("/auth/logout", user=job.owner)
    await factory.create_quote(job)

    assert await socket.wait_for_close_code() == 4401
    assert (await other_socket.receive_message())["type"] == "quote.created"


async def test_account_deletion_closes_every_socket(factory, open_socket, client):
    socket = await open_socket(await factory.create_user(client.phone))

    await factory.delete_account(client)

    assert await socket.wait_for_close_code() == 4401
