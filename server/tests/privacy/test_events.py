"""Causes every event while every actor has a socket, and checks what each socket receives."""

import json
from contextlib import AsyncExitStack
from uuid import UUID

import pytest

from hirfa.app import create_app
from hirfa.models import Job, MaterialRequest
from hirfa.notifications.models import EventType
from hirfa.notifications.schemas import Notice
from hirfa.notifications.service import notify_users
from hirfa.realtime.push import SocketPushService
from hirfa.scheduler import run_scheduled_tasks
from tests.privacy.private_values import find_revealed_labels
from tests.support.scenario import MATCHING_PROS, OWNER, SHOPS, SIGNED_IN_ACTORS, Scenario
from tests.support.sockets import connect_socket, serve_app

RECIPIENTS_BY_EVENT_TYPE = {
    "job.created": MATCHING_PROS,
    "job.hired": OWNER | {"hired_pro"},
    "job.cancelled": OWNER | {"quoting_pro"},
    "job.completed": OWNER | {"hired_pro"},
    "job.expired": OWNER,
    "quote.created": OWNER,
    "quote.withdrawn": OWNER,
    "quote.declined": {"declined_pro"},
    "review.created": {"hired_pro"},
    "request.created": SHOPS,
    "request.closed": OWNER | {"replying_shop"},
    "request.expired": OWNER,
    "reply.created": OWNER,
    "reply.withdrawn": OWNER,
    "reply.accepted": OWNER | {"accepted_shop"},
    "reply.declined": {"declined_shop"},
}
# Events arrive in commit order, and only this one has neither `jobId` nor `requestId`.
SENTINEL_NOTICE = Notice(type=EventType.JOB_EXPIRED, subject="")


@pytest.fixture(scope="module")
async def scenario(app):
    """Overrides the shared fixture: the sockets must open before the resources are created."""
    scenario = Scenario(app)
    await scenario.create_users()
    for actor, user in scenario.users.items():
        await scenario.api_client.patch("/me", json={"pushToken": actor}, user=user)
    return scenario


@pytest.fixture(scope="module")
async def messages_by_actor(scenario, settings, otp_sender):
    socket_app = create_app(settings, otp_sender, SocketPushService())
    async with serve_app(socket_app) as address, AsyncExitStack() as exit_stack:
        sockets = {
            actor: await exit_stack.enter_async_context(connect_socket(address, user))
            for actor, user in scenario.users.items()
        }
        await scenario.create_resources()
        await end_open_resources(scenario)
        async with scenario.app.state.session_factory.begin() as session:
            user_ids = [UUID(user.id) for user in scenario.users.values()]
            await notify_users(session, user_ids, SENTINEL_NOTICE)
        return {actor: await receive_until_sentinel(socket) for actor, socket in sockets.items()}


async def end_open_resources(scenario):
    factory = scenario.factory
    await factory.withdraw_quote(scenario.sent_quote)
    await scenario.create_quote(scenario.quoted_job, "quoting_pro")
    await factory.cancel_job(scenario.quoted_job)

    await factory.withdraw_reply(scenario.sent_reply)
    await scenario.create_reply(scenario.replied_request, "replying_shop")
    await factory.close_request(scenario.replied_request)

    await factory.expire_rows(Job)
    await factory.expire_rows(MaterialRequest)
    await run_scheduled_tasks(scenario.app.state.session_factory, scenario.app.state.storage)


async def receive_until_sentinel(socket):
    messages = []
    while (message := await socket.receive_message()) != {"type": SENTINEL_NOTICE.type}:
        messages.append(message)
    return messages


@pytest.mark.parametrize("event_type", EventType)
def test_event_reaches_only_its_recipients(messages_by_actor, event_type):
    recipients = {
        actor
        for actor, messages in messages_by_actor.items()
        if any(message["type"] == event_type for message in messages)
    }

    assert recipients == RECIPIENTS_BY_EVENT_TYPE[event_type]


@pytest.mark.parametrize("actor", sorted(SIGNED_IN_ACTORS))
def test_events_and_pushes_hold_no_private_value(scenario, messages_by_actor, actor):
    assert find_revealed_labels(scenario, actor, json.dumps(messages_by_actor[actor])) == set()
