import base64
from uuid import UUID

import pytest
from sqlalchemy import func, update

from hirfa.models import Job
from tests.support.api_client import list_invalid_fields

OVERFLOWING_POSITION = f"0001-01-01T00:00:00+23:00 {UUID(int=0)}"


async def test_pages_cover_rows_with_equal_timestamps(api_client, factory, session, client):
    job_ids = [(await factory.create_job(client)).id for _ in range(4)]
    await session.execute(update(Job).values(created_at=func.now()))
    await session.commit()

    first_page = await api_client.get_json("/jobs?limit=2", user=client)
    parameters = {"cursor": first_page["nextCursor"]}
    remaining_items = await api_client.get_items("/jobs", params=parameters, user=client)

    listed_ids = [item["id"] for item in first_page["items"] + remaining_items]
    assert listed_ids == sorted(job_ids, reverse=True)


async def test_full_last_page_has_no_cursor(api_client, client, job):
    page = await api_client.get_json("/jobs?limit=1", user=client)

    assert page == {"items": [job.data], "nextCursor": None}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("limit", 0),
        ("limit", 51),
        ("cursor", "invalid"),
        ("cursor", "مؤشر"),
        ("cursor", base64.urlsafe_b64encode(OVERFLOWING_POSITION.encode()).decode()),
    ],
)
async def test_invalid_parameter_is_named(api_client, client, name, value):
    response = await api_client.get("/jobs", params={name: value}, user=client)

    assert list_invalid_fields(response) == [name]
