"""A pro's view of jobs. It selects public columns only and measures to approximate coordinates.

The statements are built once: building them takes longer than PostgreSQL takes to run them.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Select, and_, any_, bindparam, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from hirfa.auth.sessions import TokenClaims
from hirfa.errors import NotFoundError
from hirfa.geo import build_area_filter, build_distance_column
from hirfa.jobs.models import HAS_OPEN_STATUS, Job
from hirfa.jobs.schemas import FeedJob, FeedJobPage
from hirfa.pagination import ROW_LIMIT, PageQuery, paginate_statement
from hirfa.quotes.models import Quote, QuoteStatus
from hirfa.users.models import Role, User
from hirfa.users.providers import PROVIDER, build_page_statement, fetch_page_json

IS_IN_SERVICE_AREA = build_area_filter(PROVIDER, Job.approx_lat, Job.approx_lng)
IS_OWN_QUOTE = and_(Quote.job_id == Job.id, Quote.pro_id == PROVIDER.c.id)


def select_public_columns() -> Select[*tuple[Any, ...]]:
    my_quote = (
        select(Quote.__table__, Quote.effective_status.label("effective_status"))
        .where(IS_OWN_QUOTE, Quote.status != QuoteStatus.WITHDRAWN)
        .correlate(Job, PROVIDER)
        .subquery("my_quote")
    )
    return select(
        Job.id,
        Job.trade,
        Job.title,
        Job.description,
        Job.photo_keys,
        Job.voice_key,
        Job.voice_duration_seconds,
        Job.budget_min,
        Job.budget_max,
        Job.currency,
        Job.urgency,
        Job.effective_status.label("effective_status"),
        Job.quote_count,
        Job.created_at,
        Job.expires_at,
        Job.approx_lat,
        Job.approx_lng,
        Job.district,
        func.cardinality(Job.photo_keys).label("photo_count"),
        build_distance_column(
            PROVIDER.c.base_lat, PROVIDER.c.base_lng, Job.approx_lat, Job.approx_lng
        ).label("distance_km"),
        select(func.to_json(my_quote.table_valued(), type_=JSON)).label("my_quote"),
    )


def build_list_statement() -> Select[*tuple[Any, ...]]:
    """Take one page of ids per trade from `ix_jobs_feed`, merge them, then read only that page."""
    trades = func.unnest(PROVIDER.c.trades).table_valued("trade").render_derived("trades")
    matching_jobs = select(Job.id, Job.created_at).where(
        HAS_OPEN_STATUS,
        Job.trade == trades.c.trade,
        Job.expires_at > func.now(),
        IS_IN_SERVICE_AREA,
    )
    trade_page = (
        paginate_statement(matching_jobs, Job).correlate(trades, PROVIDER).lateral("trade_page")
    )
    page = (
        select(trade_page.c.id)
        .join_from(trades, trade_page, true())
        .order_by(trade_page.c.created_at.desc(), trade_page.c.id.desc())
        .limit(ROW_LIMIT)
        .correlate(PROVIDER)
        .subquery("page")
    )
    return (
        select_public_columns()
        .join(page, page.c.id == Job.id)
        .order_by(Job.created_at.desc(), Job.id.desc())
    )


def build_detail_statement() -> Select[*tuple[Any, ...]]:
    is_matching = and_(Job.trade == any_(PROVIDER.c.trades), IS_IN_SERVICE_AREA)
    own_quote = select(Quote.id).where(IS_OWN_QUOTE)
    return (
        select_public_columns()
        .join_from(Job, PROVIDER, true())
        .where(Job.id == bindparam("job_id"), or_(is_matching, own_quote.exists()))
    )


LIST_STATEMENT = build_page_statement(build_list_statement())
DETAIL_STATEMENT = build_detail_statement()


async def list_feed_jobs(
    connection: AsyncConnection, page_query: PageQuery, *, claims: TokenClaims
) -> FeedJobPage:
    page_json = await fetch_page_json(
        connection, LIST_STATEMENT, page_query, claims=claims, required_role=Role.PRO
    )
    return FeedJobPage.from_json(page_json, page_query)


async def get_feed_job(session: AsyncSession, *, job_id: UUID, pro: User) -> FeedJob:
    """Return a job that matches the pro's trades and radius, or that they have quoted on."""
    parameters = {"provider_id": pro.id, "job_id": job_id}
    result = await session.execute(DETAIL_STATEMENT, parameters)
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Job")
    return FeedJob.model_validate(row)
