"""Requests go to one application and sockets to another, so events cross `LISTEN/NOTIFY`.

Events arrive in commit order. A test shows that an event was not sent by receiving a later one.
"""

from uuid import UUID

import pytest

from hirfa.notifications.models import EventType
from hirfa.notifications.schemas import Notice
from hirfa.notifications.service import notify_users

PUSH_PREFERENCES = {"pushToken": "installation-1"}


async def receive_types(socket, message_count):
    return [(await socket.receive_message())["type"] for _ in range(message_count)]


async def test_quote_reaches_only_its_jobs_client(factory, open_socket, job):
    socket = await open_socket(job.owner)
    await factory.create_quote(await factory.create_job())

    await factory.create_quote(job)

    assert await socket.receive_message() == {"type": "quote.created", "jobId": job.id}


async def test_rolled_back_event_is_not_sent(factory, open_socket, session, job):
    socket = await open_socket(job.owner)
    notice = Notice(type=EventType.JOB_EXPIRED, subject="Kitchen sink leaks")
    await notify_users(session, [UUID(job.owner.id)], notice)

    await session.rollback()
    await factory.create_quote(job)

    assert await receive_types(socket, 1) == ["quote.created"]


async def test_pro_receives_only_matching_jobs(factory, open_socket, client, pro):
    socket = await open_socket(pro)
    await factory.create_job(client, trade="electrical")
    await factory.create_job(client, exactLat=24.45)
    await factory.create_request(client)

    job = await factory.create_job(client)

    assert await socket.receive_message() == {"type": "job.created", "jobId": job.id}


async def test_shop_receives_only_nearby_requests(factory, open_socket, client, shop):
    socket = await open_socket(shop)
    await factory.create_job(client)
    await factory.create_request(client, exactLat=24.45)

    request = await factory.create_request(client)

    assert await socket.receive_message() == {"type": "request.created", "requestId": request.id}


@pytest.mark.parametrize(
    ("profile_change", "job_fields"),
    [
        ({"trades": ["tiling"]}, {"trade": "tiling"}),
        ({"radiusKm": 100}, {"exactLat": 24.45}),
        ({"distance_km": -70}, {"exactLat": 24.45}),
    ],
)
async def test_profile_change_applies_to_a_live_socket(
    factory, open_socket, pro, profile_change, job_fields
):
    socket = await open_socket(pro)

    await factory.update_pro(pro, **profile_change)
    await factory.create_job(**job_fields)

    assert await receive_types(socket, 1) == ["job.created"]


async def test_push_follows_the_event(api_client, factory, open_socket, client, job):
    socket = await open_socket(client)
    await api_client.patch("/me", json=PUSH_PREFERENCES, user=client)

    await factory.create_quote(job, price=249.5)

    assert await receive_types(socket, 1) == ["quote.created"]
    assert await socket.receive_message() == {
        "type": "push",
        "pushToken": "installation-1",
        "notice": {
            "type": "quote.created",
            "jobId": job.id,
            "requestId": None,
            "subject": "Kitchen sink leaks",
            "amount": 249.5,
            "currency": "AED",
            "stars": None,
        },
    }


async def test_own_action_sends_its_event_without_a_push(
    api_client, factory, open_socket, client, job
):
    socket = await open_socket(client)
    await api_client.patch("/me", json=PUSH_PREFERENCES, user=client)

    await factory.cancel_job(job)
    await factory.create_quote(await factory.create_job(client))

    assert await receive_types(socket, 2) == ["job.cancelled", "quote.created"]


async def test_no_push_without_a_push_token(factory, open_socket, job):
    socket = await open_socket(job.owner)

    await factory.withdraw_quote(await factory.create_quote(job))

    assert await receive_types(socket, 2) == ["quote.created", "quote.withdrawn"]


@pytest.mark.parametrize(
    ("switch", "expected"),
    [
        ("notifyNewWork", ["job.created", "reply.created", "push", "job.hired", "push"]),
        ("notifyNewPrices", ["job.created", "push", "reply.created", "job.hired", "push"]),
        ("notifyStatusChanges", ["job.created", "push", "reply.created", "push", "job.hired"]),
    ],
)
async def test_switch_stops_its_pushes_and_no_event(
    api_client, factory, open_socket, pro, switch, expected
):
    socket = await open_socket(pro)
    await api_client.patch("/me", json=PUSH_PREFERENCES | {switch: False}, user=pro)

    job = await factory.create_job()
    await factory.create_reply(await factory.create_request(pro))
    await factory.complete_job(job, await factory.create_quote(job, pro))

    assert await receive_types(socket, 6) == [*expected, "job.completed"]
