from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hirfa.location import DistanceKm, LocationInput, PrivateLocation, PublicLocation
from hirfa.materials.items import MaterialItem, MaterialItemInput
from hirfa.materials.models import RequestStatus
from hirfa.media.schemas import PhotoKeys
from hirfa.pagination import Page
from hirfa.replies.schemas import ReplyDetails
from hirfa.schemas import RequestModel


class MaterialRequestInput(LocationInput):
    items: list[MaterialItemInput] = Field(min_length=1, max_length=30)
    photo_keys: PhotoKeys = Field(default_factory=list)
    needed_by: date


class AcceptInput(RequestModel):
    reply_id: UUID


class PublicRequest(PublicLocation):
    """The fields of a material request that a shop may see before it is accepted."""

    id: UUID
    items: list[MaterialItem]
    photo_keys: list[str]
    currency: str
    needed_by: date
    status: RequestStatus = Field(validation_alias="effective_status")
    reply_count: int
    created_at: datetime
    expires_at: datetime


class InboxRequest(PublicRequest):
    """A shop's view. `myReply` is null when the shop has no reply or has withdrawn it."""

    distance_km: DistanceKm
    photo_count: int
    my_reply: ReplyDetails | None


class OwnerRequest(PrivateLocation, PublicRequest):
    """The requester's view of their own material request."""

    requester_id: UUID
    idempotency_key: str | None
    accepted_reply_id: UUID | None
    lowest_price: float | None
    accepted_price: float | None


class InboxRequestPage(Page[InboxRequest]):
    pass


class OwnerRequestPage(Page[OwnerRequest]):
    pass
