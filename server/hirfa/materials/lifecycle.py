"""Status transitions of a material request: acceptance, closing and expiry."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.errors import ConflictError, ErrorCode
from hirfa.materials.models import HAS_OPEN_STATUS, MaterialRequest, RequestStatus
from hirfa.materials.service import (
    check_request_open,
    lock_owner_request,
    select_requests_for_update,
)
from hirfa.notifications.models import EventType
from hirfa.notifications.service import build_request_notice, notify_users, sync_user_devices
from hirfa.replies.models import ReplyStatus, ShopReply

CLOSABLE_STATUSES = (RequestStatus.OPEN, RequestStatus.ACCEPTED)
EXPIRY_BATCH_SIZE = 500


async def accept_reply(
    session: AsyncSession, *, request_id: UUID, reply_id: UUID, requester_id: UUID
) -> None:
    request = await lock_owner_request(session, request_id=request_id, requester_id=requester_id)
    check_request_open(request)
    reply = await session.scalar(
        select(ShopReply).filter_by(id=reply_id, request_id=request.id, status=ReplyStatus.SENT)
    )
    if reply is None:
        raise ConflictError(
            ErrorCode.REPLY_UNAVAILABLE, f"Reply {reply_id} was withdrawn or replaced"
        )

    reply.status = ReplyStatus.ACCEPTED
    request.status = RequestStatus.ACCEPTED
    request.accepted_reply_id = reply.id
    notice = build_request_notice(request, EventType.REPLY_ACCEPTED, amount=reply.total_price)
    await notify_users(session, [reply.shop_id], notice)
    await sync_user_devices(session, requester_id, notice)
    await decline_sent_replies(session, request, EventType.REPLY_DECLINED)


async def close_request(session: AsyncSession, *, request_id: UUID, requester_id: UUID) -> None:
    request = await lock_owner_request(session, request_id=request_id, requester_id=requester_id)
    status = request.effective_status
    if status not in CLOSABLE_STATUSES:
        raise ConflictError(
            ErrorCode.REQUEST_NOT_OPEN,
            f"Request {request.id} has status '{status}', expected 'open' or 'accepted'",
        )
    await close_locked_request(session, request, closed_by_id=requester_id)
    notice = build_request_notice(request, EventType.REQUEST_CLOSED)
    await sync_user_devices(session, requester_id, notice)


async def close_locked_request(
    session: AsyncSession, request: MaterialRequest, *, closed_by_id: UUID
) -> None:
    """Close `request` and notify its parties, other than the user `closed_by_id`."""
    request.status = RequestStatus.CLOSED
    await decline_sent_replies(session, request, EventType.REQUEST_CLOSED)
    if request.accepted_reply_id is not None:
        reply = await session.get_one(ShopReply, request.accepted_reply_id)
        other_party_ids = {request.requester_id, reply.shop_id} - {closed_by_id}
        notice = build_request_notice(request, EventType.REQUEST_CLOSED)
        await notify_users(session, other_party_ids, notice)


async def expire_requests(session: AsyncSession) -> None:
    """Expire one batch of overdue requests. A locked row is skipped until the next run."""
    requests = await session.scalars(
        select_requests_for_update(HAS_OPEN_STATUS, MaterialRequest.expires_at <= func.now())
        .with_for_update(key_share=True, skip_locked=True)
        .limit(EXPIRY_BATCH_SIZE)
    )
    for request in requests:
        request.status = RequestStatus.EXPIRED
        notice = build_request_notice(request, EventType.REQUEST_EXPIRED)
        await notify_users(session, [request.requester_id], notice)
        await decline_sent_replies(session, request, EventType.REPLY_DECLINED)


async def decline_sent_replies(
    session: AsyncSession, request: MaterialRequest, event_type: EventType
) -> None:
    shop_ids = await session.scalars(
        update(ShopReply)
        .filter_by(request_id=request.id, status=ReplyStatus.SENT)
        .values(status=ReplyStatus.DECLINED)
        .returning(ShopReply.shop_id)
    )
    await notify_users(session, shop_ids, build_request_notice(request, event_type))
