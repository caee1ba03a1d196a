from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    UniqueConstraint,
    case,
    func,
    literal_column,
    or_,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column, query_expression, relationship

from hirfa.database import Entity, build_enum_type
from hirfa.location import LocationMixin
from hirfa.pros.models import Trade
from hirfa.reviews.models import Review


class JobStatus(StrEnum):
    OPEN = auto()
    HIRED = auto()
    COMPLETED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class Urgency(StrEnum):
    NORMAL = auto()
    URGENT = auto()


class Job(LocationMixin, Entity):
    __tablename__ = "jobs"
    __table_args__ = (
        CheckConstraint("budget_min <= budget_max", name="budget_range"),
        CheckConstraint("quote_count >= 0", name="quote_count"),
        UniqueConstraint("client_id", "idempotency_key"),
        Index(None, "client_id", "created_at", "id"),
        Index(None, "expires_at", postgresql_where=text("status = 'open'")),
        Index(
            "ix_jobs_feed",
            "trade",
            "created_at",
            "id",
            "approx_lat",
            "approx_lng",
            postgresql_include=["expires_at"],
            postgresql_where=text("status = 'open'"),
        ),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    trade: Mapped[Trade] = mapped_column(build_enum_type(Trade))
    title: Mapped[str]
    description: Mapped[str]
    photo_keys: Mapped[list[str]]
    voice_key: Mapped[str | None]
    voice_duration_seconds: Mapped[int | None]
    budget_min: Mapped[Decimal | None]
    budget_max: Mapped[Decimal | None]
    currency: Mapped[str]
    urgency: Mapped[Urgency] = mapped_column(build_enum_type(Urgency))
    status: Mapped[JobStatus] = mapped_column(build_enum_type(JobStatus), default=JobStatus.OPEN)
    hired_quote_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quotes.id", use_alter=True), index=True
    )
    quote_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column()

    # `expired` from `expires_at` on, whether or not the scheduled task has updated `status`.
    effective_status: Mapped[JobStatus] = column_property(
        case(
            (or_(status != JobStatus.OPEN, expires_at > func.now()), status),
            else_=JobStatus.EXPIRED,
        )
    )

    # Loaded for the owner's view only.
    lowest_price: Mapped[Decimal | None] = query_expression()
    hired_price: Mapped[Decimal | None] = query_expression()
    review: Mapped[Review | None] = relationship(lazy="raise", viewonly=True)


# With a bound parameter instead of the literal, a generic plan ignores the partial indexes.
HAS_OPEN_STATUS = Job.status == literal_column("'open'")
