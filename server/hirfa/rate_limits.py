"""Sliding-window rate limits, counted from the rows that the limited action inserts."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hirfa.clock import get_current_time, get_seconds_until
from hirfa.errors import ErrorCode, RateLimitError


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_code: ErrorCode


async def check_rate_limit(
    session: AsyncSession,
    limit: RateLimit,
    created_at: InstrumentedAttribute[datetime],
    *filters: ColumnElement[bool],
) -> None:
    """Raise `RateLimitError` if `limit.max_count` rows in the window match `filters`."""
    oldest_counted_at = await session.scalar(
        select(created_at)
        .where(created_at > get_current_time() - limit.window, *filters)
        .order_by(created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        window_minutes = limit.window // timedelta(minutes=1)
        raise RateLimitError(
            limit.error_code,
            f"The limit of {limit.max_count} in {window_minutes} minutes has been reached",
            retry_after_seconds=get_seconds_until(oldest_counted_at + limit.window),
        )
