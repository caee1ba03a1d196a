from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hirfa.database import Entity
from hirfa.users.models import User


class Review(Entity):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "pro_id", "created_at", "id"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), unique=True)
    pro_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    stars: Mapped[int]
    comment: Mapped[str | None]

    client: Mapped[User] = relationship(foreign_keys=client_id, lazy="raise")

    @property
    def client_first_name(self) -> str | None:
        names = (self.client.display_name or "").split()
        return names[0] if names else None
