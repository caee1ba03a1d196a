from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, ValidationInfo, field_validator

from hirfa.media.schemas import PhotoKey
from hirfa.pros.models import ProKind, Trade
from hirfa.schemas import Latitude, Longitude, Name, RequestModel, ResponseModel
from hirfa.users.models import Language, Role, ShopCategory

ValueT = TypeVar("ValueT")
RadiusKm = Annotated[int, Field(ge=5, le=100, strict=True)]


def remove_duplicates(values: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(values))


class ProProfileInput(RequestModel):
    kind: ProKind
    trades: Annotated[list[Trade], Field(min_length=1), AfterValidator(remove_duplicates)]
    radius_km: RadiusKm
    licence_no: Name
    licence_photo_key: PhotoKey


class ShopProfileInput(RequestModel):
    shop_name: Name
    categories: Annotated[
        list[ShopCategory], Field(min_length=1), AfterValidator(remove_duplicates)
    ]
    radius_km: RadiusKm


class ProfileInput(RequestModel):
    role: Role
    display_name: Name
    base_lat: Latitude
    base_lng: Longitude
    pro: ProProfileInput | None = Field(default=None, validate_default=True)
    shop: ShopProfileInput | None = Field(default=None, validate_default=True)

    @field_validator("pro", "shop")
    @classmethod
    def validate_role_section(cls, section: object, info: ValidationInfo) -> object:
        is_required = info.data.get("role") == info.field_name
        if is_required and section is None:
            raise ValueError(f"{info.field_name} is required when role is '{info.field_name}'")
        if not is_required and section is not None:
            raise ValueError(f"{info.field_name} is allowed only when role is '{info.field_name}'")
        return section


class PreferencesInput(RequestModel):
    """An omitted or null field keeps its value, except that a null `pushToken` clears it."""

    language: Language | None = None
    push_token: str | None = Field(default=None, min_length=1, max_length=255)
    notify_new_work: StrictBool | None = None
    notify_new_prices: StrictBool | None = None
    notify_status_changes: StrictBool | None = None


class OwnProProfile(ResponseModel):
    kind: ProKind
    trades: list[Trade]
    radius_km: int
    licence_no: str
    licence_photo_key: str
    verified: bool
    rating_avg: float
    rating_count: int
    jobs_done: int


class OwnShopProfile(ResponseModel):
    shop_name: str
    categories: list[ShopCategory]
    radius_km: int


class OwnUser(ResponseModel):
    id: UUID
    role: Role | None
    display_name: str | None
    phone: str
    language: Language
    base_lat: float | None
    base_lng: float | None
    notify_new_work: bool
    notify_new_prices: bool
    notify_status_changes: bool
    created_at: datetime
    pro: OwnProProfile | None
    shop: OwnShopProfile | None


class Account(OwnUser):
    """The caller's own account. `pushToken` belongs to the calling session."""

    push_token: str | None
    open_job_count: int
    hired_job_count: int
    open_request_count: int
    unread_notification_count: int
