from tests.support.bodies import ADDRESS_TEXT, EXACT_LAT


async def get_contact(api_client, request, user):
    return await api_client.get(f"/requests/{request.id}/contact", user=user)


async def test_accepted_shop_gets_the_phone_and_address(
    api_client, factory, client, material_request, reply
):
    await factory.accept_reply(material_request, reply)

    contact = (await get_contact(api_client, material_request, reply.owner)).json()

    assert contact["phone"] == client.phone
    assert (contact["addressText"], contact["exactLat"]) == (ADDRESS_TEXT, EXACT_LAT)


async def test_requester_gets_the_shops_name_and_phone(
    api_client, factory, client, material_request, reply
):
    await factory.accept_reply(material_request, reply)

    contact = (await get_contact(api_client, material_request, client)).json()

    assert (contact["name"], contact["phone"]) == ("Al Noor Supplies", reply.owner.phone)


async def test_declined_shop_gets_no_contact(api_client, factory, material_request, reply):
    await factory.accept_reply(material_request, await factory.create_reply(material_request))

    assert (await get_contact(api_client, material_request, reply.owner)).status_code == 404


async def test_contact_is_hidden_before_acceptance(api_client, material_request, reply):
    assert (await get_contact(api_client, material_request, reply.owner)).status_code == 404


async def test_closing_ends_contact_access(api_client, factory, material_request, reply):
    await factory.accept_reply(material_request, reply)

    await factory.close_request(material_request)

    assert (await get_contact(api_client, material_request, reply.owner)).status_code == 404
