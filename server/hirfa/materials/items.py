"""The item schemas, which both requests and replies use."""

from pydantic import Field

from hirfa.materials.models import Unit
from hirfa.schemas import RequestModel, ResponseModel


class MaterialItemInput(RequestModel):
    name: str = Field(min_length=1, max_length=80)
    qty: float = Field(gt=0, le=10_000_000, strict=True)
    unit: Unit


class MaterialItem(ResponseModel):
    name: str
    qty: float
    unit: Unit
