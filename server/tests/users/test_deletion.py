import pytest
from sqlalchemy import select

from hirfa.models import Base
from tests.support.bodies import ADDRESS_TEXT, EXACT_LAT, EXACT_LNG, LICENCE_NO
from tests.support.media import list_media_files
from tests.support.sign_in import SignInFlow
from tests.support.statuses import set_job_status, set_request_status


async def list_stored_values(session, values):
    """Return those of `values` that occur in any row of the database."""
    rows = []
    for table in Base.metadata.sorted_tables:
        rows += await session.execute(select(table))
    dump = repr([tuple(row) for row in rows])
    return [value for value in values if str(value) in dump]


async def test_deletion_revokes_every_session(api_client, factory, client):
    other_device = await factory.create_user(client.phone)

    await factory.delete_account(client)

    assert (await api_client.get("/me", user=other_device)).status_code == 401


async def test_number_registers_again_as_a_new_account(api_client, otp_sender, factory, client):
    await factory.delete_account(client)

    user = (await SignInFlow(api_client, otp_sender, client.phone).sign_in()).json()["user"]

    assert user["id"] != client.id
    assert user["role"] is None


async def test_no_row_holds_a_deleted_clients_data(
    api_client, otp_sender, factory, session, client, job, quote, material_request
):
    await SignInFlow(api_client, otp_sender, client.phone).sign_in()
    await factory.create_job(client, description=f"Call Layla on {client.phone}")
    await factory.complete_job(job, quote)
    await factory.create_review(job, comment="Thanks from Layla")
    values = [client.phone, "Layla", ADDRESS_TEXT, EXACT_LAT, EXACT_LNG]
    assert await list_stored_values(session, values) == values

    await factory.delete_account(client)

    assert await list_stored_values(session, values) == []


async def test_no_row_holds_a_deleted_pros_data(api_client, factory, session, job, pro):
    voice_key = await factory.upload_voice_note(pro)
    await factory.create_quote(job, pro, note="Ask for Imran", voiceKey=voice_key)
    await factory.create_work_photo(pro, caption="By Imran")
    account = await api_client.get_json("/me", user=pro)
    photo_key = account["pro"]["licencePhotoKey"]
    values = [pro.phone, "Imran", LICENCE_NO, photo_key, voice_key, account["baseLat"]]
    assert await list_stored_values(session, values) == values

    await factory.delete_account(pro)

    assert await list_stored_values(session, values) == []


async def test_no_row_holds_a_deleted_shops_data(factory, session, material_request, shop):
    await factory.create_reply(material_request, shop, note="Ask for Omar")
    values = [shop.phone, "Omar", "Al Noor"]
    assert await list_stored_values(session, values) == values

    await factory.delete_account(shop)

    assert await list_stored_values(session, values) == []


async def test_deletion_removes_only_the_users_media_files(factory, settings, client, pro):
    await factory.create_work_photo(pro)
    await factory.upload_voice_note(pro)
    other_key = await factory.upload_voice_note(client)

    await factory.delete_account(pro)

    assert [path.name for path in list_media_files(settings)] == [other_key]


@pytest.mark.parametrize("status", ["open", "hired"])
async def test_client_deletion_cancels_the_job(api_client, factory, job, quote, pro, status):
    await set_job_status(factory, job, quote, status)

    await factory.delete_account(job.owner)

    assert (await api_client.get_json(f"/feed/{job.id}", user=pro))["status"] == "cancelled"
    assert "job.cancelled" in await api_client.get_item_values("/notifications", "type", user=pro)


async def test_pro_deletion_withdraws_the_sent_quote(api_client, factory, client, job, quote):
    await factory.delete_account(quote.owner)

    assert await api_client.get_item_values("/jobs", "quoteCount", user=client) == [0]
    assert await api_client.get_items(f"/jobs/{job.id}/quotes", user=client) == []


async def test_hired_pro_deletion_cancels_the_job(api_client, factory, client, job, quote):
    await factory.hire_quote(job, quote)

    await factory.delete_account(quote.owner)

    event_types = await api_client.get_item_values("/notifications", "type", user=client)
    assert await api_client.get_item_values("/jobs", "status", user=client) == ["cancelled"]
    assert "job.cancelled" in event_types


