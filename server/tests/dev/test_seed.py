from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select

from dev.databases import migrate_database
from dev.seed.database import seed_database
from dev.seed.records import load_accounts
from hirfa.clock import get_current_time
from hirfa.database import open_session
from hirfa.jobs.models import JobStatus
from hirfa.models import (
    Base,
    Job,
    MaterialRequest,
    Notification,
    ProProfile,
    Quote,
    Review,
    ShopReply,
    User,
)
from hirfa.quotes.models import QuoteStatus
from hirfa.replies.models import ReplyStatus
from tests.support.databases import create_temporary_database

MAIN_CLIENT_PHONE = "+971500000001"
MAIN_PRO_PHONE = "+971500000011"
MAIN_SHOP_PHONE = "+971500000031"
ROW_FILTERS_BY_COUNTER = {
    Job.quote_count: [Quote.job_id == Job.id, Quote.status != QuoteStatus.WITHDRAWN],
    MaterialRequest.reply_count: [
        ShopReply.request_id == MaterialRequest.id,
        ShopReply.status != ReplyStatus.WITHDRAWN,
    ],
    ProProfile.rating_count: [Review.pro_id == ProProfile.user_id],
    ProProfile.jobs_done: [
        Quote.pro_id == ProProfile.user_id,
        Job.hired_quote_id == Quote.id,
        Job.status == JobStatus.COMPLETED,
    ],
}


@pytest.fixture(scope="module")
async def seeded_settings(settings):
    """Settings of a separate database, which is seeded once for this module."""
    async with create_temporary_database() as url:
        seeded_settings = settings.model_copy(update={"database_url": url})
        await migrate_database(url)
        await seed_database(seeded_settings)
        yield seeded_settings


@pytest.fixture
async def seeded_session(seeded_settings):
    async with open_session(seeded_settings.database_url) as session:
        yield session


async def count_rows_by_table(session):
    return {
        name: await session.scalar(select(func.count()).select_from(table))
        for name, table in Base.metadata.tables.items()
    }


@pytest.mark.parametrize("account", load_accounts(), ids=lambda account: account["phone"])
async def test_login_exists_with_its_role_and_name(seeded_session, account):
    user = await seeded_session.scalar(select(User).filter_by(phone=account["phone"]))

    public_name = user.shop.shop_name if user.shop else user.display_name
    assert (user.role, public_name) == (account["role"], account["name"])


@pytest.mark.parametrize("counter", ROW_FILTERS_BY_COUNTER, ids=str)
async def test_stored_count_equals_row_count(seeded_session, counter):
    row_count = select(func.count()).where(*ROW_FILTERS_BY_COUNTER[counter]).scalar_subquery()

    result = await seeded_session.execute(select(counter, row_count))

    stored_counts, row_counts = zip(*result, strict=True)
    assert stored_counts == row_counts


@pytest.mark.parametrize(
    ("phone", "owner_id", "status", "expected"),
    [
        (MAIN_CLIENT_PHONE, Job.client_id, Job.status, set(JobStatus)),
        (MAIN_PRO_PHONE, Quote.pro_id, Quote.status, set(QuoteStatus)),
        (MAIN_SHOP_PHONE, ShopReply.shop_id, ShopReply.status, set(ReplyStatus)),
    ],
    ids=["jobs", "quotes", "replies"],
)
async def test_main_login_has_every_status(seeded_session, phone, owner_id, status, expected):
    statuses = await seeded_session.scalars(
        select(status).where(owner_id == User.id, User.phone == phone)
    )

    assert set(statuses) == expected


async def test_no_notification_is_dated_in_the_future(seeded_session):
    latest_time = await seeded_session.scalar(select(func.max(Notification.created_at)))

    assert latest_time < get_current_time()


async def test_second_run_adds_no_rows(seeded_settings, seeded_session):
    expected = await count_rows_by_table(seeded_session)

    await seed_database(seeded_settings)

    assert await count_rows_by_table(seeded_session) == expected


async def test_failed_run_leaves_no_rows(settings, session, monkeypatch):
    monkeypatch.setattr("dev.seed.database.seed_request", AsyncMock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        await seed_database(settings)

    row_counts = await count_rows_by_table(session)
    assert sum(row_counts.values()) == 0
