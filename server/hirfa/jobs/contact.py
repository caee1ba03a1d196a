"""The only code that returns a phone number or address to the other party of a job."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.contacts import ContactReveal, reveal_contact
from hirfa.errors import NotFoundError
from hirfa.jobs.models import Job, JobStatus
from hirfa.quotes.models import Quote


async def get_job_contact(session: AsyncSession, *, job_id: UUID, user_id: UUID) -> ContactReveal:
    result = await session.execute(
        select(Job, Quote.pro_id)
        .join(Quote, Quote.id == Job.hired_quote_id)
        .where(
            Job.id == job_id,
            Job.status.in_([JobStatus.HIRED, JobStatus.COMPLETED]),
            or_(Job.client_id == user_id, Quote.pro_id == user_id),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Contact")

    job, hired_pro_id = row
    if user_id == job.client_id:
        return await reveal_contact(session, hired_pro_id, job_id=job.id)
    return await reveal_contact(session, job.client_id, job_id=job.id, location=job)
