from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.errors import UnauthorizedError
from hirfa.users.models import User


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialise a write with the user's other writes and with the deletion of their account.

    Every write that stores the user's content or checks a per-user limit calls this first.
    The lock order is: user, then job or material request, then any other row.
    """
    locked_id = await session.scalar(
        select(User.id)
        .where(User.id == user_id, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
    )
    if locked_id is None:
        raise UnauthorizedError
