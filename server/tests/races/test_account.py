import asyncio

from sqlalchemy import select

from hirfa.models import User
from tests.support.api_client import parse_error
from tests.support.bodies import build_profile_body, build_shop_body


async def test_two_role_setups_set_one_role(api_client, factory, race_requests):
    user = await factory.create_user()

    _first, second = await race_requests(
        User,
        user.id,
        api_client.put("/me/profile", json=build_shop_body(), user=user),
        api_client.put("/me/profile", json=build_profile_body("client"), user=user),
    )

    assert parse_error(second) == (409, "role_already_set")


async def test_push_token_update_tolerates_a_concurrent_logout(
    api_client, session, wait_until_blocked, client
):
    await session.execute(select(User.id).with_for_update())
    body = {"pushToken": "installation-1"}
    patch = asyncio.create_task(api_client.patch("/me", json=body, user=client))
    await wait_until_blocked(1)

    await api_client.post("/auth/logout", user=client)
    await session.rollback()

    assert (await patch).status_code == 200


async def test_switch_turned_off_and_on_stays_on(api_client, race_requests, client):
    await race_requests(
        User,
        client.id,
        api_client.patch("/me", json={"notifyNewPrices": False}, user=client),
        api_client.patch("/me", json={"notifyNewPrices": True}, user=client),
    )

    assert (await api_client.get_json("/me", user=client))["notifyNewPrices"] is True
