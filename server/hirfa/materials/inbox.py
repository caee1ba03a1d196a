"""A shop's view of material requests: public columns only, matched by radius alone."""

from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Select, and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from hirfa.database import convert_to_dicts
from hirfa.errors import NotFoundError
from hirfa.geo import build_area_filter, build_distance_column
from hirfa.materials.models import HAS_OPEN_STATUS, MaterialRequest
from hirfa.materials.schemas import InboxRequest
from hirfa.pagination import PageQuery, paginate_statement
from hirfa.replies.models import ReplyStatus, ShopReply
from hirfa.users.models import User
from hirfa.users.providers import Provider

IS_IN_SERVICE_AREA = build_area_filter(MaterialRequest.approx_lat, MaterialRequest.approx_lng)
IS_OWN_REPLY = and_(
    ShopReply.request_id == MaterialRequest.id, ShopReply.shop_id == bindparam("shop_id")
)


def select_public_columns() -> Select[*tuple[Any, ...]]:
    my_reply = (
        select(ShopReply.__table__, ShopReply.effective_status.label("effective_status"))
        .where(IS_OWN_REPLY, ShopReply.status != ReplyStatus.WITHDRAWN)
        .correlate(MaterialRequest)
        .subquery("my_reply")
    )
    distance = build_distance_column(MaterialRequest.approx_lat, MaterialRequest.approx_lng)
    return select(
        MaterialRequest.id,
        MaterialRequest.items,
        MaterialRequest.photo_keys,
        MaterialRequest.currency,
        MaterialRequest.needed_by,
        MaterialRequest.effective_status.label("effective_status"),
        MaterialRequest.reply_count,
        MaterialRequest.created_at,
        MaterialRequest.expires_at,
        MaterialRequest.approx_lat,
        MaterialRequest.approx_lng,
        MaterialRequest.district,
        func.cardinality(MaterialRequest.photo_keys).label("photo_count"),
        distance.label("distance_km"),
        select(func.to_json(my_reply.table_valued(), type_=JSON)).label("my_reply"),
    )


def build_list_statement() -> Select[*tuple[Any, ...]]:
    """Take one page of ids from `ix_material_requests_inbox`, then read only those rows."""
    matching_requests = select(MaterialRequest.id).where(
        HAS_OPEN_STATUS, MaterialRequest.expires_at > func.now(), IS_IN_SERVICE_AREA
    )
    page = paginate_statement(matching_requests, MaterialRequest).subquery("page")
    return (
        select_public_columns()
        .join(page, page.c.id == MaterialRequest.id)
        .order_by(MaterialRequest.created_at.desc(), MaterialRequest.id.desc())
    )


def build_detail_statement() -> Select[*tuple[Any, ...]]:
    own_reply = select(ShopReply.id).where(IS_OWN_REPLY)
    return select_public_columns().where(
        MaterialRequest.id == bindparam("request_id"), or_(IS_IN_SERVICE_AREA, own_reply.exists())
    )


LIST_STATEMENT = build_list_statement()
DETAIL_STATEMENT = build_detail_statement()


def build_shop_parameters(shop: Provider) -> dict[str, object]:
    return {"shop_id": shop.id, **shop.service_area.build_parameters()}


async def list_inbox_requests(
    connection: AsyncConnection, page_query: PageQuery, *, shop: Provider
) -> list[dict[str, Any]]:
    parameters = build_shop_parameters(shop) | page_query.build_parameters()
    return convert_to_dicts(await connection.execute(LIST_STATEMENT, parameters))


async def get_inbox_request(session: AsyncSession, *, request_id: UUID, shop: User) -> InboxRequest:
    """Return a request within the shop's radius, or one that the shop has replied to."""
    parameters = build_shop_parameters(Provider.from_user(shop)) | {"request_id": request_id}
    result = await session.execute(DETAIL_STATEMENT, parameters)
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Material request")
    return InboxRequest.model_validate(row)
