from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hirfa.database import Entity, build_enum_type


class EventType(StrEnum):
    JOB_CREATED = "job.created"
    JOB_HIRED = "job.hired"
    JOB_CANCELLED = "job.cancelled"
    JOB_COMPLETED = "job.completed"
    JOB_EXPIRED = "job.expired"
    QUOTE_CREATED = "quote.created"
    QUOTE_WITHDRAWN = "quote.withdrawn"
    QUOTE_DECLINED = "quote.declined"
    REVIEW_CREATED = "review.created"
    REQUEST_CREATED = "request.created"
    REQUEST_CLOSED = "request.closed"
    REQUEST_EXPIRED = "request.expired"
    REPLY_CREATED = "reply.created"
    REPLY_WITHDRAWN = "reply.withdrawn"
    REPLY_ACCEPTED = "reply.accepted"
    REPLY_DECLINED = "reply.declined"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[EventType] = mapped_column(build_enum_type(EventType))
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("jobs.id"), index=True)
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("material_requests.id"), index=True)
    subject: Mapped[str]
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    stars: Mapped[int | None]
    is_read: Mapped[bool] = mapped_column(default=False)
