"""Runs all seed steps in one transaction."""

from datetime import timedelta

from sqlalchemy import event, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.context import SeedContext
from dev.seed.jobs import seed_job
from dev.seed.materials import seed_request
from dev.seed.records import load_jobs, load_toml
from dev.seed.users import seed_users
from hirfa.config import Settings
from hirfa.database import open_session
from hirfa.models import Notification, User

MAX_UNREAD_AGE = timedelta(hours=16)


async def seed_database(settings: Settings) -> bool:
    """Insert the sample data if the database has no users, and return whether it was inserted."""
    async with open_session(settings.database_url) as session:
        if await session.scalar(select(func.count(User.id))) > 0:
            return False
        await insert_sample_data(session, settings)
    return True


async def insert_sample_data(session: AsyncSession, settings: Settings) -> None:
    context = SeedContext(session, settings)
    # Every row that a service adds to `session` gets `context.simulated_time` as `created_at`.
    event.listen(session.sync_session, "transient_to_pending", context.backdate_row)

    await seed_users(context)
    for record in load_jobs():
        await seed_job(context, record)
    for record in load_toml("material_requests.toml")["requests"]:
        await seed_request(context, record)
    await session.execute(
        update(Notification)
        .where(Notification.created_at < func.now() - MAX_UNREAD_AGE)
        .values(is_read=True)
    )
