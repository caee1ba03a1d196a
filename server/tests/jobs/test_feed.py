import pytest

from tests.support.bodies import format_market_date
from tests.support.statuses import set_job_status


async def list_feed_ids(api_client, pro):
    return await api_client.get_item_values("/feed", "id", user=pro)


async def test_matching_job_has_district_distance_and_budget(api_client, job, pro):
    [item] = await api_client.get_items("/feed", user=pro)

    assert (item["district"], item["distanceKm"]) == ("Dubai Marina", 4.0)
    assert (item["budgetMin"], item["budgetMax"]) == (200, 400)


async def test_feed_counts_photos(api_client, factory, client, pro):
    photo_keys = [await factory.upload_photo(client), await factory.upload_photo(client)]
    await factory.create_job(client, photoKeys=photo_keys)

    assert await api_client.get_item_values("/feed", "photoCount", user=pro) == [2]


async def test_list_and_detail_have_the_same_shape(api_client, job, quote, pro):
    detail = await api_client.get_json(f"/feed/{job.id}", user=pro)

    assert await api_client.get_items("/feed", user=pro) == [detail]


@pytest.mark.parametrize("profile", [{"trades": ["electrical"]}, {"distance_km": 10.05}])
async def test_job_is_hidden_from_a_pro_who_does_not_match(api_client, factory, job, profile):
    pro = await factory.create_pro(**profile)

    assert await list_feed_ids(api_client, pro) == []
    assert (await api_client.get(f"/feed/{job.id}", user=pro)).status_code == 404


async def test_job_just_inside_the_radius_is_listed(api_client, factory, job):
    pro = await factory.create_pro(distance_km=9.95)

    assert await list_feed_ids(api_client, pro) == [job.id]


async def test_job_in_a_corner_of_the_bounding_box_is_not_listed(api_client, factory):
    await factory.create_job(exactLat=25.16, exactLng=55.23)

    assert await list_feed_ids(api_client, await factory.create_pro(distance_km=0)) == []


@pytest.mark.parametrize("status", ["hired", "completed", "cancelled", "expired"])
async def test_only_open_jobs_are_listed(api_client, factory, job, quote, pro, status):
    await set_job_status(factory, job, quote, status)

    assert await list_feed_ids(api_client, pro) == []


async def test_jobs_in_one_rounding_cell_have_the_same_distance(api_client, factory, client, pro):
    await factory.create_job(client, exactLat=25.0751, exactLng=55.1351)
    await factory.create_job(client, exactLat=25.0849, exactLng=55.1449)

    assert await api_client.get_item_values("/feed", "distanceKm", user=pro) == [4.0, 4.0]


async def test_pages_merge_trades_newest_first(api_client, factory, client):
    pro = await factory.create_pro(trades=["plumbing", "tiling"])
    trades = ["plumbing", "tiling", "tiling", "plumbing", "tiling"]
    job_ids = [(await factory.create_job(client, trade=trade)).id for trade in trades]

    first_page = await api_client.get_json("/feed", params={"limit": 3}, user=pro)
    parameters = {"limit": 3, "cursor": first_page["nextCursor"]}
    second_page = await api_client.get_json("/feed", params=parameters, user=pro)

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == job_ids[::-1]
    assert second_page["nextCursor"] is None


async def test_new_trades_change_the_feed_at_once(api_client, factory, client, job, pro):
    tiling_job = await factory.create_job(client, trade="tiling")

    await factory.update_pro(pro, trades=["tiling"])

    assert await list_feed_ids(api_client, pro) == [tiling_job.id]


async def test_quoted_job_opens_after_it_stops_matching(api_client, factory, job, quote, pro):
    await factory.update_pro(pro, trades=["tiling"])

    detail = await api_client.get_json(f"/feed/{job.id}", user=pro)

    assert detail["myQuote"] == quote.data


async def test_my_quote_is_never_a_competitors(api_client, factory, job, pro):
    await factory.create_quote(job)

    assert await api_client.get_item_values("/feed", "myQuote", user=pro) == [None]


async def test_my_quote_is_null_after_withdrawal(api_client, factory, quote, pro):
    await factory.withdraw_quote(quote)

    assert await api_client.get_item_values("/feed", "myQuote", user=pro) == [None]


async def test_listed_my_quote_equals_the_sent_quote(api_client, factory, job, pro):
    visit_date = format_market_date(days_from_today=2)
    quote = await factory.create_quote(job, pro, price=250.75, visitDate=visit_date, note='"غداً"')

    assert await api_client.get_item_values("/feed", "myQuote", user=pro) == [quote.data]


async def test_feed_rejects_a_revoked_session(api_client, pro):
    await api_client.post("/auth/logout", user=pro)

    response = await api_client.get("/feed", user=pro)

    assert response.status_code == 401
