from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hirfa.database import Base, Entity, build_enum_type
from hirfa.geo import ServiceArea
from hirfa.pros.models import ProProfile, Trade, WorkPhoto


class Role(StrEnum):
    CLIENT = auto()
    PRO = auto()
    SHOP = auto()


class Language(StrEnum):
    EN = auto()
    AR = auto()
    UR = auto()


class ShopCategory(StrEnum):
    CEMENT_BLOCKS = auto()
    SAND_AGGREGATES = auto()
    STEEL = auto()
    TIMBER = auto()
    TILES = auto()
    PAINT = auto()
    GYPSUM = auto()
    PLUMBING = auto()
    ELECTRICAL = auto()
    WATERPROOFING = auto()
    TOOLS = auto()


class ShopProfile(Base):
    __tablename__ = "shop_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    shop_name: Mapped[str | None]
    categories: Mapped[list[ShopCategory]] = mapped_column(ARRAY(build_enum_type(ShopCategory)))
    radius_km: Mapped[int]


class User(Entity):
    """An account. Deletion sets the personal columns to null and keeps the row for history."""

    __tablename__ = "users"
    # With a full unique index, clearing `phone` would lock out inserts that reference the row.
    __table_args__ = (
        Index(None, "phone", unique=True, postgresql_where=text("phone IS NOT NULL")),
    )

    phone: Mapped[str | None]
    role: Mapped[Role | None] = mapped_column(build_enum_type(Role))
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(build_enum_type(Language), default=Language.EN)
    base_lat: Mapped[float | None]
    base_lng: Mapped[float | None]
    notify_new_work: Mapped[bool] = mapped_column(default=True)
    notify_new_prices: Mapped[bool] = mapped_column(default=True)
    notify_status_changes: Mapped[bool] = mapped_column(default=True)
    deleted_at: Mapped[datetime | None]

    pro: Mapped[ProProfile | None] = relationship(lazy="joined")
    shop: Mapped[ShopProfile | None] = relationship(lazy="joined")
    work_photos: Mapped[list[WorkPhoto]] = relationship(
        lazy="raise", viewonly=True, order_by=WorkPhoto.created_at.desc()
    )

    @property
    def trades(self) -> list[Trade]:
        return self.pro.trades if self.pro else []

    def get_service_area(self) -> ServiceArea:
        profile = self.pro or self.shop
        if profile is None or self.base_lat is None or self.base_lng is None:
            raise ValueError(f"user {self.id} with role '{self.role}' has no service area")
        return ServiceArea(self.base_lat, self.base_lng, profile.radius_km)
