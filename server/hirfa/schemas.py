"""Base classes and field types that the request and response models share."""

from typing import Annotated

from pydantic import AliasGenerator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

Name = Annotated[str, Field(min_length=1, max_length=60)]
Note = Annotated[str, Field(max_length=500)]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True)]


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        # PostgreSQL cannot store U+0000 in text or JSON.
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain U+0000")
        return value


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )
