import pytest

from tests.support.bodies import ADDRESS_TEXT, EXACT_LAT, EXACT_LNG
from tests.support.statuses import set_job_status


async def get_contact_status(api_client, job, user):
    response = await api_client.get(f"/jobs/{job.id}/contact", user=user)
    return response.status_code


@pytest.mark.parametrize("status", ["hired", "completed"])
async def test_hired_pro_gets_the_phone_and_address(api_client, factory, job, quote, status):
    await set_job_status(factory, job, quote, status)

    assert await api_client.get_json(f"/jobs/{job.id}/contact", user=quote.owner) == {
        "jobId": job.id,
        "requestId": None,
        "name": "Layla Haddad",
        "phone": job.owner.phone,
        "addressText": ADDRESS_TEXT,
        "exactLat": EXACT_LAT,
        "exactLng": EXACT_LNG,
    }


async def test_client_gets_the_pros_phone_without_a_location(api_client, factory, job, quote, pro):
    await factory.hire_quote(job, quote)

    contact = await api_client.get_json(f"/jobs/{job.id}/contact", user=job.owner)

    assert (contact["name"], contact["phone"]) == ("Imran Qureshi", pro.phone)
    assert (contact["addressText"], contact["exactLat"], contact["exactLng"]) == (None, None, None)


async def test_contact_is_hidden_before_the_hire(api_client, job, quote):
    assert await get_contact_status(api_client, job, quote.owner) == 404
    assert await get_contact_status(api_client, job, job.owner) == 404


async def test_cancellation_ends_contact_access(api_client, factory, job, quote):
    await factory.hire_quote(job, quote)

    await factory.cancel_job(job)

    assert await get_contact_status(api_client, job, quote.owner) == 404
    assert await get_contact_status(api_client, job, job.owner) == 404


@pytest.mark.parametrize("status", ["open", "hired", "completed"])
async def test_no_response_to_an_unhired_pro_holds_private_data(
    api_client, factory, job, quote, status
):
    await set_job_status(factory, job, await factory.create_quote(job), status)
    job_paths = [f"/jobs/{job.id}{suffix}" for suffix in ("", "/quotes", "/contact")]

    for path in ["/feed", f"/feed/{job.id}", "/quotes", "/notifications", *job_paths]:
        response = await api_client.get(path, user=quote.owner)
        for private_value in (job.owner.phone, ADDRESS_TEXT, EXACT_LAT, EXACT_LNG, "geohash"):
            assert str(private_value) not in response.text
