"""Status transitions of a job: hire, completion, cancellation and expiry."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.errors import ConflictError, ErrorCode
from hirfa.jobs.models import HAS_OPEN_STATUS, Job, JobStatus
from hirfa.jobs.service import (
    check_job_open,
    check_job_status,
    lock_owner_job,
    select_jobs_for_update,
)
from hirfa.notifications.models import EventType
from hirfa.notifications.service import build_job_notice, notify_users, sync_user_devices
from hirfa.pros.models import ProProfile
from hirfa.quotes.models import Quote, QuoteStatus

CANCELLABLE_STATUSES = (JobStatus.OPEN, JobStatus.HIRED)
EXPIRY_BATCH_SIZE = 500


async def hire_quote(
    session: AsyncSession, *, job_id: UUID, quote_id: UUID, client_id: UUID
) -> None:
    job = await lock_owner_job(session, job_id=job_id, client_id=client_id)
    check_job_open(job)
    quote = await session.scalar(
        select(Quote).filter_by(id=quote_id, job_id=job.id, status=QuoteStatus.SENT)
    )
    if quote is None:
        raise ConflictError(
            ErrorCode.QUOTE_UNAVAILABLE, f"Quote {quote_id} was withdrawn or replaced"
        )

    quote.status = QuoteStatus.HIRED
    job.status = JobStatus.HIRED
    job.hired_quote_id = quote.id
    hire_notice = build_job_notice(job, EventType.JOB_HIRED, amount=quote.price)
    await notify_users(session, [quote.pro_id], hire_notice)
    await sync_user_devices(session, client_id, hire_notice)
    await decline_sent_quotes(session, job, EventType.QUOTE_DECLINED)


async def complete_job(session: AsyncSession, *, job_id: UUID, client_id: UUID) -> None:
    job = await lock_owner_job(session, job_id=job_id, client_id=client_id)
    check_job_status(job, JobStatus.HIRED, ErrorCode.JOB_NOT_HIRED)

    job.status = JobStatus.COMPLETED
    quote = await session.get_one(Quote, job.hired_quote_id)
    await session.execute(
        update(ProProfile)
        .filter_by(user_id=quote.pro_id)
        .values(jobs_done=ProProfile.jobs_done + 1)
    )
    notice = build_job_notice(job, EventType.JOB_COMPLETED)
    await notify_users(session, [quote.pro_id], notice)
    await sync_user_devices(session, client_id, notice)


async def cancel_job(session: AsyncSession, *, job_id: UUID, client_id: UUID) -> None:
    job = await lock_owner_job(session, job_id=job_id, client_id=client_id)
    if job.effective_status not in CANCELLABLE_STATUSES:
        raise ConflictError(
            ErrorCode.JOB_NOT_OPEN,
            f"Job {job.id} has status '{job.effective_status}', expected 'open' or 'hired'",
        )
    await cancel_locked_job(session, job, cancelled_by_id=client_id)
    await sync_user_devices(session, client_id, build_job_notice(job, EventType.JOB_CANCELLED))


async def cancel_locked_job(session: AsyncSession, job: Job, *, cancelled_by_id: UUID) -> None:
    """Cancel `job` and notify its parties, other than the user `cancelled_by_id`."""
    job.status = JobStatus.CANCELLED
    await decline_sent_quotes(session, job, EventType.JOB_CANCELLED)
    if job.hired_quote_id is not None:
        quote = await session.get_one(Quote, job.hired_quote_id)
        other_party_ids = {job.client_id, quote.pro_id} - {cancelled_by_id}
        await notify_users(session, other_party_ids, build_job_notice(job, EventType.JOB_CANCELLED))


async def expire_jobs(session: AsyncSession) -> None:
    """Expire one batch of overdue jobs. A locked row is skipped until the next run."""
    jobs = await session.scalars(
        select_jobs_for_update(HAS_OPEN_STATUS, Job.expires_at <= func.now())
        .with_for_update(key_share=True, skip_locked=True)
        .limit(EXPIRY_BATCH_SIZE)
    )
    for job in jobs:
        job.status = JobStatus.EXPIRED
        await notify_users(session, [job.client_id], build_job_notice(job, EventType.JOB_EXPIRED))
        await decline_sent_quotes(session, job, EventType.QUOTE_DECLINED)


async def decline_sent_quotes(session: AsyncSession, job: Job, event_type: EventType) -> None:
    pro_ids = await session.scalars(
        update(Quote)
        .filter_by(job_id=job.id, status=QuoteStatus.SENT)
        .values(status=QuoteStatus.DECLINED)
        .returning(Quote.pro_id)
    )
    await notify_users(session, pro_ids, build_job_notice(job, event_type))
