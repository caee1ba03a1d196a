from unittest.mock import ANY

import pytest

from tests.support.statuses import set_job_status, set_request_status


async def list_event_types(api_client, user):
    """Return the types of the user's notifications, oldest first."""
    event_types = await api_client.get_item_values("/notifications", "type", user=user)
    return event_types[::-1]


async def test_quote_notification_has_title_and_price(api_client, client, job, quote):
    [notification] = await api_client.get_items("/notifications", user=client)

    assert notification == {
        "id": ANY,
        "type": "quote.created",
        "jobId": job.id,
        "requestId": None,
        "subject": "Kitchen sink leaks",
        "amount": 250,
        "currency": "AED",
        "stars": None,
        "createdAt": ANY,
        "isRead": False,
    }


async def test_reply_notification_names_the_first_item(api_client, client, material_request, reply):
    [notification] = await api_client.get_items("/notifications", user=client)

    assert (notification["requestId"], notification["subject"]) == (material_request.id, "Cement")


async def test_quote_edit_sends_one_event(api_client, factory, client, job, quote):
    await factory.create_quote(job, quote.owner, price=220)

    assert await list_event_types(api_client, client) == ["quote.created", "quote.created"]


async def test_quote_withdrawal_notifies_the_client(api_client, factory, client, quote):
    await factory.withdraw_quote(quote)

    assert await list_event_types(api_client, client) == ["quote.created", "quote.withdrawn"]


async def test_reply_withdrawal_notifies_the_requester(api_client, factory, client, reply):
    await factory.withdraw_reply(reply)

    assert await list_event_types(api_client, client) == ["reply.created", "reply.withdrawn"]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("hired", ["job.hired"]),
        ("completed", ["job.hired", "job.completed"]),
        ("cancelled", ["job.cancelled"]),
    ],
)
async def test_job_status_notifies_the_pro(api_client, factory, job, quote, status, expected):
    await set_job_status(factory, job, quote, status)

    assert await list_event_types(api_client, quote.owner) == expected


async def test_cancelled_hire_notifies_only_the_hired_pro(api_client, factory, job, quote):
    declined_quote = await factory.create_quote(job)
    await factory.hire_quote(job, quote)

    await factory.cancel_job(job)

    assert await list_event_types(api_client, quote.owner) == ["job.hired", "job.cancelled"]
    assert await list_event_types(api_client, declined_quote.owner) == ["quote.declined"]


async def test_declined_quote_notice_has_no_amount(api_client, factory, job, quote):
    await factory.hire_quote(job, await factory.create_quote(job, price=199))

    assert await api_client.get_item_values("/notifications", "amount", user=quote.owner) == [None]


async def test_review_notifies_the_pro_with_its_stars(api_client, factory, job, quote):
    await factory.complete_job(job, quote)

    await factory.create_review(job, stars=4)

    latest, *_ = await api_client.get_items("/notifications", user=quote.owner)
    assert (latest["type"], latest["stars"]) == ("review.created", 4)


@pytest.mark.parametrize(
    ("status", "expected"), [("accepted", "reply.accepted"), ("closed", "request.closed")]
)
async def test_request_status_notifies_the_shop(
    api_client, factory, material_request, reply, status, expected
):
    await set_request_status(factory, material_request, reply, status)

    assert await list_event_types(api_client, reply.owner) == [expected]


async def test_declined_reply_notice_has_no_amount(api_client, factory, material_request, reply):
    await factory.accept_reply(material_request, await factory.create_reply(material_request))

    [notification] = await api_client.get_items("/notifications", user=reply.owner)
    assert (notification["type"], notification["amount"]) == ("reply.declined", None)


async def test_new_job_is_not_stored_for_matching_pros(api_client, factory, pro):
    await factory.create_job()

    assert await list_event_types(api_client, pro) == []


async def test_read_marks_only_the_callers_notifications(api_client, factory, job, quote):
    await factory.hire_quote(job, quote)

    await api_client.post("/notifications/read", user=job.owner)

    assert (await api_client.get_json("/me", user=job.owner))["unreadNotificationCount"] == 0
    assert (await api_client.get_json("/me", user=quote.owner))["unreadNotificationCount"] == 1
