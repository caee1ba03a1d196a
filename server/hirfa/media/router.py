from typing import Annotated, Literal

from fastapi import APIRouter, Path, UploadFile, status
from fastapi.responses import FileResponse

from hirfa.auth.dependencies import CurrentAuthSession
from hirfa.dependencies import DatabaseSession
from hirfa.media import service
from hirfa.media.dependencies import Storage
from hirfa.media.models import PHOTO_EXTENSION, VOICE_EXTENSION, MediaUsage
from hirfa.media.responses import MediaFileResponse
from hirfa.media.schemas import UploadedMedia

CONTENT_TYPES = {PHOTO_EXTENSION: "image/jpeg", VOICE_EXTENSION: "audio/mp4"}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def upload_media(
    file: UploadFile, session: DatabaseSession, auth_session: CurrentAuthSession, storage: Storage
) -> UploadedMedia:
    media = await service.store_upload(session, storage, file.file, owner_id=auth_session.user_id)
    return UploadedMedia.model_validate(media)


@router.get(
    "/{key}",
    response_class=FileResponse,
    responses={200: {"content": dict.fromkeys(CONTENT_TYPES.values(), BINARY_CONTENT)}},
)
async def get_media(
    key: Annotated[str, Path(max_length=64, pattern=r"^[0-9A-Za-z_.-]+$")],
    session: DatabaseSession,
    auth_session: CurrentAuthSession,
    storage: Storage,
    size: Literal["full", "thumbnail"] = "full",
) -> FileResponse:
    media = await service.get_visible_media(session, key=key, user_id=auth_session.user_id)
    path = await storage.find_file(media.key, is_thumbnail=size == "thumbnail")
    headers = {"X-Content-Type-Options": "nosniff"}
    if media.usage is MediaUsage.PUBLIC:
        headers["Cache-Control"] = "private, max-age=86400, immutable"
    return MediaFileResponse(path, media_type=CONTENT_TYPES[path.suffix], headers=headers)
