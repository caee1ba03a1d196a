from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hirfa.database import Base, Entity, build_enum_type


class Trade(StrEnum):
    AC_HVAC = auto()
    PLUMBING = auto()
    ELECTRICAL = auto()
    PAINTING = auto()
    TILING = auto()
    CARPENTRY = auto()
    GYPSUM_FITOUT = auto()
    MASONRY = auto()
    WATERPROOFING = auto()
    HANDYMAN = auto()
    LABOUR = auto()
    BUILDING_MATERIALS = auto()


class ProKind(StrEnum):
    TECHNICIAN = auto()
    COMPANY = auto()
    LABOUR = auto()


class ProProfile(Base):
    __tablename__ = "pro_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[ProKind] = mapped_column(build_enum_type(ProKind))
    trades: Mapped[list[Trade]] = mapped_column(ARRAY(build_enum_type(Trade)))
    radius_km: Mapped[int]
    # The licence columns are null once the pro has deleted their account.
    licence_no: Mapped[str | None]
    licence_photo_key: Mapped[str | None]
    verified: Mapped[bool] = mapped_column(default=False)
    rating_avg: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    jobs_done: Mapped[int] = mapped_column(default=0)


class WorkPhoto(Entity):
    __tablename__ = "work_photos"

    pro_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    media_key: Mapped[str]
    caption: Mapped[str | None]
