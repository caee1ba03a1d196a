"""Distances and service areas, in Python for live sockets and in SQL for lists."""

import math
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    FromClause,
    Label,
    SQLColumnExpression,
    and_,
    case,
    cast,
    func,
)

EARTH_RADIUS_KM = 6371.0088
GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
GEOHASH_BITS_PER_AXIS = 15
GEOHASH_BITS_PER_CHARACTER = 5

NumberExpression = SQLColumnExpression[Any]


@dataclass(frozen=True, slots=True)
class ServiceArea:
    """The circle around the base location of a pro or a shop."""

    base_lat: float
    base_lng: float
    radius_km: int

    def contains_point(self, lat: float, lng: float) -> bool:
        return calculate_distance_km(self.base_lat, self.base_lng, lat, lng) <= self.radius_km


def calculate_distance_km(base_lat: float, base_lng: float, lat: float, lng: float) -> float:
    # The cosine form of the haversine, since the sine form needs `power`, which is slow in SQL.
    lat_term = (1 - math.cos(math.radians(lat - base_lat))) * 0.5
    lng_term = (1 - math.cos(math.radians(lng - base_lng))) * 0.5
    haversine = lat_term + math.cos(math.radians(base_lat)) * math.cos(math.radians(lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(1.0, haversine)))


def build_area_columns(
    base_lat: NumberExpression, base_lng: NumberExpression, radius_km: NumberExpression
) -> list[Label[Any]]:
    """Return the fields of a `ServiceArea` and its bounding box, for `build_area_filter`."""
    angular_radius = cast(radius_km, Double) / EARTH_RADIUS_KM
    lat_delta = func.degrees(angular_radius)
    lng_sine = func.sin(angular_radius) / func.cos(func.radians(base_lat), type_=Double)
    lng_delta = func.degrees(func.asin(func.least(1.0, lng_sine)))
    # A circle over a pole or the antimeridian keeps the full longitude range.
    has_lng_bounds = and_(lng_sine < 1, func.abs(base_lng) + lng_delta < 180)
    return [
        base_lat.label("base_lat"),
        base_lng.label("base_lng"),
        radius_km.label("radius_km"),
        (base_lat - lat_delta).label("min_lat"),
        (base_lat + lat_delta).label("max_lat"),
        case((has_lng_bounds, base_lng - lng_delta), else_=-180.0).label("min_lng"),
        case((has_lng_bounds, base_lng + lng_delta), else_=180.0).label("max_lng"),
    ]


def build_distance_column(
    base_lat: NumberExpression,
    base_lng: NumberExpression,
    lat: NumberExpression,
    lng: NumberExpression,
) -> ColumnElement[float]:
    """Return `calculate_distance_km` as SQL."""
    lat_term = (1.0 - func.cos(func.radians(lat - base_lat))) * 0.5
    lng_term = (1.0 - func.cos(func.radians(lng - base_lng))) * 0.5
    haversine = lat_term + func.cos(func.radians(base_lat)) * func.cos(func.radians(lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * func.asin(func.sqrt(func.least(1.0, haversine)), type_=Double)


def build_area_filter(
    area: FromClause, lat: NumberExpression, lng: NumberExpression
) -> ColumnElement[bool]:
    """Return `ServiceArea.contains_point` as SQL. The index evaluates the bounding box."""
    return and_(
        lat.between(area.c.min_lat, area.c.max_lat),
        lng.between(area.c.min_lng, area.c.max_lng),
        build_distance_column(area.c.base_lat, area.c.base_lng, lat, lng) <= area.c.radius_km,
    )


def encode_geohash(lat: float, lng: float) -> str:
    """Return the six-character geohash, a cell of about 1 km."""
    lng_bits = format_axis_bits((lng + 180) / 360)
    lat_bits = format_axis_bits((lat + 90) / 180)
    bits = "".join(lng_bit + lat_bit for lng_bit, lat_bit in zip(lng_bits, lat_bits, strict=True))
    return "".join(
        GEOHASH_ALPHABET[int(bits[start : start + GEOHASH_BITS_PER_CHARACTER], 2)]
        for start in range(0, len(bits), GEOHASH_BITS_PER_CHARACTER)
    )


def format_axis_bits(axis_fraction: float) -> str:
    cell_count = 2**GEOHASH_BITS_PER_AXIS
    cell_index = min(int(axis_fraction * cell_count), cell_count - 1)
    return f"{cell_index:0{GEOHASH_BITS_PER_AXIS}b}"
