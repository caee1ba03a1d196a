from dataclasses import astuple

import pytest
from sqlalchemy import literal, select

from hirfa.geo import (
    ServiceArea,
    build_area_columns,
    build_area_filter,
    calculate_distance_km,
    encode_geohash,
)


def test_distance_from_dubai_to_abu_dhabi():
    assert calculate_distance_km(25.2048, 55.2708, 24.4539, 54.3773) == pytest.approx(123, abs=0.5)


@pytest.mark.parametrize(
    ("lat", "lng", "expected"), [(57.64911, 10.40744, "u4pruy"), (90, 180, "zzzzzz")]
)
def test_geohash_matches_the_reference_value(lat, lng, expected):
    assert encode_geohash(lat, lng) == expected


@pytest.mark.parametrize(
    ("area", "lat", "lng", "expected"),
    [
        pytest.param(ServiceArea(25.0, 55.0, 10), 25.0, 55.099, True, id="east edge"),
        pytest.param(ServiceArea(25.0, 55.0, 10), 25.0, 55.1, False, id="past the east edge"),
        pytest.param(ServiceArea(-17.0, 179.99, 10), -17.0, -179.99, True, id="antimeridian"),
        pytest.param(ServiceArea(89.99, 0.0, 10), 89.99, 180.0, True, id="pole"),
        pytest.param(ServiceArea(25.0, 55.0, 100), -25.0, -125.0, False, id="antipode"),
    ],
)
async def test_sql_and_python_agree_on_the_service_area(session, area, lat, lng, expected):
    area_row = select(*build_area_columns(*map(literal, astuple(area)))).subquery()
    statement = select(build_area_filter(area_row, literal(lat), literal(lng)))

    assert await session.scalar(statement) is expected
    assert area.contains_point(lat, lng) is expected
