from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hirfa.database import Entity
from hirfa.users.models import User


class SignInCode(Entity):
    """One requested code, counted against the request limits until it is used."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(None, "phone_hash", "created_at"),
        Index(None, "ip_address_hash", "created_at"),
    )

    phone_hash: Mapped[str]
    ip_address_hash: Mapped[str]
    code_hash: Mapped[str]
    is_delivered: Mapped[bool] = mapped_column(default=False)
    is_used: Mapped[bool] = mapped_column(default=False)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class FailedSignIn(Entity):
    """One wrong code, counted against the number's daily limit."""

    __tablename__ = "failed_sign_ins"
    __table_args__ = (Index(None, "phone_hash", "created_at"),)

    phone_hash: Mapped[str]


class AuthSession(Entity):
    """One signed-in device. Deleting the row revokes its token and its push token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
