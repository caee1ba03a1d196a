"""The only code that returns a phone number or address to the other party of a request."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.contacts import ContactReveal, reveal_contact
from hirfa.errors import NotFoundError
from hirfa.materials.models import MaterialRequest, RequestStatus
from hirfa.replies.models import ShopReply


async def get_request_contact(
    session: AsyncSession, *, request_id: UUID, user_id: UUID
) -> ContactReveal:
    result = await session.execute(
        select(MaterialRequest, ShopReply.shop_id)
        .join(ShopReply, ShopReply.id == MaterialRequest.accepted_reply_id)
        .where(
            MaterialRequest.id == request_id,
            MaterialRequest.status == RequestStatus.ACCEPTED,
            or_(MaterialRequest.requester_id == user_id, ShopReply.shop_id == user_id),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Contact")

    request, accepted_shop_id = row
    if user_id == request.requester_id:
        return await reveal_contact(session, accepted_shop_id, request_id=request.id)
    return await reveal_contact(
        session, request.requester_id, request_id=request.id, location=request
    )
