import pytest

from tests.support.api_client import list_invalid_fields, parse_error
from tests.support.bodies import LICENCE_NO, build_pro_body, build_profile_body, build_shop_body


async def test_pro_sees_their_own_licence(api_client, pro):
    account = await api_client.get_json("/me", user=pro)

    assert account["pro"]["licenceNo"] == LICENCE_NO


async def test_shop_profile_can_be_edited(factory, shop):
    account = await factory.save_profile(shop, build_shop_body(shopName="Gulf Steel", radiusKm=50))

    assert account["shop"] == {"shopName": "Gulf Steel", "categories": ["steel"], "radiusKm": 50}


async def test_role_is_set_once(api_client, client):
    response = await api_client.put("/me/profile", json=build_shop_body(), user=client)

    assert parse_error(response) == (409, "role_already_set")


@pytest.mark.parametrize(
    ("body", "field"),
    [
        (build_profile_body("pro"), "pro"),
        (build_profile_body("shop"), "shop"),
        (build_shop_body() | {"role": "client"}, "shop"),
        (build_profile_body("client", displayName="   "), "displayName"),
        (build_profile_body("client", baseLat=91), "baseLat"),
        (build_pro_body("licence.jpg", trades=[]), "pro.trades"),
        (build_pro_body("licence.jpg", radiusKm=4), "pro.radiusKm"),
        (build_shop_body(radiusKm=101), "shop.radiusKm"),
    ],
)
async def test_invalid_profile_names_its_field(api_client, factory, body, field):
    response = await api_client.put("/me/profile", json=body, user=await factory.create_user())

    assert list_invalid_fields(response) == [field]


async def test_repeated_trade_is_stored_once(factory, pro):
    account = await factory.update_pro(pro, trades=["tiling", "plumbing", "tiling"])

    assert account["pro"]["trades"] == ["tiling", "plumbing"]


async def test_patch_changes_only_the_given_preferences(api_client, client):
    await api_client.patch("/me", json={"pushToken": "installation-1"}, user=client)
    previous_account = await api_client.get_json("/me", user=client)
    changes = {"language": "ur", "notifyNewPrices": False}

    await api_client.patch("/me", json=changes, user=client)

    assert await api_client.get_json("/me", user=client) == previous_account | changes


async def test_null_clears_the_push_token(api_client, client):
    await api_client.patch("/me", json={"pushToken": "installation-1"}, user=client)

    response = await api_client.patch("/me", json={"pushToken": None}, user=client)

    assert response.json()["pushToken"] is None


async def test_account_counts_open_and_hired_jobs(api_client, factory, client, job, quote):
    await factory.hire_quote(job, quote)
    await factory.create_job(client)
    await factory.create_job(client)
    await factory.expire_job(await factory.create_job(client))

    account = await api_client.get_json("/me", user=client)

    assert (account["openJobCount"], account["hiredJobCount"]) == (2, 1)


async def test_account_counts_open_requests(api_client, factory, client, material_request):
    await factory.close_request(await factory.create_request(client))

    account = await api_client.get_json("/me", user=client)

    assert account["openRequestCount"] == 1
