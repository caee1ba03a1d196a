from hirfa.models import Job, User
from tests.support.api_client import parse_error
from tests.support.bodies import build_job_body, build_quote_body


def post_job(api_client, client, **options):
    return api_client.post("/jobs", json=build_job_body(), user=client, **options)


def post_quote(api_client, job, pro, **overrides):
    return api_client.post(f"/jobs/{job.id}/quotes", json=build_quote_body(**overrides), user=pro)


def change_trade(api_client, job):
    return api_client.put(f"/jobs/{job.id}", json=build_job_body(trade="tiling"), user=job.owner)


async def test_edit_after_a_concurrent_quote_is_rejected(api_client, race_requests, job, pro):
    _quote, edit = await race_requests(
        Job, job.id, post_quote(api_client, job, pro), change_trade(api_client, job)
    )

    assert parse_error(edit) == (409, "job_has_quotes")


async def test_quote_is_matched_against_a_concurrent_edit(api_client, race_requests, job, pro):
    _edit, quote = await race_requests(
        Job, job.id, change_trade(api_client, job), post_quote(api_client, job, pro)
    )

    assert quote.status_code == 404


async def test_second_concurrent_quote_replaces_the_first(api_client, race_requests, job, pro):
    requests = [post_quote(api_client, job, pro, price=price) for price in (200, 300)]

    await race_requests(Job, job.id, *requests)

    [item] = await api_client.get_items("/jobs", user=job.owner)
    assert (item["quoteCount"], item["lowestPrice"]) == (1, 300)


async def test_quotes_by_several_pros_are_all_counted(api_client, factory, race_requests, job):
    requests = [post_quote(api_client, job, await factory.create_pro()) for _ in range(3)]

    await race_requests(Job, job.id, *requests)

    assert await api_client.get_item_values("/jobs", "quoteCount", user=job.owner) == [3]


async def test_only_one_request_gets_the_tenth_open_job(api_client, factory, race_requests, client):
    for _ in range(9):
        await factory.create_job(client)

    first, second = await race_requests(
        User, client.id, post_job(api_client, client), post_job(api_client, client)
    )

    assert (first.status_code, parse_error(second)) == (201, (409, "open_job_limit_reached"))


async def test_one_idempotency_key_creates_one_job(api_client, race_requests, client):
    headers = {"Idempotency-Key": "draft-1"}
    requests = [post_job(api_client, client, headers=headers) for _ in range(2)]

    first, second = await race_requests(User, client.id, *requests)

    assert (first.status_code, second.status_code) == (201, 200)
    assert await api_client.get_items("/jobs", user=client) == [second.json()]


async def test_job_posted_during_account_deletion_is_rejected(api_client, race_requests, client):
    _deletion, post = await race_requests(
        User, client.id, api_client.delete("/me", user=client), post_job(api_client, client)
    )

    assert post.status_code == 401


async def test_rating_includes_all_concurrent_reviews(api_client, factory, race_requests, pro):
    requests = []
    for stars in (5, 4, 2, 2):
        job = await factory.create_job()
        await factory.complete_job(job, await factory.create_quote(job, pro))
        body = {"jobId": job.id, "stars": stars}
        requests.append(api_client.post("/reviews", json=body, user=job.owner))

    await race_requests(User, pro.id, *requests)

    profile = await api_client.get_json(f"/pros/{pro.id}", user=pro)
    assert (profile["ratingAvg"], profile["ratingCount"]) == (3.25, 4)
