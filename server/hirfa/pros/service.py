"""Public pro profiles and work photos."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hirfa.errors import ConflictError, ErrorCode, NotFoundError
from hirfa.media.attachments import attach_media, detach_unused_media
from hirfa.pros.models import WorkPhoto
from hirfa.pros.schemas import WorkPhotoInput
from hirfa.users.locking import lock_user
from hirfa.users.models import Role, User

MAX_WORK_PHOTOS = 30


async def get_pro(session: AsyncSession, pro_id: UUID) -> User:
    pro = await session.scalar(
        select(User).filter_by(id=pro_id, role=Role.PRO).options(selectinload(User.work_photos))
    )
    if pro is None:
        raise NotFoundError("Pro")
    return pro


async def add_work_photo(session: AsyncSession, body: WorkPhotoInput, *, pro_id: UUID) -> WorkPhoto:
    """Add a photo to the gallery. A repeated `body.media_key` only updates that photo's caption."""
    await lock_user(session, pro_id)
    existing_photo = await session.scalar(
        select(WorkPhoto).filter_by(pro_id=pro_id, media_key=body.media_key)
    )
    if existing_photo is not None:
        existing_photo.caption = body.caption or None
        return existing_photo
    photo_count = await session.execute(select(func.count()).where(WorkPhoto.pro_id == pro_id))
    if photo_count.scalar_one() >= MAX_WORK_PHOTOS:
        raise ConflictError(
            ErrorCode.WORK_PHOTO_LIMIT_REACHED, f"A pro has at most {MAX_WORK_PHOTOS} work photos"
        )

    await attach_media(session, [body.media_key], owner_id=pro_id, field="mediaKey")
    work_photo = WorkPhoto(pro_id=pro_id, media_key=body.media_key, caption=body.caption or None)
    session.add(work_photo)
    await session.flush()
    return work_photo


async def delete_work_photo(session: AsyncSession, *, photo_id: UUID, pro_id: UUID) -> None:
    await lock_user(session, pro_id)
    media_key = await session.scalar(
        delete(WorkPhoto).filter_by(id=photo_id, pro_id=pro_id).returning(WorkPhoto.media_key)
    )
    if media_key is None:
        raise NotFoundError("Work photo")
    await detach_unused_media(session, [media_key], owner_id=pro_id)
