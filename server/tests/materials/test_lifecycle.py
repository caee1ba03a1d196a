import pytest

from tests.support.api_client import parse_error
from tests.support.bodies import build_reply_body, build_request_body
from tests.support.statuses import list_transitions, set_request_status

STATUSES = ("open", "accepted", "closed", "expired")
NOT_OPEN_ERRORS = ("request_already_accepted", "request_not_open", "request_not_open")
# The error code of each action in each of STATUSES, for a request with one reply.
ERRORS_BY_ACTION = {
    "accept": (None, *NOT_OPEN_ERRORS),
    "reply": (None, *NOT_OPEN_ERRORS),
    "edit": ("request_has_replies", *NOT_OPEN_ERRORS),
    "close": (None, None, "request_not_open", "request_not_open"),
    "withdraw": (None, "reply_unavailable", "reply_unavailable", "reply_unavailable"),
}
TRANSITIONS = list_transitions(STATUSES, ERRORS_BY_ACTION)


@pytest.mark.parametrize(("action", "status", "expected"), TRANSITIONS)
async def test_action_depends_on_status(
    api_client, factory, client, material_request, reply, action, status, expected
):
    await set_request_status(factory, material_request, reply, status)
    request_path = f"/requests/{material_request.id}"
    method, path, user, body = {
        "accept": ("POST", f"{request_path}/accept", client, {"replyId": reply.id}),
        "reply": ("POST", f"{request_path}/replies", reply.owner, build_reply_body()),
        "edit": ("PUT", request_path, client, build_request_body()),
        "close": ("POST", f"{request_path}/close", client, None),
        "withdraw": ("POST", f"/replies/{reply.id}/withdraw", reply.owner, None),
    }[action]

    response = await api_client.request(method, path, json=body, user=user)

    assert response.json().get("error") == expected


async def test_acceptance_records_the_reply(api_client, factory, client, material_request, reply):
    await factory.accept_reply(material_request, reply)

    [request] = await api_client.get_items("/requests", user=client)
    assert request["status"] == "accepted"
    assert (request["acceptedReplyId"], request["acceptedPrice"]) == (reply.id, 900)


async def test_acceptance_declines_the_other_replies(api_client, factory, material_request, reply):
    await factory.accept_reply(material_request, await factory.create_reply(material_request))

    assert await api_client.get_item_values("/replies", "status", user=reply.owner) == ["declined"]


async def test_edited_reply_is_not_accepted(api_client, factory, client, material_request, reply):
    await factory.create_reply(material_request, reply.owner, totalPrice=2000)

    response = await api_client.post(
        f"/requests/{material_request.id}/accept", json={"replyId": reply.id}, user=client
    )

    assert parse_error(response) == (409, "reply_unavailable")


@pytest.mark.parametrize("status", ["closed", "expired"])
async def test_final_status_declines_the_reply(
    api_client, factory, material_request, reply, status
):
    await set_request_status(factory, material_request, reply, status)

    [item] = await api_client.get_items("/replies?status=declined", user=reply.owner)
    assert (item["request"]["status"], item["status"]) == (status, "declined")
