"""Tracks which uploads a job, quote, request, work photo or licence refers to."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, exists, func, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.errors import ErrorCode, InvalidInputError
from hirfa.jobs.models import Job
from hirfa.materials.models import MaterialRequest
from hirfa.media.models import UNATTACHED_LIFETIME, Media, MediaUsage
from hirfa.pros.models import ProProfile, WorkPhoto
from hirfa.quotes.models import Quote


async def attach_media(
    session: AsyncSession,
    keys: Sequence[str],
    *,
    owner_id: UUID,
    field: str,
    usage: MediaUsage = MediaUsage.PUBLIC,
) -> Sequence[Media]:
    """Mark the owner's uploads as attached. One upload is never both public and a licence."""
    if not keys:
        return []
    result = await session.scalars(
        update(Media)
        .where(
            Media.key.in_(keys),
            Media.owner_id == owner_id,
            Media.usage.in_([MediaUsage.UNATTACHED, usage]),
            # An interrupted clean-up may already have deleted the files of an expired row.
            or_(Media.expires_at.is_(None), Media.expires_at > func.now()),
        )
        .values(usage=usage, expires_at=None)
        .returning(Media)
    )
    attached_media = result.all()
    if len(attached_media) != len(set(keys)):
        raise InvalidInputError(
            {field: "The key names no available upload of this account; upload the file again"},
            ErrorCode.MEDIA_UNAVAILABLE,
        )
    return attached_media


async def attach_voice_note(
    session: AsyncSession, key: str | None, *, owner_id: UUID
) -> int | None:
    """Attach the optional voice note `key`, and return its duration in seconds."""
    if key is None:
        return None
    [media] = await attach_media(session, [key], owner_id=owner_id, field="voiceKey")
    return media.duration_seconds


async def detach_unused_media(
    session: AsyncSession, keys: Sequence[str | None], *, owner_id: UUID
) -> None:
    """Make those of `keys` that no row refers to private again, and schedule their deletion."""
    candidate_keys = [key for key in keys if key is not None]
    if not candidate_keys:
        return
    is_referenced = or_(
        exists().where(
            Job.client_id == owner_id,
            or_(Media.key == any_(Job.photo_keys), Media.key == Job.voice_key),
        ),
        exists().where(
            MaterialRequest.requester_id == owner_id, Media.key == any_(MaterialRequest.photo_keys)
        ),
        exists().where(Quote.pro_id == owner_id, Media.key == Quote.voice_key),
        exists().where(WorkPhoto.pro_id == owner_id, Media.key == WorkPhoto.media_key),
        exists().where(ProProfile.user_id == owner_id, Media.key == ProProfile.licence_photo_key),
    )
    await session.execute(
        update(Media)
        .where(Media.key.in_(candidate_keys), ~is_referenced)
        .values(usage=MediaUsage.UNATTACHED, expires_at=func.now() + UNATTACHED_LIFETIME)
    )
