from tests.support.api_client import list_invalid_fields, parse_error
from tests.support.bodies import build_job_body


async def is_served(api_client, key, user):
    response = await api_client.get(f"/media/{key}", user=user)
    return {200: True, 404: False}[response.status_code]


async def test_unattached_upload_is_served_to_its_owner_alone(api_client, factory, client, pro):
    key = await factory.upload_photo(client)

    assert await is_served(api_client, key, client)
    assert not await is_served(api_client, key, pro)


async def test_job_photo_is_served_to_other_users(api_client, factory, client, pro):
    key = await factory.upload_photo(client)

    await factory.create_job(client, photoKeys=[key])

    assert await is_served(api_client, key, pro)


async def test_licence_photo_is_served_to_its_owner_alone(api_client, factory, client, pro):
    key = await factory.get_licence_photo_key(pro)

    assert await is_served(api_client, key, pro)
    assert not await is_served(api_client, key, client)


async def test_licence_photo_cannot_become_a_work_photo(api_client, factory, pro):
    body = {"mediaKey": await factory.get_licence_photo_key(pro)}

    response = await api_client.post("/me/work-photos", json=body, user=pro)

    assert parse_error(response) == (422, "media_unavailable")


async def test_another_users_upload_cannot_be_attached(api_client, factory, client, pro):
    body = build_job_body(photoKeys=[await factory.upload_photo(pro)])

    response = await api_client.post("/jobs", json=body, user=client)

    assert parse_error(response) == (422, "media_unavailable")


async def test_photo_cannot_be_attached_as_a_voice_note(api_client, factory, client):
    body = build_job_body(voiceKey=await factory.upload_photo(client))

    response = await api_client.post("/jobs", json=body, user=client)

    assert list_invalid_fields(response) == ["voiceKey"]


async def test_photo_removed_by_an_edit_becomes_private(api_client, factory, client, pro):
    key = await factory.upload_photo(client)
    job = await factory.create_job(client, photoKeys=[key])
    await factory.create_job(client, photoKeys=[await factory.upload_photo(client)])

    await api_client.put(f"/jobs/{job.id}", json=build_job_body(photoKeys=[]), user=client)

    assert not await is_served(api_client, key, pro)


async def test_photo_stays_public_while_another_job_uses_it(api_client, factory, client, pro):
    key = await factory.upload_photo(client)
    job = await factory.create_job(client, photoKeys=[key])
    await factory.create_job(client, photoKeys=[key])

    await api_client.put(f"/jobs/{job.id}", json=build_job_body(photoKeys=[]), user=client)

    assert await is_served(api_client, key, pro)


async def test_edited_quote_keeps_its_voice_note(api_client, factory, client, job, pro):
    key = await factory.upload_voice_note(pro)
    await factory.create_quote(job, pro, voiceKey=key)

    await factory.create_quote(job, pro, voiceKey=key, price=220)

    assert await is_served(api_client, key, client)


async def test_deleted_work_photo_becomes_private(api_client, factory, client, pro):
    photo = await factory.create_work_photo(pro)

    await api_client.delete(f"/me/work-photos/{photo.id}", user=pro)

    assert not await is_served(api_client, photo.data["mediaKey"], client)
