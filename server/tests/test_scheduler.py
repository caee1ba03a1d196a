from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from hirfa.models import AuthSession, Job, MaterialRequest, Media, Quote, SignInCode
from hirfa.scheduler import ADVISORY_LOCK_ID
from tests.support.media import list_media_files


async def advance_media_age(session, age):
    await session.execute(update(Media).values(expires_at=Media.expires_at - age))
    await session.commit()


async def test_overdue_job_expires_and_declines_its_quotes(factory, session, run_tasks, job, quote):
    await factory.expire_job(job)

    await run_tasks()

    assert await session.scalar(select(Job.status)) == "expired"
    assert await session.scalar(select(Quote.status)) == "declined"


async def test_current_job_and_request_stay_open(session, run_tasks, job, material_request):
    await run_tasks()

    assert await session.scalar(select(Job.status)) == "open"
    assert await session.scalar(select(MaterialRequest.status)) == "open"


async def test_job_expiry_notifies_the_client_once(api_client, factory, run_tasks, client, job):
    await factory.expire_job(job)

    await run_tasks()
    await run_tasks()

    event_types = await api_client.get_item_values("/notifications", "type", user=client)
    assert event_types == ["job.expired"]


async def test_request_expiry_notifies_both_sides(
    api_client, factory, run_tasks, client, shop, material_request, reply
):
    await factory.expire_request(material_request)

    await run_tasks()

    client_events = await api_client.get_item_values("/notifications", "type", user=client)
    shop_events = await api_client.get_item_values("/notifications", "type", user=shop)
    assert (client_events[0], shop_events) == ("request.expired", ["reply.declined"])


async def test_tasks_are_skipped_while_another_process_runs_them(factory, session, run_tasks, job):
    await factory.expire_job(job)
    await session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_ID)))

    await run_tasks()

    assert await session.scalar(select(Job.status)) == "open"


@pytest.mark.parametrize(("age_days", "file_count"), [(6, 2), (7, 0)])
async def test_unattached_upload_is_deleted_after_seven_days(
    factory, session, settings, run_tasks, client, age_days, file_count
):
    await factory.upload_photo(client)
    await advance_media_age(session, timedelta(days=age_days))

    await run_tasks()

    assert len(list_media_files(settings)) == file_count


async def test_attached_upload_is_never_deleted(factory, session, settings, run_tasks, client):
    key = await factory.upload_voice_note(client)
    await factory.create_job(client, voiceKey=key)
    await advance_media_age(session, timedelta(days=365))

    await run_tasks()

    assert [path.name for path in list_media_files(settings)] == [key]


async def test_old_codes_are_deleted(factory, session, run_tasks, sign_in_flow):
    await sign_in_flow.request_code()
    await factory.backdate_rows(SignInCode, timedelta(days=1))

    await run_tasks()

    assert await session.scalar(select(SignInCode)) is None


async def test_expired_sessions_are_deleted(factory, session, run_tasks, client):
    await factory.expire_rows(AuthSession)

    await run_tasks()

    assert await session.scalar(select(AuthSession)) is None
