from hirfa.models import MaterialRequest
from tests.support.api_client import parse_error


def post_acceptance(api_client, request, reply):
    path = f"/requests/{request.id}/accept"
    return api_client.post(path, json={"replyId": reply.id}, user=request.owner)


async def test_second_concurrent_acceptance_is_rejected(
    api_client, factory, race_requests, material_request, reply
):
    other_reply = await factory.create_reply(material_request)

    first, second = await race_requests(
        MaterialRequest,
        material_request.id,
        post_acceptance(api_client, material_request, reply),
        post_acceptance(api_client, material_request, other_reply),
    )

    assert first.json()["acceptedReplyId"] == reply.id
    assert parse_error(second) == (409, "request_already_accepted")


async def test_reply_withdrawn_concurrently_is_not_accepted(
    api_client, race_requests, material_request, reply
):
    _withdrawal, acceptance = await race_requests(
        MaterialRequest,
        material_request.id,
        api_client.post(f"/replies/{reply.id}/withdraw", user=reply.owner),
        post_acceptance(api_client, material_request, reply),
    )

    assert parse_error(acceptance) == (409, "reply_unavailable")
