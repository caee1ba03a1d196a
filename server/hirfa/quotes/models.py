from datetime import date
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
    select,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from hirfa.database import Entity, build_enum_type
from hirfa.jobs.models import Job
from hirfa.users.models import User


class QuoteStatus(StrEnum):
    SENT = auto()
    WITHDRAWN = auto()
    HIRED = auto()
    DECLINED = auto()


class Quote(Entity):
    __tablename__ = "quotes"
    __table_args__ = (
        CheckConstraint("price > 0", name="price"),
        UniqueConstraint("job_id", "pro_id"),
        Index("ix_quotes_hired", "job_id", unique=True, postgresql_where=text("status = 'hired'")),
        Index(None, "pro_id", "created_at", "id"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    pro_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    price: Mapped[Decimal]
    currency: Mapped[str]
    days: Mapped[int]
    visit_date: Mapped[date | None]
    includes_materials: Mapped[bool | None]
    note: Mapped[str | None]
    voice_key: Mapped[str | None]
    voice_duration_seconds: Mapped[int | None]
    status: Mapped[QuoteStatus] = mapped_column(
        build_enum_type(QuoteStatus), default=QuoteStatus.SENT
    )

    # `declined` from the job's `expires_at` on, even before `expire_jobs` sets `status`.
    effective_status: Mapped[QuoteStatus] = column_property(
        case(
            (status != QuoteStatus.SENT, status),
            (
                select(Job.expires_at > func.now())
                .where(Job.id == job_id)
                .correlate_except(Job)
                .scalar_subquery(),
                status,
            ),
            else_=QuoteStatus.DECLINED,
        )
    )

    job: Mapped[Job] = relationship(foreign_keys=job_id, lazy="raise")
    pro: Mapped[User] = relationship(lazy="raise")
