"""Public routes that describe the deployment."""

from datetime import timedelta
from typing import Literal

from babel.numbers import get_currency_precision
from fastapi import APIRouter
from sqlalchemy import select

from hirfa.clock import get_current_time
from hirfa.dependencies import AppSettings, DatabaseSession
from hirfa.schemas import ResponseModel

router = APIRouter(tags=["system"])


class Health(ResponseModel):
    status: Literal["ok"]


class MarketConfig(ResponseModel):
    country: str
    currency: str
    currency_decimals: int
    time_zone: str
    utc_offset_minutes: int
    map_lat: float
    map_lng: float


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")


@router.get("/config")
async def get_config(settings: AppSettings) -> MarketConfig:
    utc_offset = get_current_time().astimezone(settings.time_zone).utcoffset() or timedelta()
    return MarketConfig(
        country=settings.country,
        currency=settings.currency,
        currency_decimals=get_currency_precision(settings.currency),
        time_zone=settings.time_zone.key,
        utc_offset_minutes=utc_offset // timedelta(minutes=1),
        map_lat=settings.map_lat,
        map_lng=settings.map_lng,
    )
