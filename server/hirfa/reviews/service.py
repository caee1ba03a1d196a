from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hirfa.errors import ConflictError, ErrorCode, NotFoundError
from hirfa.jobs.models import JobStatus
from hirfa.jobs.service import check_job_status, lock_owner_job
from hirfa.notifications.models import EventType
from hirfa.notifications.service import build_job_notice, notify_users
from hirfa.pagination import PageQuery, fetch_page
from hirfa.pros.models import ProProfile
from hirfa.quotes.models import Quote
from hirfa.reviews.models import Review
from hirfa.reviews.schemas import ReviewInput
from hirfa.users.locking import lock_user
from hirfa.users.models import User


async def create_review(session: AsyncSession, body: ReviewInput, *, client: User) -> Review:
    await lock_user(session, client.id)
    job = await lock_owner_job(session, job_id=body.job_id, client_id=client.id)
    check_job_status(job, JobStatus.COMPLETED, ErrorCode.JOB_NOT_COMPLETED)
    if await session.scalar(select(exists().where(Review.job_id == job.id))):
        raise ConflictError(ErrorCode.JOB_ALREADY_REVIEWED, "This job has already been reviewed")

    hired_quote = await session.get_one(Quote, job.hired_quote_id)
    review = Review(
        job_id=job.id,
        pro_id=hired_quote.pro_id,
        client=client,
        stars=body.stars,
        comment=body.comment or None,
    )
    session.add(review)
    await recalculate_rating(session, review.pro_id)
    notice = build_job_notice(job, EventType.REVIEW_CREATED, stars=review.stars)
    await notify_users(session, [review.pro_id], notice)
    return review


async def recalculate_rating(session: AsyncSession, pro_id: UUID) -> None:
    # Aggregate after the row lock, so that a concurrent review of this pro is included.
    profile = await session.get_one(ProProfile, pro_id, with_for_update=True)
    result = await session.execute(
        select(func.avg(Review.stars), func.count()).where(Review.pro_id == pro_id)
    )
    mean_stars, review_count = result.one()
    profile.rating_avg = float(mean_stars)
    profile.rating_count = review_count


async def list_pro_reviews(
    session: AsyncSession, page_query: PageQuery, *, pro_id: UUID
) -> Sequence[Review]:
    if await session.get(ProProfile, pro_id) is None:
        raise NotFoundError("Pro")
    statement = select(Review).filter_by(pro_id=pro_id).options(joinedload(Review.client))
    return await fetch_page(session, statement, Review, page_query)
