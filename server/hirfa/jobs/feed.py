"""A pro's view of jobs. It selects public columns only and measures to approximate coordinates.

The statements are built once: building them takes longer than PostgreSQL takes to run them.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, String, and_, any_, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hirfa.errors import NotFoundError
from hirfa.geo import build_area_filter, build_distance_column
from hirfa.jobs.models import HAS_OPEN_STATUS, Job
from hirfa.jobs.schemas import FeedJob
from hirfa.pagination import ROW_LIMIT, PageQuery, paginate_statement
from hirfa.quotes.models import Quote, QuoteStatus
from hirfa.users.models import User

TRADES = bindparam("trades", type_=ARRAY(String))
IS_IN_SERVICE_AREA = build_area_filter(Job.approx_lat, Job.approx_lng)


def select_public_columns() -> Select[*tuple[Any, ...]]:
    my_quote = aliased(Quote, name="my_quote")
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
        Job.effective_status,
        Job.quote_count,
        Job.created_at,
        Job.expires_at,
        Job.approx_lat,
        Job.approx_lng,
        Job.district,
        func.cardinality(Job.photo_keys).label("photo_count"),
        build_distance_column(Job.approx_lat, Job.approx_lng).label("distance_km"),
        my_quote,
    ).outerjoin_from(
        Job,
        my_quote,
        and_(
            my_quote.job_id == Job.id,
            my_quote.pro_id == bindparam("pro_id"),
            my_quote.status != QuoteStatus.WITHDRAWN,
        ),
    )


def build_list_statement() -> Select[*tuple[Any, ...]]:
    """Take one page of ids per trade from `ix_jobs_feed`, merge them, then read only that page."""
    trades = func.unnest(TRADES).table_valued("trade").render_derived("trades")
    matching_jobs = select(Job.id, Job.created_at).where(
        HAS_OPEN_STATUS,
        Job.trade == trades.c.trade,
        Job.expires_at > func.now(),
        IS_IN_SERVICE_AREA,
    )
    trade_page = paginate_statement(matching_jobs, Job).correlate(trades).lateral("trade_page")
    page = (
        select(trade_page.c.id)
        .join_from(trades, trade_page, true())
        .order_by(trade_page.c.created_at.desc(), trade_page.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery("page")
    )
    return (
        select_public_columns()
        .join(page, page.c.id == Job.id)
        .order_by(Job.created_at.desc(), Job.id.desc())
    )


def build_detail_statement() -> Select[*tuple[Any, ...]]:
    is_matching = and_(Job.trade == any_(TRADES), IS_IN_SERVICE_AREA)
    own_quote = select(Quote.id).where(Quote.job_id == Job.id, Quote.pro_id == bindparam("pro_id"))
    return select_public_columns().where(
        Job.id == bindparam("job_id"), or_(is_matching, own_quote.exists())
    )


LIST_STATEMENT = build_list_statement()
DETAIL_STATEMENT = build_detail_statement()


def build_pro_parameters(pro: User) -> dict[str, object]:
    return {"pro_id": pro.id, "trades": pro.trades, **pro.get_service_area().build_parameters()}


async def list_feed_jobs(
    session: AsyncSession, page_query: PageQuery, *, pro: User
) -> Sequence[Row[*tuple[Any, ...]]]:
    parameters = build_pro_parameters(pro) | page_query.build_parameters()
    result = await session.execute(LIST_STATEMENT, parameters)
    return result.all()


async def get_feed_job(session: AsyncSession, *, job_id: UUID, pro: User) -> FeedJob:
    """Return a job that matches the pro's trades and radius, or that they have quoted on."""
    result = await session.execute(DETAIL_STATEMENT, build_pro_parameters(pro) | {"job_id": job_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Job")
    return FeedJob.model_validate(row)
