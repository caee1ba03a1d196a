"""Removes contact details from the text that stays in other users' history after a deletion."""

import re

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.jobs.models import Job
from hirfa.materials.models import MaterialRequest
from hirfa.notifications.models import Notification
from hirfa.users.models import User

REPLACEMENT = "…"
# Seven or more digits of any script, with the separators that people type between them.
PHONE_PATTERN = re.compile(r"[+(]*\d(?:[\s().-]*\d){6,}")


async def redact_jobs(session: AsyncSession, client: User) -> None:
    for job in await session.scalars(select(Job).filter_by(client_id=client.id)):
        phrases = [job.address_text, client.display_name]
        job.district = redact_text(job.district, phrases)
        title = redact_text(job.title, phrases)
        if title != job.title:
            job.title = title
            await session.execute(
                update(Notification).filter_by(job_id=job.id).values(subject=title)
            )


async def redact_requests(session: AsyncSession, requester: User) -> None:
    requests = await session.scalars(select(MaterialRequest).filter_by(requester_id=requester.id))
    for request in requests:
        phrases = [request.address_text, requester.display_name]
        request.district = redact_text(request.district, phrases)
        items = [item | {"name": redact_text(item["name"], phrases)} for item in request.items]
        if items != request.items:
            request.items = items
            await session.execute(
                update(Notification)
                .filter_by(request_id=request.id)
                .values(subject=items[0]["name"])
            )


def redact_text(text: str, phrases: list[str | None]) -> str:
    """Replace phone numbers, and each of `phrases` where it occurs as whole words."""
    for phrase in phrases:
        if phrase is not None:
            phrase_pattern = rf"(?<!\w){re.escape(phrase)}(?!\w)"
            text = re.sub(phrase_pattern, REPLACEMENT, text, flags=re.IGNORECASE)
    return PHONE_PATTERN.sub(REPLACEMENT, text)
