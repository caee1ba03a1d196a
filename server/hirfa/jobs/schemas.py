from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from hirfa.jobs.models import JobStatus, Urgency
from hirfa.location import DistanceKm, LocationInput, PrivateLocation, PublicLocation
from hirfa.media.schemas import PhotoKeys, VoiceKey
from hirfa.money import Amount
from hirfa.pagination import Page
from hirfa.pros.models import Trade
from hirfa.quotes.schemas import QuoteDetails
from hirfa.reviews.schemas import ReviewSummary
from hirfa.schemas import RequestModel


class JobInput(LocationInput):
    trade: Trade
    title: str = Field(min_length=5, max_length=80)
    description: str | None = Field(default=None, max_length=1000)
    photo_keys: PhotoKeys = Field(default_factory=list)
    voice_key: VoiceKey | None = None
    budget_min: Amount | None = None
    budget_max: Amount | None = None
    urgency: Urgency

    @field_validator("budget_max")
    @classmethod
    def validate_budget_range(
        cls, budget_max: Decimal | None, info: ValidationInfo
    ) -> Decimal | None:
        budget_min = info.data.get("budget_min")
        if budget_min is not None and budget_max is not None and budget_min > budget_max:
            raise ValueError("budgetMin must not exceed budgetMax")
        return budget_max


class HireInput(RequestModel):
    quote_id: UUID


class PublicJob(PublicLocation):
    """The fields of a job that a pro may see before the hire."""

    id: UUID
    trade: Trade
    title: str
    description: str
    photo_keys: list[str]
    voice_key: str | None
    voice_duration_seconds: int | None
    budget_min: float | None
    budget_max: float | None
    currency: str
    urgency: Urgency
    status: JobStatus = Field(validation_alias="effective_status")
    quote_count: int
    created_at: datetime
    expires_at: datetime


class FeedJob(PublicJob):
    """A pro's view. `myQuote` is null when the pro has no quote or has withdrawn it."""

    distance_km: DistanceKm
    photo_count: int
    my_quote: QuoteDetails | None


class OwnerJob(PrivateLocation, PublicJob):
    """The client's view of their own job."""

    client_id: UUID
    idempotency_key: str | None
    hired_quote_id: UUID | None
    lowest_price: float | None
    hired_price: float | None
    review: ReviewSummary | None


class FeedJobPage(Page[FeedJob]):
    pass


class OwnerJobPage(Page[OwnerJob]):
    pass
