"""The private and the public location of a job or a material request."""

from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy.orm import Mapped

from hirfa.geo import encode_geohash
from hirfa.schemas import Latitude, Longitude, Name, RequestModel, ResponseModel

APPROXIMATE_DECIMALS = 2

DistanceKm = Annotated[float, AfterValidator(lambda distance_km: round(distance_km, 1))]


class LocationInput(RequestModel):
    exact_lat: Latitude
    exact_lng: Longitude
    address_text: str = Field(min_length=1, max_length=200)
    district: Name


class PublicLocation(ResponseModel):
    approx_lat: float
    approx_lng: float
    district: str


class PrivateLocation(ResponseModel):
    exact_lat: float
    exact_lng: float
    address_text: str


class LocationMixin:
    # The three private columns are null once the owner has deleted their account.
    exact_lat: Mapped[float | None]
    exact_lng: Mapped[float | None]
    address_text: Mapped[str | None]
    approx_lat: Mapped[float]
    approx_lng: Mapped[float]
    district: Mapped[str]
    geohash: Mapped[str]

    def set_location(self, location: LocationInput) -> None:
        self.exact_lat = location.exact_lat
        self.exact_lng = location.exact_lng
        self.address_text = location.address_text
        self.approx_lat = round(location.exact_lat, APPROXIMATE_DECIMALS)
        self.approx_lng = round(location.exact_lng, APPROXIMATE_DECIMALS)
        self.district = location.district
        self.geohash = encode_geohash(self.approx_lat, self.approx_lng)
