from typing import Annotated

from pydantic import Field

from hirfa.schemas import ResponseModel

PhotoKey = Annotated[str, Field(max_length=64, pattern=r"^[0-9A-Za-z_-]+\.jpg$")]
VoiceKey = Annotated[str, Field(max_length=64, pattern=r"^[0-9A-Za-z_-]+\.m4a$")]
PhotoKeys = Annotated[list[PhotoKey], Field(max_length=6)]


class UploadedMedia(ResponseModel):
    """`durationSeconds` is null for a photo."""

    key: str
    duration_seconds: int | None
