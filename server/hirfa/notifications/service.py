from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.jobs.models import Job
from hirfa.materials.models import MaterialRequest
from hirfa.notifications.models import EventType, Notification
from hirfa.notifications.schemas import Notice
from hirfa.pagination import PageQuery, fetch_page
from hirfa.realtime.messages import UserEvent, publish_message


def build_job_notice(
    job: Job, event_type: EventType, *, amount: Decimal | None = None, stars: int | None = None
) -> Notice:
    return Notice(
        type=event_type,
        job_id=job.id,
        subject=job.title,
        amount=amount,
        currency=None if amount is None else job.currency,
        stars=stars,
    )


def build_request_notice(
    request: MaterialRequest, event_type: EventType, *, amount: Decimal | None = None
) -> Notice:
    return Notice(
        type=event_type,
        request_id=request.id,
        subject=request.items[0]["name"],
        amount=amount,
        currency=None if amount is None else request.currency,
    )


async def notify_users(session: AsyncSession, user_ids: Iterable[UUID], notice: Notice) -> None:
    """Store `notice` for each user, and send it to their sockets when the transaction commits."""
    for user_id in user_ids:
        session.add(Notification(user_id=user_id, **notice.model_dump()))
        await publish_message(session, UserEvent(user_id=user_id, notice=notice))


async def sync_user_devices(session: AsyncSession, user_id: UUID, notice: Notice) -> None:
    """Send the event of a user's own action to their sockets, without storing or pushing it."""
    await publish_message(session, UserEvent(user_id=user_id, notice=notice, has_push=False))


async def list_notifications(
    session: AsyncSession, page_query: PageQuery, *, user_id: UUID
) -> Sequence[Notification]:
    statement = select(Notification).filter_by(user_id=user_id)
    return await fetch_page(session, statement, Notification, page_query)


async def mark_notifications_read(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .values(is_read=True)
    )
