from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hirfa.materials.items import MaterialItem
from hirfa.materials.models import RequestStatus
from hirfa.money import Amount
from hirfa.pagination import Page
from hirfa.replies.models import ReplyStatus
from hirfa.schemas import Note, RequestModel, ResponseModel
from hirfa.users.models import ShopCategory


class ReplyInput(RequestModel):
    total_price: Amount
    delivery_hours: int = Field(ge=1, le=720, strict=True)
    note: Note | None = None


class ReplyDetails(ResponseModel):
    id: UUID
    request_id: UUID
    shop_id: UUID
    total_price: float
    currency: str
    delivery_hours: int
    note: str | None
    status: ReplyStatus = Field(validation_alias="effective_status")
    created_at: datetime


class ShopSummary(ResponseModel):
    """`shopName` is null for a deleted account."""

    id: UUID = Field(validation_alias="user_id")
    shop_name: str | None
    categories: list[ShopCategory]


class RequestSummary(ResponseModel):
    id: UUID
    items: list[MaterialItem]
    district: str
    needed_by: date
    status: RequestStatus = Field(validation_alias="effective_status")


class ReplyWithShop(ReplyDetails):
    shop: ShopSummary


class ReplyWithRequest(ReplyDetails):
    request: RequestSummary


class ReplyWithShopPage(Page[ReplyWithShop]):
    pass


class ReplyWithRequestPage(Page[ReplyWithRequest]):
    pass
