"""The boundaries of field lengths and ranges."""

import pytest
from pydantic import ValidationError

from hirfa.jobs.schemas import JobInput
from hirfa.materials.items import MaterialItemInput
from hirfa.materials.schemas import MaterialRequestInput
from hirfa.pros.schemas import WorkPhotoInput
from hirfa.quotes.schemas import QuoteInput
from hirfa.replies.schemas import ReplyInput
from hirfa.reviews.schemas import ReviewInput
from hirfa.users.schemas import ProfileInput, ProProfileInput, ShopProfileInput


def is_value_valid(schema, field, value):
    try:
        schema.model_validate({field: value})
    except ValidationError as error:
        return all(detail["loc"][0] != field for detail in error.errors())
    return True


@pytest.mark.parametrize(
    ("schema", "field", "element", "max_length"),
    [
        (JobInput, "title", "م", 80),
        (JobInput, "description", "م", 1000),
        (JobInput, "addressText", "م", 200),
        (JobInput, "district", "م", 60),
        (JobInput, "photoKeys", ["a.jpg"], 6),
        (QuoteInput, "note", "م", 500),
        (ReplyInput, "note", "م", 500),
        (ReviewInput, "comment", "م", 500),
        (WorkPhotoInput, "caption", "م", 80),
        (MaterialItemInput, "name", "م", 80),
        (MaterialRequestInput, "items", [{"name": "Sand", "qty": 1, "unit": "bag"}], 30),
        (MaterialRequestInput, "photoKeys", ["a.jpg"], 6),
        (ProfileInput, "displayName", "م", 60),
        (ProProfileInput, "licenceNo", "م", 60),
        (ShopProfileInput, "shopName", "م", 60),
    ],
)
def test_length_limit_is_inclusive(schema, field, element, max_length):
    assert is_value_valid(schema, field, element * max_length)
    assert not is_value_valid(schema, field, element * (max_length + 1))


@pytest.mark.parametrize(
    ("schema", "field", "minimum", "maximum"),
    [
        (QuoteInput, "price", 1, 10_000_000),
        (QuoteInput, "days", 1, 365),
        (ReplyInput, "totalPrice", 1, 10_000_000),
        (ReplyInput, "deliveryHours", 1, 720),
        (ProProfileInput, "radiusKm", 5, 100),
        (ShopProfileInput, "radiusKm", 5, 100),
    ],
)
def test_range_is_inclusive(schema, field, minimum, maximum):
    values = [minimum - 1, minimum, maximum, maximum + 1]

    valid_values = [value for value in values if is_value_valid(schema, field, value)]

    assert valid_values == [minimum, maximum]
