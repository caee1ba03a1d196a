from tests.support.api_client import parse_error


async def list_work_photos(api_client, pro):
    profile = await api_client.get_json(f"/pros/{pro.id}", user=pro)
    return profile["workPhotos"]


async def test_public_profile_has_only_public_fields(api_client, client, pro):
    profile = await api_client.get_json(f"/pros/{pro.id}", user=client)

    assert set(profile) == {
        "id",
        "displayName",
        "kind",
        "verified",
        "ratingAvg",
        "ratingCount",
        "jobsDone",
        "trades",
        "workPhotos",
    }


async def test_client_has_no_public_profile(api_client, client, pro):
    assert (await api_client.get(f"/pros/{client.id}", user=pro)).status_code == 404


async def test_work_photos_are_listed_newest_first(api_client, factory, pro):
    older_photo = await factory.create_work_photo(pro, caption="Bathroom refit")
    newer_photo = await factory.create_work_photo(pro)

    assert await list_work_photos(api_client, pro) == [newer_photo.data, older_photo.data]


async def test_thirty_first_work_photo_is_rejected(api_client, factory, pro):
    body = {"mediaKey": await factory.upload_photo(pro)}
    for _ in range(30):
        await factory.create_work_photo(pro)

    response = await api_client.post("/me/work-photos", json=body, user=pro)

    assert parse_error(response) == (409, "work_photo_limit_reached")


async def test_repeated_work_photo_is_added_once(api_client, factory, pro):
    body = {"mediaKey": await factory.upload_photo(pro)}
    await factory.post_resource("/me/work-photos", pro, body)

    await factory.post_resource("/me/work-photos", pro, body)

    assert len(await list_work_photos(api_client, pro)) == 1


async def test_deleted_work_photo_is_not_listed(api_client, factory, pro):
    photo = await factory.create_work_photo(pro)

    await api_client.delete(f"/me/work-photos/{photo.id}", user=pro)

    assert await list_work_photos(api_client, pro) == []


async def test_pro_cannot_delete_another_pros_photo(api_client, factory, pro):
    photo = await factory.create_work_photo(await factory.create_pro())

    response = await api_client.delete(f"/me/work-photos/{photo.id}", user=pro)

    assert response.status_code == 404
