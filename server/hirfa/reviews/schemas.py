from datetime import datetime
from uuid import UUID

from pydantic import Field

from hirfa.pagination import Page
from hirfa.schemas import Note, RequestModel, ResponseModel


class ReviewInput(RequestModel):
    job_id: UUID
    stars: int = Field(ge=1, le=5, strict=True)
    comment: Note | None = None


class ReviewSummary(ResponseModel):
    stars: int
    comment: str | None


class PublicReview(ReviewSummary):
    """`clientName` is the first name only, and null for a deleted account."""

    id: UUID
    client_name: str | None = Field(validation_alias="client_first_name")
    created_at: datetime


class PublicReviewPage(Page[PublicReview]):
    pass
