from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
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
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, query_expression

from hirfa.database import Entity, build_enum_type
from hirfa.location import LocationMixin


class RequestStatus(StrEnum):
    OPEN = auto()
    ACCEPTED = auto()
    CLOSED = auto()
    EXPIRED = auto()


class Unit(StrEnum):
    BAG = auto()
    PIECE = auto()
    BOX = auto()
    KG = auto()
    TONNE = auto()
    METRE = auto()
    SQUARE_METRE = auto()
    CUBIC_METRE = auto()
    LITRE = auto()
    ROLL = auto()
    SHEET = auto()
    TRUCKLOAD = auto()


class MaterialRequest(LocationMixin, Entity):
    __tablename__ = "material_requests"
    __table_args__ = (
        CheckConstraint("reply_count >= 0", name="reply_count"),
        UniqueConstraint("requester_id", "idempotency_key"),
        Index(None, "requester_id", "created_at", "id"),
        Index(None, "expires_at", postgresql_where=text("status = 'open'")),
        Index(
            "ix_material_requests_inbox",
            "created_at",
            "id",
            "approx_lat",
            "approx_lng",
            postgresql_include=["expires_at"],
            postgresql_where=text("status = 'open'"),
        ),
    )

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    # Each item is `{name, qty, unit}`.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    photo_keys: Mapped[list[str]]
    currency: Mapped[str]
    needed_by: Mapped[date]
    status: Mapped[RequestStatus] = mapped_column(
        build_enum_type(RequestStatus), default=RequestStatus.OPEN
    )
    accepted_reply_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("shop_replies.id", use_alter=True), index=True
    )
    reply_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column()

    # `expired` from `expires_at` on, whether or not the scheduled task has updated `status`.
    effective_status: Mapped[RequestStatus] = column_property(
        case(
            (or_(status != RequestStatus.OPEN, expires_at > func.now()), status),
            else_=RequestStatus.EXPIRED,
        )
    )

    # Loaded for the owner's view only.
    lowest_price: Mapped[Decimal | None] = query_expression()
    accepted_price: Mapped[Decimal | None] = query_expression()


# With a bound parameter instead of the literal, a generic plan ignores the partial indexes.
HAS_OPEN_STATUS = MaterialRequest.status == literal_column("'open'")
