import pytest

from tests.support.api_client import list_invalid_fields, parse_error


@pytest.fixture
async def completed_job(factory, job, quote):
    await factory.complete_job(job, quote)
    return job


async def post_review(api_client, job, user, stars=5):
    return await api_client.post("/reviews", json={"jobId": job.id, "stars": stars}, user=user)


async def test_rating_is_the_mean_of_all_stars(api_client, factory, completed_job, pro):
    second_job = await factory.create_job()
    await factory.complete_job(second_job, await factory.create_quote(second_job, pro))

    await factory.create_review(completed_job, stars=4)
    await factory.create_review(second_job, stars=5)

    profile = await api_client.get_json(f"/pros/{pro.id}", user=pro)
    assert (profile["ratingAvg"], profile["ratingCount"]) == (4.5, 2)


async def test_second_review_is_rejected(api_client, factory, client, completed_job):
    await factory.create_review(completed_job)

    response = await post_review(api_client, completed_job, client)

    assert parse_error(response) == (409, "job_already_reviewed")


async def test_only_the_jobs_client_can_review(api_client, factory, completed_job):
    response = await post_review(api_client, completed_job, await factory.create_client())

    assert response.status_code == 404


@pytest.mark.parametrize("stars", [0, 6, 4.5])
async def test_stars_are_a_whole_number_from_one_to_five(api_client, client, job, stars):
    assert list_invalid_fields(await post_review(api_client, job, client, stars)) == ["stars"]


async def test_job_includes_its_review(api_client, factory, client, completed_job):
    await factory.create_review(completed_job, stars=4, comment="Tidy work")

    reviews = await api_client.get_item_values("/jobs", "review", user=client)

    assert reviews == [{"stars": 4, "comment": "Tidy work"}]


async def test_public_review_has_only_the_first_name(api_client, factory, completed_job, pro):
    await factory.create_review(completed_job)

    names = await api_client.get_item_values(f"/pros/{pro.id}/reviews", "clientName", user=pro)

    assert names == ["Layla"]