async def test_declined_pro_deletion_keeps_the_hire(api_client, factory, client, job, quote):
    await factory.hire_quote(job, await factory.create_quote(job))

    await factory.delete_account(quote.owner)

    assert await api_client.get_item_values("/jobs", "status", user=client) == ["hired"]


async def test_deleted_pro_has_no_name_in_history(api_client, factory, client, job, quote, pro):
    await factory.complete_job(job, quote)

    await factory.delete_account(pro)

    [item] = await api_client.get_items(f"/jobs/{job.id}/quotes", user=client)
    profile = await api_client.get_json(f"/pros/{pro.id}", user=client)
    assert (item["pro"]["displayName"], profile["displayName"]) == (None, None)


async def test_deletion_ends_contact_access_after_completion(api_client, factory, job, quote):
    await factory.complete_job(job, quote)

    await factory.delete_account(job.owner)

    assert (await api_client.get(f"/jobs/{job.id}/contact", user=quote.owner)).status_code == 404


async def test_deleted_clients_review_keeps_only_its_stars(api_client, factory, job, quote, pro):
    await factory.complete_job(job, quote)
    await factory.create_review(job, stars=4, comment="Tidy work")

    await factory.delete_account(job.owner)

    [review] = await api_client.get_items(f"/pros/{pro.id}/reviews", user=pro)
    assert (review["stars"], review["comment"], review["clientName"]) == (4, None, None)


@pytest.mark.parametrize("status", ["open", "accepted"])
async def test_requester_deletion_closes_the_request(
    api_client, factory, material_request, reply, shop, status
):
    await set_request_status(factory, material_request, reply, status)

    await factory.delete_account(material_request.owner)

    request = await api_client.get_json(f"/inbox/{material_request.id}", user=shop)
    assert request["status"] == "closed"
    assert "request.closed" in await api_client.get_item_values("/notifications", "type", user=shop)


async def test_shop_deletion_withdraws_the_sent_reply(api_client, factory, client, reply):
    await factory.delete_account(reply.owner)

    [request] = await api_client.get_items("/requests", user=client)
    assert (request["status"], request["replyCount"]) == ("open", 0)


async def test_accepted_shop_deletion_closes_the_request(
    api_client, factory, client, material_request, reply
):
    await factory.accept_reply(material_request, reply)

    await factory.delete_account(reply.owner)

    assert await api_client.get_item_values("/requests", "status", user=client) == ["closed"]


async def test_deleted_shop_has_no_name_in_history(
    api_client, factory, client, material_request, reply
):
    await factory.accept_reply(material_request, reply)

    await factory.delete_account(reply.owner)

    [item] = await api_client.get_items(f"/requests/{material_request.id}/replies", user=client)
    assert item["shop"]["shopName"] is None


@pytest.mark.parametrize(
    "contact", ["+971501234567", "(050) 123-4567", "٠٥٠١٢٣٤٥٦٧", "layla haddad", ADDRESS_TEXT]
)
async def test_no_row_holds_a_contact_typed_into_public_text(factory, session, client, contact):
    text = f"Urgent, {contact}"
    items = [{"name": text, "qty": 1, "unit": "bag"}]
    job = await factory.create_job(client, title=text, district=text)
    request = await factory.create_request(client, items=items, district=text)
    await factory.hire_quote(job, await factory.create_quote(job))
    await factory.create_reply(request)

    await factory.delete_account(client)

    assert await list_stored_values(session, [contact]) == []


async def test_history_keeps_the_title_around_a_contact(api_client, factory, pro):
    client = await factory.create_client(displayName="Ali")
    job = await factory.create_job(client, title="Realign 2 doors, Ali 050 123 4567")
    await factory.create_quote(job, pro)

    await factory.delete_account(client)

    expected = "Realign 2 doors, … …"
    assert (await api_client.get_json(f"/feed/{job.id}", user=pro))["title"] == expected
    assert await api_client.get_item_values("/notifications", "subject", user=pro) == [expected]
