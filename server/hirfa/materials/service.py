"""A requester's own material requests: posting, editing, reading and locking."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from hirfa.clock import check_date_not_past, get_current_time
from hirfa.config import Settings
from hirfa.errors import ConflictError, ErrorCode, NotFoundError
from hirfa.materials.models import MaterialRequest, RequestStatus
from hirfa.materials.schemas import MaterialRequestInput, OwnerRequest
from hirfa.media.attachments import attach_media, detach_unused_media
from hirfa.notifications.models import EventType
from hirfa.notifications.service import build_request_notice
from hirfa.pagination import PageQuery, fetch_page
from hirfa.realtime.messages import NewWorkEvent, publish_message
from hirfa.replies.models import ReplyStatus, ShopReply
from hirfa.users.locking import lock_user

MAX_OPEN_REQUESTS = 10
REQUEST_LIFETIME = timedelta(days=7)


async def create_request(
    session: AsyncSession,
    body: MaterialRequestInput,
    *,
    requester_id: UUID,
    settings: Settings,
    idempotency_key: str | None = None,
) -> tuple[MaterialRequest, bool]:
    """Return the request and whether it is new. A repeated `idempotency_key` returns the first."""
    await lock_user(session, requester_id)
    if idempotency_key is not None:
        existing_request = await session.scalar(
            select(MaterialRequest).filter_by(
                requester_id=requester_id, idempotency_key=idempotency_key
            )
        )
        if existing_request is not None:
            return existing_request, False
    open_request_count = await session.execute(select_open_request_count(requester_id))
    if open_request_count.scalar_one() >= MAX_OPEN_REQUESTS:
        raise ConflictError(
            ErrorCode.OPEN_REQUEST_LIMIT_REACHED,
            f"A user has at most {MAX_OPEN_REQUESTS} open material requests",
        )

    request = MaterialRequest(
        requester_id=requester_id,
        idempotency_key=idempotency_key,
        currency=settings.currency,
        created_at=get_current_time(),
    )
    request.expires_at = request.created_at + REQUEST_LIFETIME
    await apply_request_input(session, request, body, settings)
    session.add(request)
    await session.flush()
    notice = build_request_notice(request, EventType.REQUEST_CREATED)
    event = NewWorkEvent(notice=notice, trade=None, lat=request.approx_lat, lng=request.approx_lng)
    await publish_message(session, event)
    return request, True


async def update_request(
    session: AsyncSession,
    body: MaterialRequestInput,
    *,
    request_id: UUID,
    requester_id: UUID,
    settings: Settings,
) -> None:
    await lock_user(session, requester_id)
    request = await lock_owner_request(session, request_id=request_id, requester_id=requester_id)
    check_request_open(request)
    if request.reply_count > 0:
        raise ConflictError(
            ErrorCode.REQUEST_HAS_REPLIES, "A request that has replies cannot be edited"
        )

    previous_keys = request.photo_keys
    await apply_request_input(session, request, body, settings)
    await detach_unused_media(session, previous_keys, owner_id=requester_id)


async def apply_request_input(
    session: AsyncSession, request: MaterialRequest, body: MaterialRequestInput, settings: Settings
) -> None:
    check_date_not_past(body.needed_by, time_zone=settings.time_zone, field="neededBy")
    await attach_media(session, body.photo_keys, owner_id=request.requester_id, field="photoKeys")

    request.items = [item.model_dump(mode="json") for item in body.items]
    request.photo_keys = body.photo_keys
    request.needed_by = body.needed_by
    request.set_location(body)


async def get_owner_request(
    session: AsyncSession, *, request_id: UUID, requester_id: UUID
) -> OwnerRequest:
    statement = select_owner_requests(requester_id).where(MaterialRequest.id == request_id)
    request = await session.scalar(statement)
    if request is None:
        raise NotFoundError("Material request")
    return OwnerRequest.model_validate(request)


async def list_owner_requests(
    session: AsyncSession, page_query: PageQuery, *, requester_id: UUID
) -> Sequence[MaterialRequest]:
    statement = select_owner_requests(requester_id)
    return await fetch_page(session, statement, MaterialRequest, page_query)


def select_owner_requests(requester_id: UUID) -> Select[MaterialRequest]:
    lowest_price = select(func.min(ShopReply.total_price)).where(
        ShopReply.request_id == MaterialRequest.id, ShopReply.status != ReplyStatus.WITHDRAWN
    )
    accepted_price = select(ShopReply.total_price).where(
        ShopReply.id == MaterialRequest.accepted_reply_id
    )
    return (
        select(MaterialRequest)
        .where(MaterialRequest.requester_id == requester_id)
        .options(
            with_expression(MaterialRequest.lowest_price, lowest_price.scalar_subquery()),
            with_expression(MaterialRequest.accepted_price, accepted_price.scalar_subquery()),
        )
        .execution_options(populate_existing=True)
    )


def select_open_request_count(requester_id: UUID) -> Select[int]:
    return select(func.count()).where(
        MaterialRequest.requester_id == requester_id,
        MaterialRequest.effective_status == RequestStatus.OPEN,
    )


def select_requests_for_update(*filters: ColumnElement[bool]) -> Select[MaterialRequest]:
    """Every change to a request or to its replies takes this row lock first."""
    return (
        select(MaterialRequest)
        .where(*filters)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_request(session: AsyncSession, *filters: ColumnElement[bool]) -> MaterialRequest:
    request = await session.scalar(select_requests_for_update(*filters))
    if request is None:
        raise NotFoundError("Material request")
    return request


async def lock_owner_request(
    session: AsyncSession, *, request_id: UUID, requester_id: UUID
) -> MaterialRequest:
    return await lock_request(
        session, MaterialRequest.id == request_id, MaterialRequest.requester_id == requester_id
    )


def check_request_open(request: MaterialRequest) -> None:
    if request.status is RequestStatus.ACCEPTED:
        raise ConflictError(
            ErrorCode.REQUEST_ALREADY_ACCEPTED, "A reply to this request has already been accepted"
        )
    if request.effective_status is not RequestStatus.OPEN:
        raise ConflictError(
            ErrorCode.REQUEST_NOT_OPEN,
            f"Request {request.id} has status '{request.effective_status}', expected 'open'",
        )
