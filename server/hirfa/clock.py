import math
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from hirfa.errors import InvalidInputError


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(time_zone: ZoneInfo) -> date:
    return get_current_time().astimezone(time_zone).date()


def get_seconds_until(deadline: datetime) -> int:
    """Return whole seconds, at least 1, as the `Retry-After` header needs."""
    return max(1, math.ceil((deadline - get_current_time()).total_seconds()))


def check_date_not_past(value: date | None, *, time_zone: ZoneInfo, field: str) -> None:
    today = get_current_date(time_zone)
    if value is not None and value < today:
        raise InvalidInputError({field: f"Date must be {today} or later"})
