import pytest

from tests.support.api_client import list_invalid_fields
from tests.support.bodies import build_reply_body


async def post_reply(api_client, request, shop, **overrides):
    body = build_reply_body(**overrides)
    return await api_client.post(f"/requests/{request.id}/replies", json=body, user=shop)


async def list_request_replies(api_client, request):
    return await api_client.get_items(f"/requests/{request.id}/replies", user=request.owner)


async def test_requester_sees_the_reply_with_its_shop(api_client, material_request, reply, shop):
    summary = {"id": shop.id, "shopName": "Al Noor Supplies", "categories": ["steel"]}

    replies = await list_request_replies(api_client, material_request)

    assert replies == [reply.data | {"shop": summary}]


async def test_replies_are_hidden_from_other_requesters(api_client, material_request, reply, pro):
    response = await api_client.get(f"/requests/{material_request.id}/replies", user=pro)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [("totalPrice", 0), ("totalPrice", 9.999), ("deliveryHours", 0), ("deliveryHours", 721)],
)
async def test_invalid_reply_names_its_field(api_client, material_request, shop, field, value):
    response = await post_reply(api_client, material_request, shop, **{field: value})

    assert list_invalid_fields(response) == [field]


async def test_shop_outside_the_radius_cannot_reply(api_client, factory, material_request):
    shop = await factory.create_shop(distance_km=11)

    assert (await post_reply(api_client, material_request, shop)).status_code == 404


async def test_edit_replaces_the_reply_in_its_position(
    api_client, factory, material_request, reply
):
    later_reply = await factory.create_reply(material_request)

    edited_reply = await factory.create_reply(material_request, reply.owner, totalPrice=850)

    reply_ids = [item["id"] for item in await list_request_replies(api_client, material_request)]
    assert reply_ids == [edited_reply.id, later_reply.id]


async def test_edit_keeps_the_reply_count(api_client, factory, client, material_request, reply):
    await factory.create_reply(material_request, reply.owner, totalPrice=850)

    assert await api_client.get_item_values("/requests", "replyCount", user=client) == [1]


async def test_withdrawn_reply_is_hidden(api_client, factory, client, material_request, reply):
    await factory.withdraw_reply(reply)

    assert await list_request_replies(api_client, material_request) == []
    assert await api_client.get_item_values("/requests", "replyCount", user=client) == [0]


async def test_shop_cannot_withdraw_a_competitors_reply(api_client, factory, reply):
    competitor = await factory.create_shop()

    response = await api_client.post(f"/replies/{reply.id}/withdraw", user=competitor)

    assert response.status_code == 404
