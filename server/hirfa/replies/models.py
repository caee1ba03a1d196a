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
from hirfa.materials.models import MaterialRequest
from hirfa.users.models import ShopProfile


class ReplyStatus(StrEnum):
    SENT = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()


class ShopReply(Entity):
    __tablename__ = "shop_replies"
    __table_args__ = (
        CheckConstraint("total_price > 0", name="total_price"),
        UniqueConstraint("request_id", "shop_id"),
        Index(
            "ix_shop_replies_accepted",
            "request_id",
            unique=True,
            postgresql_where=text("status = 'accepted'"),
        ),
        Index(None, "shop_id", "created_at", "id"),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("material_requests.id"))
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shop_profiles.user_id"))
    total_price: Mapped[Decimal]
    currency: Mapped[str]
    delivery_hours: Mapped[int]
    note: Mapped[str | None]
    status: Mapped[ReplyStatus] = mapped_column(
        build_enum_type(ReplyStatus), default=ReplyStatus.SENT
    )

    # `declined` from the request's `expires_at` on, even before `expire_requests` sets `status`.
    effective_status: Mapped[ReplyStatus] = column_property(
        case(
            (status != ReplyStatus.SENT, status),
            (
                select(MaterialRequest.expires_at > func.now())
                .where(MaterialRequest.id == request_id)
                .correlate_except(MaterialRequest)
                .scalar_subquery(),
                status,
            ),
            else_=ReplyStatus.DECLINED,
        )
    )

    request: Mapped[MaterialRequest] = relationship(foreign_keys=request_id, lazy="raise")
    shop: Mapped[ShopProfile] = relationship(lazy="raise")
