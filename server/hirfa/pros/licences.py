"""The operator's licence review."""

from collections.abc import Sequence

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.errors import NotFoundError
from hirfa.pros.models import ProProfile
from hirfa.users.models import Role, User


async def list_licences(session: AsyncSession) -> Sequence[tuple[User, ProProfile]]:
    """Return every pro, pending licences first and then oldest first."""
    result = await session.execute(
        select(User, ProProfile)
        .join(User.pro)
        .where(User.deleted_at.is_(None))
        .order_by(ProProfile.verified, User.created_at)
    )
    return result.all()


async def set_licence_verified(session: AsyncSession, *, phone: str, is_verified: bool) -> None:
    pro_id = await session.scalar(
        select(User.id).filter_by(phone=phone, role=Role.PRO).with_for_update(key_share=True)
    )
    if pro_id is None:
        raise NotFoundError(f"A pro with phone {phone}")
    await session.execute(update(ProProfile).filter_by(user_id=pro_id).values(verified=is_verified))
