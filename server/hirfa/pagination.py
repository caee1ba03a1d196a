"""Keyset pagination by `(created_at, id)`, newest first."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, Self, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import DateTime, Integer, Select, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.database import Entity
from hirfa.errors import InvalidInputError
from hirfa.schemas import ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
NIL_UUID = UUID(int=0)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
CURSOR_POSITION = tuple_(
    bindparam("cursor_created_at", type_=DateTime(timezone=True)),
    bindparam("cursor_id", type_=Uuid),
)

ItemT = TypeVar("ItemT")
EntityT = TypeVar("EntityT", bound=Entity)
ColumnTs = TypeVarTuple("ColumnTs")


@dataclass(frozen=True)
class PageQuery:
    """The default cursor sorts after every row, so all pages use one SQL statement."""

    limit: int = DEFAULT_PAGE_SIZE
    cursor_created_at: datetime = datetime(9999, 1, 1, tzinfo=UTC)
    cursor_id: UUID = NIL_UUID

    def build_parameters(self) -> dict[str, object]:
        """Return the values for a statement built by `paginate_statement`."""
        return {
            "cursor_created_at": self.cursor_created_at,
            "cursor_id": self.cursor_id,
            # The extra row shows whether a next page exists.
            "row_limit": self.limit + 1,
        }


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None

    @classmethod
    def from_rows(cls, rows: Sequence[Any], page_query: PageQuery) -> Self:
        return cls.model_validate({"items": rows}).apply_limit(page_query.limit)

    @classmethod
    def from_json(cls, page_json: str, page_query: PageQuery) -> Self:
        return cls.model_validate_json(page_json).apply_limit(page_query.limit)

    def apply_limit(self, limit: int) -> Self:
        """Replace the extra row of `PageQuery.build_parameters` with `next_cursor`."""
        if len(self.items) > limit:
            del self.items[limit:]
            last_item: Any = self.items[-1]
            self.next_cursor = encode_cursor(last_item.created_at, last_item.id)
        return self


def paginate_statement(statement: Select[*ColumnTs], model: type[Entity]) -> Select[*ColumnTs]:
    return (
        statement.where(tuple_(model.created_at, model.id) < CURSOR_POSITION)
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(ROW_LIMIT)
    )


async def fetch_page(
    session: AsyncSession, statement: Select[EntityT], model: type[EntityT], page_query: PageQuery
) -> Sequence[EntityT]:
    """Return the rows for `Page.from_rows`."""
    result = await session.scalars(
        paginate_statement(statement, model), page_query.build_parameters()
    )
    return result.all()


def encode_cursor(created_at: datetime, row_id: UUID) -> str:
    position = f"{created_at.isoformat(timespec='microseconds')} {row_id}"
    return base64.urlsafe_b64encode(position.encode()).decode()


async def parse_page_query(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageQuery:
    if not cursor:
        return PageQuery(limit)
    try:
        created_at, row_id = base64.urlsafe_b64decode(cursor).decode().split(" ")
        return PageQuery(limit, datetime.fromisoformat(created_at).astimezone(UTC), UUID(row_id))
    except (ValueError, OverflowError) as error:
        raise InvalidInputError({"cursor": "Value must be the nextCursor of a page"}) from error


Pagination = Annotated[PageQuery, Depends(parse_page_query)]
