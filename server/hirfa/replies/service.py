from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hirfa.errors import ConflictError, ErrorCode, NotFoundError
from hirfa.materials.inbox import get_inbox_request
from hirfa.materials.models import MaterialRequest
from hirfa.materials.service import check_request_open, lock_request
from hirfa.money import check_amount_precision
from hirfa.notifications.models import EventType
from hirfa.notifications.service import build_request_notice, notify_users
from hirfa.pagination import PageQuery, fetch_page
from hirfa.replies.models import ReplyStatus, ShopReply
from hirfa.replies.schemas import ReplyInput
from hirfa.users.locking import lock_user
from hirfa.users.models import User


async def send_reply(
    session: AsyncSession, body: ReplyInput, *, request_id: UUID, shop: User
) -> ShopReply:
    """Create the shop's reply, replacing its previous one with a reply that has a new id."""
    await lock_user(session, shop.id)
    request = await lock_request(session, MaterialRequest.id == request_id)
    # Raises if the shop may not see the request.
    await get_inbox_request(session, request_id=request_id, shop=shop)
    check_request_open(request)
    check_amount_precision(body.total_price, currency=request.currency, field="totalPrice")

    reply = ShopReply(
        request_id=request.id,
        shop_id=shop.id,
        total_price=body.total_price,
        currency=request.currency,
        delivery_hours=body.delivery_hours,
        note=body.note or None,
    )
    await replace_reply(session, request, reply)
    notice = build_request_notice(request, EventType.REPLY_CREATED, amount=reply.total_price)
    await notify_users(session, [request.requester_id], notice)
    await session.refresh(reply)
    return reply


async def replace_reply(session: AsyncSession, request: MaterialRequest, reply: ShopReply) -> None:
    """Insert `reply`, after deleting the same shop's sent or withdrawn reply to `request`."""
    result = await session.execute(
        delete(ShopReply)
        .filter_by(request_id=request.id, shop_id=reply.shop_id)
        .returning(ShopReply.status, ShopReply.created_at)
    )
    previous_reply = result.one_or_none()
    if previous_reply is not None and previous_reply.status is ReplyStatus.SENT:
        # Replies are listed by `created_at`, so an edit keeps the shop's position.
        reply.created_at = previous_reply.created_at
    else:
        request.reply_count += 1
    session.add(reply)


async def withdraw_reply(session: AsyncSession, *, reply_id: UUID, shop_id: UUID) -> ShopReply:
    reply = await get_shop_reply(session, reply_id=reply_id, shop_id=shop_id)
    request = await lock_request(session, MaterialRequest.id == reply.request_id)
    # Read again after the row lock: a concurrent acceptance or edit may have changed the reply.
    reply = await get_shop_reply(session, reply_id=reply_id, shop_id=shop_id)
    if reply.effective_status is not ReplyStatus.SENT:
        raise ConflictError(
            ErrorCode.REPLY_UNAVAILABLE,
            f"Reply {reply_id} has status '{reply.effective_status}', expected 'sent'",
        )

    reply.status = ReplyStatus.WITHDRAWN
    request.reply_count -= 1
    notice = build_request_notice(request, EventType.REPLY_WITHDRAWN)
    await notify_users(session, [request.requester_id], notice)
    await session.refresh(reply)
    return reply


async def get_shop_reply(session: AsyncSession, *, reply_id: UUID, shop_id: UUID) -> ShopReply:
    reply = await session.get(ShopReply, reply_id, populate_existing=True)
    if reply is None or reply.shop_id != shop_id:
        raise NotFoundError("Reply")
    return reply


async def list_request_replies(
    session: AsyncSession, *, request_id: UUID, requester_id: UUID
) -> Sequence[ShopReply]:
    """Return every reply to the user's request that is not withdrawn, oldest first."""
    own_request = select(MaterialRequest.id).filter_by(id=request_id, requester_id=requester_id)
    if await session.scalar(own_request) is None:
        raise NotFoundError("Material request")
    replies = await session.scalars(
        select(ShopReply)
        .where(ShopReply.request_id == request_id, ShopReply.status != ReplyStatus.WITHDRAWN)
        .options(joinedload(ShopReply.shop))
        .order_by(ShopReply.created_at, ShopReply.shop_id)
    )
    return replies.all()


async def list_shop_replies(
    session: AsyncSession, page_query: PageQuery, *, shop_id: UUID, status: ReplyStatus | None
) -> Sequence[ShopReply]:
    statement = select(ShopReply).filter_by(shop_id=shop_id).options(joinedload(ShopReply.request))
    if status is not None:
        statement = statement.where(ShopReply.effective_status == status)
    return await fetch_page(session, statement, ShopReply, page_query)
