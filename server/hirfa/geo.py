"""Distances and service areas, in Python for live sockets and in SQL for lists."""

import math
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func

EARTH_RADIUS_KM = 6371.0088
GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
GEOHASH_BITS_PER_AXIS = 15
GEOHASH_BITS_PER_CHARACTER = 5


@dataclass(frozen=True, slots=True)
class ServiceArea:
    """The circle around the base location of a pro or a shop."""

    base_lat: float
    base_lng: float
    radius_km: int

    def contains_point(self, lat: float, lng: float) -> bool:
        return calculate_distance_km(self.base_lat, self.base_lng, lat, lng) <= self.radius_km

    def build_parameters(self) -> dict[str, object]:
        """Return the values for `build_distance_column` and `build_area_filter`."""
        angular_radius = self.radius_km / EARTH_RADIUS_KM
        lat_delta = math.degrees(angular_radius)
        min_lng, max_lng = -180.0, 180.0
        # A circle over a pole or the antimeridian keeps the full longitude range.
        if abs(self.base_lat) + lat_delta < 90:
            lng_sine = math.sin(angular_radius) / math.cos(math.radians(self.base_lat))
            lng_delta = math.degrees(math.asin(min(1.0, lng_sine)))
            if abs(self.base_lng) + lng_delta < 180:
                min_lng, max_lng = self.base_lng - lng_delta, self.base_lng + lng_delta
        return {
            "base_lat": self.base_lat,
            "base_lng": self.base_lng,
            "radius_km": self.radius_km,
            "min_lat": self.base_lat - lat_delta,
            "max_lat": self.base_lat + lat_delta,
            "min_lng": min_lng,
            "max_lng": max_lng,
        }


def calculate_distance_km(base_lat: float, base_lng: float, lat: float, lng: float) -> float:
    lat_term = math.sin(math.radians(lat - base_lat) / 2) ** 2
    lng_term = math.sin(math.radians(lng - base_lng) / 2) ** 2
    haversine = lat_term + math.cos(math.radians(base_lat)) * math.cos(math.radians(lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(1.0, haversine)))


def build_distance_column(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[float]:
    """Return `calculate_distance_km` as SQL, from the base of a `ServiceArea`."""
    base_lat = bindparam("base_lat", type_=Double)
    base_lng = bindparam("base_lng", type_=Double)
    lat_term = func.power(func.sin(func.radians(lat - base_lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(lng - base_lng) * 0.5), 2)
    haversine = lat_term + func.cos(func.radians(base_lat)) * func.cos(func.radians(lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * func.asin(func.sqrt(func.least(1.0, haversine)), type_=Double)


def build_area_filter(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    """Return `ServiceArea.contains_point` as SQL. The index evaluates the bounding box."""
    return and_(
        lat.between(bindparam("min_lat"), bindparam("max_lat")),
        lng.between(bindparam("min_lng"), bindparam("max_lng")),
        build_distance_column(lat, lng) <= bindparam("radius_km"),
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
