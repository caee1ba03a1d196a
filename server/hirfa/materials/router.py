from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, status

from hirfa.auth.dependencies import (
    CurrentAuthSession,
    CurrentRequester,
    CurrentShop,
    SignedTokenClaims,
)
from hirfa.contacts import ContactReveal
from hirfa.dependencies import AppSettings, DatabaseSession, IdempotencyKey, PathId, ReadConnection
from hirfa.materials import contact, inbox, lifecycle, service
from hirfa.materials.schemas import (
    AcceptInput,
    InboxRequest,
    InboxRequestPage,
    MaterialRequestInput,
    OwnerRequest,
    OwnerRequestPage,
)
from hirfa.pagination import Pagination

router = APIRouter(tags=["materials"])


@router.get("/inbox")
async def list_inbox_requests(
    claims: SignedTokenClaims, connection: ReadConnection, page_query: Pagination
) -> InboxRequestPage:
    return await inbox.list_inbox_requests(connection, page_query, claims=claims)


@router.get("/inbox/{requestId}")
async def get_inbox_request(
    request_id: Annotated[UUID, Path(alias="requestId")],
    session: DatabaseSession,
    shop: CurrentShop,
) -> InboxRequest:
    return await inbox.get_inbox_request(session, request_id=request_id, shop=shop)


@router.post(
    "/requests",
    status_code=status.HTTP_201_CREATED,
    responses={200: {"model": OwnerRequest, "description": "Repeated Idempotency-Key"}},
)
async def create_request(
    body: MaterialRequestInput,
    response: Response,
    session: DatabaseSession,
    user: CurrentRequester,
    settings: AppSettings,
    idempotency_key: IdempotencyKey = None,
) -> OwnerRequest:
    request, is_created = await service.create_request(
        session, body, requester_id=user.id, settings=settings, idempotency_key=idempotency_key
    )
    if not is_created:
        response.status_code = status.HTTP_200_OK
    return await service.get_owner_request(session, request_id=request.id, requester_id=user.id)


@router.get("/requests")
async def list_requests(
    session: DatabaseSession, user: CurrentRequester, page_query: Pagination
) -> OwnerRequestPage:
    requests = await service.list_owner_requests(session, page_query, requester_id=user.id)
    return OwnerRequestPage.from_rows(requests, page_query)


@router.get("/requests/{id}")
async def get_request(
    request_id: PathId, session: DatabaseSession, user: CurrentRequester
) -> OwnerRequest:
    return await service.get_owner_request(session, request_id=request_id, requester_id=user.id)


@router.put("/requests/{id}")
async def update_request(
    request_id: PathId,
    body: MaterialRequestInput,
    session: DatabaseSession,
    user: CurrentRequester,
    settings: AppSettings,
) -> OwnerRequest:
    await service.update_request(
        session, body, request_id=request_id, requester_id=user.id, settings=settings
    )
    return await service.get_owner_request(session, request_id=request_id, requester_id=user.id)


@router.post("/requests/{id}/accept")
async def accept_reply(
    request_id: PathId, body: AcceptInput, session: DatabaseSession, user: CurrentRequester
) -> OwnerRequest:
    await lifecycle.accept_reply(
        session, request_id=request_id, reply_id=body.reply_id, requester_id=user.id
    )
    return await service.get_owner_request(session, request_id=request_id, requester_id=user.id)


@router.post("/requests/{id}/close")
async def close_request(
    request_id: PathId, session: DatabaseSession, user: CurrentRequester
) -> OwnerRequest:
    await lifecycle.close_request(session, request_id=request_id, requester_id=user.id)
    return await service.get_owner_request(session, request_id=request_id, requester_id=user.id)


@router.get("/requests/{id}/contact")
async def get_request_contact(
    request_id: PathId, session: DatabaseSession, auth_session: CurrentAuthSession
) -> ContactReveal:
    return await contact.get_request_contact(
        session, request_id=request_id, user_id=auth_session.user_id
    )
