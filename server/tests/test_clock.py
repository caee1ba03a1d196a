from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from hirfa import clock
from hirfa.errors import InvalidInputError


def test_today_is_the_markets_calendar_day(monkeypatch):
    half_past_midnight_in_dubai = datetime(2027, 3, 1, 20, 30, tzinfo=UTC)
    monkeypatch.setattr(clock, "get_current_time", lambda: half_past_midnight_in_dubai)
    options = {"time_zone": ZoneInfo("Asia/Dubai"), "field": "visitDate"}

    clock.check_date_not_past(date(2027, 3, 2), **options)
    with pytest.raises(InvalidInputError):
        clock.check_date_not_past(date(2027, 3, 1), **options)
