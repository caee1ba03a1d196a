"""Account deletion: ends the user's open work, then erases their personal data."""

import logging
from uuid import UUID

from sqlalchemy import delete, func, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.auth.models import AuthSession
from hirfa.auth.sessions import delete_auth_sessions
from hirfa.jobs.lifecycle import CANCELLABLE_STATUSES, cancel_locked_job
from hirfa.jobs.models import Job, JobStatus
from hirfa.jobs.service import select_jobs_for_update
from hirfa.materials.lifecycle import CLOSABLE_STATUSES, close_locked_request
from hirfa.materials.models import MaterialRequest
from hirfa.materials.service import select_requests_for_update
from hirfa.media.models import Media, MediaUsage
from hirfa.media.service import delete_media
from hirfa.media.storage import MediaStorage
from hirfa.notifications.models import Notification
from hirfa.pros.models import ProProfile, WorkPhoto
from hirfa.quotes.models import Quote, QuoteStatus
from hirfa.quotes.service import withdraw_quote
from hirfa.replies.models import ReplyStatus, ShopReply
from hirfa.replies.service import withdraw_reply
from hirfa.reviews.models import Review
from hirfa.users.locking import lock_user
from hirfa.users.models import ShopProfile, User
from hirfa.users.redaction import redact_jobs, redact_requests

ERASED_LOCATION = {"exact_lat": None, "exact_lng": None, "address_text": None}
ERASED_VOICE_NOTE = {"voice_key": None, "voice_duration_seconds": None}

logger = logging.getLogger(__name__)


async def delete_account(session: AsyncSession, storage: MediaStorage, *, user_id: UUID) -> None:
    await lock_user(session, user_id)
    await end_jobs(session, user_id)
    await end_requests(session, user_id)
    # Redaction searches for the name and the addresses, so it precedes their erasure.
    user = await session.get_one(User, user_id)
    await redact_jobs(session, user)
    await redact_requests(session, user)
    await erase_content(session, user_id)
    await erase_profile(session, user_id)
    await delete_auth_sessions(session, AuthSession.user_id == user_id)
    # Deleting a file cannot be rolled back, so it follows the commit. If this process stops in
    # between, the scheduled task deletes them, because `erase_content` has expired their rows.
    await session.commit()
    try:
        await delete_media(session, storage, Media.owner_id == user_id)
    except OSError as error:
        logger.error("Deleting media files failed; the scheduled task retries: %s", error.strerror)
        await session.rollback()


async def end_jobs(session: AsyncSession, user_id: UUID) -> None:
    """Cancel the jobs that the user posted or is hired for, and withdraw their sent quotes."""
    job_ids = union_all(
        select(Job.id).where(Job.client_id == user_id).correlate(None),
        select(Quote.job_id).where(
            Quote.pro_id == user_id, Quote.status.in_([QuoteStatus.SENT, QuoteStatus.HIRED])
        ),
    )
    jobs = await session.scalars(select_jobs_for_update(Job.id.in_(job_ids)).order_by(Job.id))
    for job in jobs:
        if job.effective_status not in CANCELLABLE_STATUSES:
            continue
        if job.client_id == user_id:
            await cancel_locked_job(session, job, cancelled_by_id=user_id)
            continue
        # `job_ids` was evaluated before the lock was granted, so `quote.status` is queried again.
        quotes = await session.scalars(select(Quote).filter_by(job_id=job.id, pro_id=user_id))
        quote = quotes.one()
        if quote.effective_status is QuoteStatus.SENT:
            await withdraw_quote(session, quote_id=quote.id, pro_id=user_id)
        elif job.status is JobStatus.HIRED and quote.status is QuoteStatus.HIRED:
            await cancel_locked_job(session, job, cancelled_by_id=user_id)


async def end_requests(session: AsyncSession, user_id: UUID) -> None:
    """Close the requests that the user posted or supplies, and withdraw their sent replies."""
    request_ids = union_all(
        select(MaterialRequest.id).where(MaterialRequest.requester_id == user_id).correlate(None),
        select(ShopReply.request_id).where(
            ShopReply.shop_id == user_id,
            ShopReply.status.in_([ReplyStatus.SENT, ReplyStatus.ACCEPTED]),
        ),
    )
    requests = await session.scalars(
        select_requests_for_update(MaterialRequest.id.in_(request_ids)).order_by(MaterialRequest.id)
    )
    for request in requests:
        if request.effective_status not in CLOSABLE_STATUSES:
            continue
        reply = await session.scalar(
            select(ShopReply).filter_by(request_id=request.id, shop_id=user_id)
        )
        # Only the requester has no reply.
        if reply is None or reply.status is ReplyStatus.ACCEPTED:
            await close_locked_request(session, request, closed_by_id=user_id)
        elif reply.status is ReplyStatus.SENT:
            await withdraw_reply(session, reply_id=reply.id, shop_id=user_id)


async def erase_content(session: AsyncSession, user_id: UUID) -> None:
    """Erase addresses, media and free text. Titles and prices stay in other users' history."""
    for statement in (
        update(Job)
        .filter_by(client_id=user_id)
        .values(description="", photo_keys=[], **ERASED_LOCATION, **ERASED_VOICE_NOTE),
        update(MaterialRequest)
        .filter_by(requester_id=user_id)
        .values(photo_keys=[], **ERASED_LOCATION),
        update(Quote).filter_by(pro_id=user_id).values(note=None, **ERASED_VOICE_NOTE),
        update(ShopReply).filter_by(shop_id=user_id).values(note=None),
        update(Review).filter_by(client_id=user_id).values(comment=None),
        update(Media)
        .filter_by(owner_id=user_id)
        .values(usage=MediaUsage.UNATTACHED, expires_at=func.now()),
        delete(WorkPhoto).filter_by(pro_id=user_id),
        delete(Notification).filter_by(user_id=user_id),
    ):
        await session.execute(statement)


async def erase_profile(session: AsyncSession, user_id: UUID) -> None:
    for statement in (
        update(ProProfile)
        .filter_by(user_id=user_id)
        .values(trades=[], licence_no=None, licence_photo_key=None, verified=False),
        update(ShopProfile).filter_by(user_id=user_id).values(shop_name=None, categories=[]),
        update(User)
        .filter_by(id=user_id)
        .values(phone=None, display_name=None, base_lat=None, base_lng=None, deleted_at=func.now()),
    ):
        await session.execute(statement)
