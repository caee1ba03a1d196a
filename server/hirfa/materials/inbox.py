"""A shop's view of material requests: public columns only, matched by radius alone."""

from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Select, and_, bindparam, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from hirfa.auth.sessions import TokenClaims
from hirfa.errors import NotFoundError
from hirfa.geo import build_area_filter, build_distance_column
from hirfa.materials.models import HAS_OPEN_STATUS, MaterialRequest
from hirfa.materials.schemas import InboxRequest, InboxRequestPage
from hirfa.pagination import PageQuery, paginate_statement
from hirfa.replies.models import ReplyStatus, ShopReply
from hirfa.users.models import Role, User
from hirfa.users.providers import PROVIDER, build_page_statement, fetch_page_json

IS_IN_SERVICE_AREA = build_area_filter(
    PROVIDER, MaterialRequest.approx_lat, MaterialRequest.approx_lng
)
IS_OWN_REPLY = and_(ShopReply.request_id == MaterialRequest.id, ShopReply.shop_id == PROVIDER.c.id)


def select_public_columns() -> Select[*tuple[Any, ...]]:
    my_reply = (
        select(ShopReply.__table__, ShopReply.effective_status.label("effective_status"))
        .where(IS_OWN_REPLY, ShopReply.status != ReplyStatus.WITHDRAWN)
        .correlate(MaterialRequest, PROVIDER)
        .subquery("my_reply")
    )
    distance = build_distance_column(
        PROVIDER.c.base_lat,
        PROVIDER.c.base_lng,
        MaterialRequest.approx_lat,
        MaterialRequest.approx_lng,
    )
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
    page = (
        paginate_statement(matching_requests, MaterialRequest).correlate(PROVIDER).subquery("page")
    )
    return (
        select_public_columns()
        .join(page, page.c.id == MaterialRequest.id)
        .order_by(MaterialRequest.created_at.desc(), MaterialRequest.id.desc())
    )


def build_detail_statement() -> Select[*tuple[Any, ...]]:
    own_reply = select(ShopReply.id).where(IS_OWN_REPLY)
    return (
        select_public_columns()
        .join_from(MaterialRequest, PROVIDER, true())
        .where(
            MaterialRequest.id == bindparam("request_id"),
            or_(IS_IN_SERVICE_AREA, own_reply.exists()),
        )
    )


LIST_STATEMENT = build_page_statement(build_list_statement())
DETAIL_STATEMENT = build_detail_statement()


async def list_inbox_requests(
    connection: AsyncConnection, page_query: PageQuery, *, claims: TokenClaims
) -> InboxRequestPage:
    page_json = await fetch_page_json(
        connection, LIST_STATEMENT, page_query, claims=claims, required_role=Role.SHOP
    )
    return InboxRequestPage.from_json(page_json, page_query)


async def get_inbox_request(session: AsyncSession, *, request_id: UUID, shop: User) -> InboxRequest:
    """Return a request within the shop's radius, or one that the shop has replied to."""
    parameters = {"provider_id": shop.id, "request_id": request_id}
    result = await session.execute(DETAIL_STATEMENT, parameters)
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Material request")
    return InboxRequest.model_validate(row)
