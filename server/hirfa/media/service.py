"""Stores, serves and deletes uploads."""

import asyncio
import io
import secrets
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.clock import get_current_time
from hirfa.errors import ErrorCode, NotFoundError, PayloadTooLargeError, ServiceUnavailableError
from hirfa.media.models import (
    PHOTO_EXTENSION,
    UNATTACHED_LIFETIME,
    VOICE_EXTENSION,
    Media,
    MediaUsage,
)
from hirfa.media.photos import MAX_PHOTO_BYTES, convert_photo
from hirfa.media.storage import MediaStorage
from hirfa.media.voice import BOX_HEADER, MAX_VOICE_BYTES, convert_voice_note, is_mp4
from hirfa.rate_limits import RateLimit, check_rate_limit
from hirfa.users.locking import lock_user

UPLOAD_LIMIT = RateLimit(200, timedelta(days=1), ErrorCode.UPLOAD_LIMIT_REACHED)
DELETION_BATCH_SIZE = 1000

# Decoding a 12 MP WebP image takes about 200 MB, so a process converts one upload at a time.
conversion_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="media")


@dataclass(frozen=True)
class ConvertedUpload:
    extension: str
    content: bytes
    thumbnail: bytes | None = None
    duration_seconds: int | None = None


async def store_upload(
    session: AsyncSession, storage: MediaStorage, file: BinaryIO, *, owner_id: UUID
) -> Media:
    await check_upload_limit(session, owner_id)
    # The commit returns the connection to the pool while the upload waits for a worker thread.
    await session.commit()
    loop = asyncio.get_running_loop()
    upload = await loop.run_in_executor(conversion_executor, convert_upload, file)

    await lock_user(session, owner_id)
    # Concurrent uploads may all have passed the first check.
    await check_upload_limit(session, owner_id)
    media = Media(
        key=secrets.token_hex(16) + upload.extension,
        owner_id=owner_id,
        duration_seconds=upload.duration_seconds,
        expires_at=get_current_time() + UNATTACHED_LIFETIME,
    )
    session.add(media)
    # Files are deleted through their row, so a crash must not leave a file without one.
    await session.commit()

    # An account deletion has either finished, and this raises, or waits for the files.
    await lock_user(session, owner_id)
    try:
        await storage.save_files(media.key, upload.content, upload.thumbnail)
    except ServiceUnavailableError:
        await session.delete(media)
        await session.commit()
        raise
    return media


async def check_upload_limit(session: AsyncSession, owner_id: UUID) -> None:
    await check_rate_limit(session, UPLOAD_LIMIT, Media.created_at, Media.owner_id == owner_id)


def convert_upload(file: BinaryIO) -> ConvertedUpload:
    """Convert `file` according to its content; its name and declared type are ignored."""
    header = file.read(BOX_HEADER.size)
    byte_count = file.seek(0, io.SEEK_END)
    file.seek(0)
    max_bytes = MAX_VOICE_BYTES if is_mp4(header) else MAX_PHOTO_BYTES
    if byte_count > max_bytes:
        raise PayloadTooLargeError(f"file has {byte_count} bytes; the limit is {max_bytes}")

    if is_mp4(header):
        content, duration_seconds = convert_voice_note(file.read())
        return ConvertedUpload(VOICE_EXTENSION, content, duration_seconds=duration_seconds)
    content, thumbnail = convert_photo(file)
    return ConvertedUpload(PHOTO_EXTENSION, content, thumbnail=thumbnail)


async def get_visible_media(session: AsyncSession, *, key: str, user_id: UUID) -> Media:
    is_visible = or_(Media.usage == MediaUsage.PUBLIC, Media.owner_id == user_id)
    media = await session.scalar(select(Media).where(Media.key == key, is_visible))
    if media is None:
        raise NotFoundError("Media file")
    return media


async def delete_expired_media(session: AsyncSession, storage: MediaStorage) -> None:
    expired_keys = await session.scalars(
        select(Media.key)
        .where(Media.expires_at <= func.now())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    await delete_media(session, storage, Media.key.in_(expired_keys.all()))


async def delete_media(
    session: AsyncSession, storage: MediaStorage, condition: ColumnElement[bool]
) -> None:
    keys = await session.scalars(delete(Media).where(condition).returning(Media.key))
    await storage.delete_files(keys.all())
