from http import HTTPStatus

from fastapi import APIRouter

from hirfa.auth.dependencies import CurrentRequester, CurrentShop
from hirfa.dependencies import DatabaseSession, PathId
from hirfa.pagination import Pagination
from hirfa.replies import service
from hirfa.replies.models import ReplyStatus
from hirfa.replies.schemas import ReplyDetails, ReplyInput, ReplyWithRequestPage, ReplyWithShopPage

router = APIRouter(tags=["replies"])


@router.post("/requests/{id}/replies", status_code=HTTPStatus.CREATED)
async def send_reply(
    request_id: PathId, body: ReplyInput, session: DatabaseSession, shop: CurrentShop
) -> ReplyDetails:
    reply = await service.send_reply(session, body, request_id=request_id, shop=shop)
    return ReplyDetails.model_validate(reply)


@router.get("/requests/{id}/replies")
async def list_request_replies(
    request_id: PathId, session: DatabaseSession, user: CurrentRequester
) -> ReplyWithShopPage:
    replies = await service.list_request_replies(
        session, request_id=request_id, requester_id=user.id
    )
    return ReplyWithShopPage.model_validate({"items": replies})


@router.get("/replies")
async def list_own_replies(
    session: DatabaseSession,
    shop: CurrentShop,
    page_query: Pagination,
    status: ReplyStatus | None = None,
) -> ReplyWithRequestPage:
    replies = await service.list_shop_replies(session, page_query, shop_id=shop.id, status=status)
    return ReplyWithRequestPage.from_rows(replies, page_query)


@router.post("/replies/{id}/withdraw")
async def withdraw_reply(
    reply_id: PathId, session: DatabaseSession, shop: CurrentShop
) -> ReplyDetails:
    reply = await service.withdraw_reply(session, reply_id=reply_id, shop_id=shop.id)
    return ReplyDetails.model_validate(reply)
