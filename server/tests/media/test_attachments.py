import pytest

from hirfa.models import Media
from tests.support.api_client import list_invalid_fields, parse_error
from tests.support.bodies import build_job_body
from tests.support.statuses import set_job_status


@pytest.fixture
def delete_unattached_media(factory, run_tasks):
    """Return a function that runs the scheduled tasks as if seven days had passed."""

    async def expire_and_delete():
        await factory.expire_rows(Media, Media.expires_at.is_not(None))
        await run_tasks()

    return expire_and_delete


async def is_served(api_client, key, user):
    response = await api_client.get(f"/media/{key}", user=user)
    assert response.status_code in {200, 404}
    return response.status_code == 200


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


async def test_edited_quote_keeps_its_voice_note_after_the_clean_up(
    api_client, factory, delete_unattached_media, client, job, pro
):
    key = await factory.upload_voice_note(pro)
    await factory.create_quote(job, pro, voiceKey=key)

    await factory.create_quote(job, pro, voiceKey=key, price=220)
    await delete_unattached_media()

    assert await is_served(api_client, key, client)


async def test_deleted_work_photo_becomes_private(api_client, factory, client, pro):
    photo = await factory.create_work_photo(pro)

    await api_client.delete(f"/me/work-photos/{photo.id}", user=pro)

    assert not await is_served(api_client, photo.data["mediaKey"], client)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_licence_photo_is_not_cacheable(api_client, factory, pro, size):
    key = await factory.get_licence_photo_key(pro)

    response = await api_client.get(f"/media/{key}?size={size}", user=pro)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


@pytest.mark.parametrize("status", ["cancelled", "expired"])
async def test_job_posted_again_keeps_its_media_after_the_clean_up(
    api_client, factory, delete_unattached_media, client, pro, status
):
    photo_key = await factory.upload_photo(client)
    voice_key = await factory.upload_voice_note(client)
    job = await factory.create_job(client, photoKeys=[photo_key], voiceKey=voice_key)
    await set_job_status(factory, job, None, status)
    await delete_unattached_media()

    await factory.create_job(client, photoKeys=[photo_key], voiceKey=voice_key)
    await delete_unattached_media()

    assert await is_served(api_client, photo_key, pro)
    assert await is_served(api_client, voice_key, pro)


async def test_replaced_voice_note_is_deleted_by_the_clean_up(
    api_client, factory, delete_unattached_media, job, pro
):
    key = await factory.upload_voice_note(pro)
    await factory.create_quote(job, pro, voiceKey=key)

    await factory.create_quote(job, pro, voiceKey=await factory.upload_voice_note(pro))
    await delete_unattached_media()

    assert not await is_served(api_client, key, pro)


async def test_expired_upload_cannot_be_attached(api_client, factory, client):
    body = build_job_body(photoKeys=[await factory.upload_photo(client)])
    await factory.expire_rows(Media)

    response = await api_client.post("/jobs", json=body, user=client)

    assert parse_error(response) == (422, "media_unavailable")
