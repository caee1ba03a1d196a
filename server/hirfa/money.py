"""Amounts are JSON numbers in the API and exact decimals everywhere else."""

from decimal import Decimal
from typing import Annotated

from babel.numbers import get_currency_precision
from pydantic import BeforeValidator, Field, WithJsonSchema

from hirfa.errors import InvalidInputError

MAX_AMOUNT = 10_000_000


def reject_string(value: object) -> object:
    if isinstance(value, str):
        raise ValueError("amount must be a JSON number, not a string")
    return value


Amount = Annotated[
    Decimal,
    Field(gt=0, le=MAX_AMOUNT),
    BeforeValidator(reject_string),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_AMOUNT}),
]


def check_amount_precision(amount: Decimal | None, *, currency: str, field: str) -> None:
    decimal_count = get_currency_precision(currency)
    if amount is not None and amount != round(amount, decimal_count):
        raise InvalidInputError(
            {field: f"An amount in {currency} has at most {decimal_count} decimals"}
        )
