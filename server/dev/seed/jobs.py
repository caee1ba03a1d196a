"""Replays a job through the services, from posting to its final status."""

from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.records import Record
from hirfa.jobs.lifecycle import cancel_job, complete_job, expire_jobs, hire_quote
from hirfa.jobs.models import Job, JobStatus, Urgency
from hirfa.jobs.schemas import JobInput
from hirfa.jobs.service import JOB_LIFETIME, create_job
from hirfa.quotes.models import Quote, QuoteStatus
from hirfa.quotes.schemas import QuoteInput
from hirfa.quotes.service import send_quote, withdraw_quote
from hirfa.reviews.schemas import ReviewInput
from hirfa.reviews.service import create_review


async def seed_job(context: SeedContext, record: Record) -> None:
    job = await post_job(context, record)
    quote_records = record.get("quotes", [])
    quotes = [await post_quote(context, job, quote_record) for quote_record in quote_records]
    for quote, quote_record in zip(quotes, quote_records, strict=True):
        await apply_quote_status(context, job, quote, quote_record.get("status"))
    await apply_job_status(context, job, record.get("status"))
    if "review" in record:
        context.advance_clock()
        body = ReviewInput(job_id=job.id, **record["review"])
        await create_review(context.session, body, client=context.users[record["client"]])

    # Backdated last, because the services reject every change to a job past `expires_at`.
    job.expires_at = job.created_at + JOB_LIFETIME
    if record.get("status") == JobStatus.EXPIRED:
        context.simulated_time = job.expires_at
        await expire_jobs(context.session)


async def post_job(context: SeedContext, record: Record) -> Job:
    context.rewind_clock(timedelta(**record["age"]))
    client = context.users[record["client"]]
    body = JobInput(
        trade=record["trade"],
        title=record["title"],
        description=record.get("description"),
        budget_min=record.get("budget_min"),
        budget_max=record.get("budget_max"),
        urgency=record.get("urgency", Urgency.NORMAL),
        photo_keys=await context.upload_photos(record, client),
        voice_key=await context.upload_voice_note(record, client),
        **context.locations[record["client"]].model_dump(),
    )
    job, _ = await create_job(context.session, body, client_id=client.id, settings=context.settings)
    return job


async def post_quote(context: SeedContext, job: Job, record: Record) -> Quote:
    context.advance_clock()
    pro = context.users[record["pro"]]
    body = QuoteInput(**record, voice_key=await context.upload_voice_note(record, pro))
    if "visit_in_days" in record:
        body.visit_date = context.get_future_date(record["visit_in_days"])
    return await send_quote(
        context.session, body, job_id=job.id, pro=pro, settings=context.settings
    )


async def apply_quote_status(
    context: SeedContext, job: Job, quote: Quote, status: str | None
) -> None:
    context.advance_clock()
    if status == QuoteStatus.WITHDRAWN:
        await withdraw_quote(context.session, quote_id=quote.id, pro_id=quote.pro_id)
    elif status == QuoteStatus.HIRED:
        await hire_quote(context.session, job_id=job.id, quote_id=quote.id, client_id=job.client_id)


async def apply_job_status(context: SeedContext, job: Job, status: str | None) -> None:
    if status == JobStatus.COMPLETED:
        hired_quote = await context.session.get_one(Quote, job.hired_quote_id)
        context.simulated_time += timedelta(days=hired_quote.days)
        await complete_job(context.session, job_id=job.id, client_id=job.client_id)
    elif status == JobStatus.CANCELLED:
        context.advance_clock()
        await cancel_job(context.session, job_id=job.id, client_id=job.client_id)
