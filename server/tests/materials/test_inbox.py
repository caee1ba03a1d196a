import pytest

from tests.support.bodies import build_shop_body
from tests.support.statuses import set_request_status


async def test_nearby_request_is_listed_with_its_distance(api_client, material_request, shop):
    [item] = await api_client.get_items("/inbox", user=shop)

    assert (item["items"], item["distanceKm"]) == (material_request.data["items"], 3.0)


async def test_list_and_detail_have_the_same_shape(api_client, material_request, reply, shop):
    detail = await api_client.get_json(f"/inbox/{material_request.id}", user=shop)

    assert await api_client.get_items("/inbox", user=shop) == [detail]


async def test_request_outside_the_radius_is_hidden(api_client, factory, material_request):
    shop = await factory.create_shop(distance_km=11)

    assert await api_client.get_items("/inbox", user=shop) == []
    assert (await api_client.get(f"/inbox/{material_request.id}", user=shop)).status_code == 404


@pytest.mark.parametrize("status", ["accepted", "closed", "expired"])
async def test_only_open_requests_are_listed(api_client, factory, material_request, reply, status):
    await set_request_status(factory, material_request, reply, status)

    assert await api_client.get_items("/inbox", user=reply.owner) == []


async def test_my_reply_is_never_a_competitors(api_client, factory, material_request, shop):
    await factory.create_reply(material_request)

    assert await api_client.get_item_values("/inbox", "myReply", user=shop) == [None]


async def test_replied_request_opens_after_the_shop_moves(
    api_client, factory, material_request, reply, shop
):
    await factory.save_profile(shop, build_shop_body(distance_km=80))

    detail = await api_client.get_json(f"/inbox/{material_request.id}", user=shop)

    assert detail["myReply"] == reply.data
