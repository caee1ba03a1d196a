from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from hirfa.media.schemas import PhotoKey
from hirfa.pros.models import ProKind, Trade
from hirfa.schemas import RequestModel, ResponseModel


class WorkPhotoInput(RequestModel):
    media_key: PhotoKey
    caption: str | None = Field(default=None, max_length=80)


class PublicWorkPhoto(ResponseModel):
    id: UUID
    media_key: str
    caption: str | None
    created_at: datetime


class ProSummary(ResponseModel):
    """`displayName` is null for a deleted account. `ratingAvg` is 0 without reviews."""

    id: UUID
    display_name: str | None
    kind: ProKind = Field(validation_alias=AliasPath("pro", "kind"))
    verified: bool = Field(validation_alias=AliasPath("pro", "verified"))
    rating_avg: float = Field(validation_alias=AliasPath("pro", "rating_avg"))
    rating_count: int = Field(validation_alias=AliasPath("pro", "rating_count"))
    jobs_done: int = Field(validation_alias=AliasPath("pro", "jobs_done"))


class PublicPro(ProSummary):
    trades: list[Trade]
    work_photos: list[PublicWorkPhoto]
