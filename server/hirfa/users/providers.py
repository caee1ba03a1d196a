"""The pro or shop that the feed and the inbox match against.

Their lists are the most requested routes, and a worker's CPU limits their throughput. One
statement therefore checks the session, reads the profile and returns the page as JSON text.
"""

from typing import Any

from sqlalchemy import Select, Text, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from hirfa.auth.models import AuthSession
from hirfa.auth.roles import check_role
from hirfa.auth.sessions import IS_CURRENT_SESSION, TokenClaims
from hirfa.errors import UnauthorizedError
from hirfa.geo import build_area_columns
from hirfa.pagination import PageQuery
from hirfa.pros.models import ProProfile
from hirfa.users.models import Role, ShopProfile, User

RADIUS_KM = func.coalesce(ProProfile.radius_km, ShopProfile.radius_km)
# `MATERIALIZED` computes the bounding box once, and not for each row that it is compared with.
PROVIDER = (
    select(
        User.id,
        User.role,
        ProProfile.trades,
        *build_area_columns(User.base_lat, User.base_lng, RADIUS_KM),
    )
    .outerjoin(User.pro)
    .outerjoin(User.shop)
    .where(User.id == bindparam("provider_id"))
    .cte("provider")
    .prefix_with("MATERIALIZED")
)

PageStatement = Select[Role | None, str]


def build_page_statement(items_statement: Select[*tuple[Any, ...]]) -> PageStatement:
    """Select the role and the page `{"items": [...]}`, or no row if the session is invalid."""
    items = items_statement.correlate(PROVIDER).subquery("item_rows")
    items_json = func.json_agg(items.table_valued()).aggregate_order_by(
        items.c.created_at.desc(), items.c.id.desc()
    )
    page_json = func.json_build_object("items", func.coalesce(items_json, func.json_build_array()))
    return (
        select(PROVIDER.c.role, select(cast(page_json, Text)).scalar_subquery())
        .join_from(PROVIDER, AuthSession, AuthSession.user_id == PROVIDER.c.id)
        .where(IS_CURRENT_SESSION)
    )


async def fetch_page_json(
    connection: AsyncConnection,
    statement: PageStatement,
    page_query: PageQuery,
    *,
    claims: TokenClaims,
    required_role: Role,
) -> str:
    """Return the text for `Page.from_json`. Raise unless `claims` is a session of that role."""
    parameters = {"provider_id": claims.user_id, "auth_session_id": claims.auth_session_id}
    result = await connection.execute(statement, parameters | page_query.build_parameters())
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError
    role, page_json = row
    check_role(role, required_role)
    return page_json
