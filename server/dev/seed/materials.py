"""Replays a material request through the services, from posting to its final status."""

from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.records import Record
from hirfa.materials.lifecycle import accept_reply, close_request, expire_requests
from hirfa.materials.models import MaterialRequest, RequestStatus
from hirfa.materials.schemas import MaterialRequestInput
from hirfa.materials.service import REQUEST_LIFETIME, create_request
from hirfa.replies.models import ReplyStatus, ShopReply
from hirfa.replies.schemas import ReplyInput
from hirfa.replies.service import send_reply, withdraw_reply


async def seed_request(context: SeedContext, record: Record) -> None:
    age = timedelta(**record["age"])
    context.rewind_clock(age)
    request = await post_request(context, record)
    reply_records = record.get("replies", [])
    replies = [await post_reply(context, request, reply_record) for reply_record in reply_records]
    for reply, reply_record in zip(replies, reply_records, strict=True):
        await apply_reply_status(context, request, reply, reply_record.get("status"))
    if record.get("status") == RequestStatus.CLOSED:
        await close_request(
            context.session, request_id=request.id, requester_id=request.requester_id
        )

    # Backdated last, because the services reject a past `needed_by` or `expires_at`.
    request.needed_by -= timedelta(days=age.days)
    request.expires_at = request.created_at + REQUEST_LIFETIME
    if record.get("status") == RequestStatus.EXPIRED:
        context.simulated_time = request.expires_at
        await expire_requests(context.session)


async def post_request(context: SeedContext, record: Record) -> MaterialRequest:
    requester = context.users[record["requester"]]
    body = MaterialRequestInput(
        items=record["items"],
        needed_by=context.get_future_date(record["needed_in_days"]),
        photo_keys=await context.upload_photos(record, requester),
        **context.locations[record["requester"]].model_dump(),
    )
    request, _ = await create_request(
        context.session, body, requester_id=requester.id, settings=context.settings
    )
    return request


async def post_reply(context: SeedContext, request: MaterialRequest, record: Record) -> ShopReply:
    context.advance_clock()
    shop = context.users[record["shop"]]
    return await send_reply(context.session, ReplyInput(**record), request_id=request.id, shop=shop)


async def apply_reply_status(
    context: SeedContext, request: MaterialRequest, reply: ShopReply, status: str | None
) -> None:
    context.advance_clock()
    if status == ReplyStatus.WITHDRAWN:
        await withdraw_reply(context.session, reply_id=reply.id, shop_id=reply.shop_id)
    elif status == ReplyStatus.ACCEPTED:
        await accept_reply(
            context.session,
            request_id=request.id,
            reply_id=reply.id,
            requester_id=request.requester_id,
        )
