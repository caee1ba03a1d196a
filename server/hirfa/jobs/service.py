"""A client's own jobs: posting, editing, reading and locking."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from hirfa.clock import get_current_time
from hirfa.config import Settings
from hirfa.errors import ConflictError, ErrorCode, NotFoundError
from hirfa.jobs.models import Job, JobStatus
from hirfa.jobs.schemas import JobInput, OwnerJob
from hirfa.media.attachments import attach_media, attach_voice_note, detach_unused_media
from hirfa.money import check_amount_precision
from hirfa.notifications.models import EventType
from hirfa.notifications.service import build_job_notice
from hirfa.pagination import PageQuery, fetch_page
from hirfa.quotes.models import Quote, QuoteStatus
from hirfa.realtime.messages import NewWorkEvent, publish_message
from hirfa.users.locking import lock_user

MAX_OPEN_JOBS = 10
JOB_LIFETIME = timedelta(days=14)


async def create_job(
    session: AsyncSession,
    body: JobInput,
    *,
    client_id: UUID,
    settings: Settings,
    idempotency_key: str | None = None,
) -> tuple[Job, bool]:
    """Return the job and whether it is new. A repeated `idempotency_key` returns its first job."""
    await lock_user(session, client_id)
    if idempotency_key is not None:
        existing_job = await session.scalar(
            select(Job).filter_by(client_id=client_id, idempotency_key=idempotency_key)
        )
        if existing_job is not None:
            return existing_job, False
    open_job_count = await session.execute(select_job_count(client_id, JobStatus.OPEN))
    if open_job_count.scalar_one() >= MAX_OPEN_JOBS:
        raise ConflictError(
            ErrorCode.OPEN_JOB_LIMIT_REACHED, f"A client has at most {MAX_OPEN_JOBS} open jobs"
        )

    job = Job(
        client_id=client_id,
        idempotency_key=idempotency_key,
        currency=settings.currency,
        created_at=get_current_time(),
    )
    job.expires_at = job.created_at + JOB_LIFETIME
    await apply_job_input(session, job, body)
    session.add(job)
    await session.flush()
    notice = build_job_notice(job, EventType.JOB_CREATED)
    event = NewWorkEvent(notice=notice, trade=job.trade, lat=job.approx_lat, lng=job.approx_lng)
    await publish_message(session, event)
    return job, True


async def update_job(
    session: AsyncSession, body: JobInput, *, job_id: UUID, client_id: UUID
) -> None:
    await lock_user(session, client_id)
    job = await lock_owner_job(session, job_id=job_id, client_id=client_id)
    check_job_open(job)
    if job.quote_count > 0:
        raise ConflictError(ErrorCode.JOB_HAS_QUOTES, "A job that has quotes cannot be edited")

    previous_keys = [*job.photo_keys, job.voice_key]
    await apply_job_input(session, job, body)
    await detach_unused_media(session, previous_keys, owner_id=client_id)


async def apply_job_input(session: AsyncSession, job: Job, body: JobInput) -> None:
    check_amount_precision(body.budget_min, currency=job.currency, field="budgetMin")
    check_amount_precision(body.budget_max, currency=job.currency, field="budgetMax")
    await attach_media(session, body.photo_keys, owner_id=job.client_id, field="photoKeys")
    voice_duration = await attach_voice_note(session, body.voice_key, owner_id=job.client_id)

    job.trade = body.trade
    job.title = body.title
    job.description = body.description or ""
    job.photo_keys = body.photo_keys
    job.voice_key = body.voice_key
    job.voice_duration_seconds = voice_duration
    job.budget_min = body.budget_min
    job.budget_max = body.budget_max
    job.urgency = body.urgency
    job.set_location(body)


async def get_owner_job(session: AsyncSession, *, job_id: UUID, client_id: UUID) -> OwnerJob:
    job = await session.scalar(select_owner_jobs(client_id).where(Job.id == job_id))
    if job is None:
        raise NotFoundError("Job")
    return OwnerJob.model_validate(job)


async def list_owner_jobs(
    session: AsyncSession, page_query: PageQuery, *, client_id: UUID
) -> Sequence[Job]:
    return await fetch_page(session, select_owner_jobs(client_id), Job, page_query)


def select_owner_jobs(client_id: UUID) -> Select[Job]:
    lowest_price = select(func.min(Quote.price)).where(
        Quote.job_id == Job.id, Quote.status != QuoteStatus.WITHDRAWN
    )
    hired_price = select(Quote.price).where(Quote.id == Job.hired_quote_id)
    return (
        select(Job)
        .where(Job.client_id == client_id)
        .options(
            with_expression(Job.lowest_price, lowest_price.scalar_subquery()),
            with_expression(Job.hired_price, hired_price.scalar_subquery()),
            joinedload(Job.review),
        )
        .execution_options(populate_existing=True)
    )


def select_job_count(client_id: UUID, status: JobStatus) -> Select[int]:
    return select(func.count()).where(Job.client_id == client_id, Job.effective_status == status)


def select_jobs_for_update(*filters: ColumnElement[bool]) -> Select[Job]:
    """Every change to a job or to its quotes takes this row lock first."""
    return (
        select(Job)
        .where(*filters)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_job(session: AsyncSession, *filters: ColumnElement[bool]) -> Job:
    job = await session.scalar(select_jobs_for_update(*filters))
    if job is None:
        raise NotFoundError("Job")
    return job


async def lock_owner_job(session: AsyncSession, *, job_id: UUID, client_id: UUID) -> Job:
    return await lock_job(session, Job.id == job_id, Job.client_id == client_id)


def check_job_open(job: Job) -> None:
    if job.status in (JobStatus.HIRED, JobStatus.COMPLETED):
        raise ConflictError(ErrorCode.JOB_ALREADY_HIRED, "This job has already been hired")
    check_job_status(job, JobStatus.OPEN, ErrorCode.JOB_NOT_OPEN)


def check_job_status(job: Job, expected: JobStatus, error_code: ErrorCode) -> None:
    if job.effective_status is not expected:
        raise ConflictError(
            error_code, f"Job {job.id} has status '{job.effective_status}', expected '{expected}'"
        )
