"""Periodic expiry and clean-up. Every process runs it, under an exclusive advisory lock."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.auth.codes import delete_expired_codes
from hirfa.auth.sessions import delete_expired_auth_sessions
from hirfa.database import SessionFactory
from hirfa.error_handlers import log_exception
from hirfa.jobs.lifecycle import expire_jobs
from hirfa.materials.lifecycle import expire_requests
from hirfa.media.service import delete_expired_media
from hirfa.media.storage import MediaStorage

RUN_INTERVAL_SECONDS = 60
ADVISORY_LOCK_ID = 1

ScheduledTask = Callable[[AsyncSession], Awaitable[None]]


async def run_scheduler(session_factory: SessionFactory, storage: MediaStorage) -> None:
    while True:
        await asyncio.sleep(RUN_INTERVAL_SECONDS)
        await run_scheduled_tasks(session_factory, storage)


async def run_scheduled_tasks(session_factory: SessionFactory, storage: MediaStorage) -> None:
    """Run each task in a transaction of its own, so that one failure stops no other task."""
    tasks: list[ScheduledTask] = [
        expire_jobs,
        expire_requests,
        delete_expired_codes,
        delete_expired_auth_sessions,
        partial(delete_expired_media, storage=storage),
    ]
    for task in tasks:
        try:
            async with session_factory.begin() as session:
                if await session.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_ID))):
                    await task(session)
        except Exception as error:
            log_exception("A scheduled task failed", error)
