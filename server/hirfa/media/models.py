from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hirfa.clock import get_current_time
from hirfa.database import Base, build_enum_type

PHOTO_EXTENSION = ".jpg"
VOICE_EXTENSION = ".m4a"
UNATTACHED_LIFETIME = timedelta(days=7)


class MediaUsage(StrEnum):
    """Only `public` media is served to users other than its owner."""

    UNATTACHED = auto()
    PUBLIC = auto()
    LICENCE = auto()


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index(None, "owner_id", "created_at"),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    usage: Mapped[MediaUsage] = mapped_column(
        build_enum_type(MediaUsage), default=MediaUsage.UNATTACHED
    )
    duration_seconds: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the scheduled task deletes the row and its files; null while the media is attached.
    expires_at: Mapped[datetime | None]
