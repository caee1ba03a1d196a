from http import HTTPStatus

from fastapi import APIRouter

from hirfa.auth.dependencies import CurrentClient, CurrentPro
from hirfa.dependencies import AppSettings, DatabaseSession, PathId
from hirfa.pagination import Pagination
from hirfa.quotes import service
from hirfa.quotes.models import QuoteStatus
from hirfa.quotes.schemas import QuoteDetails, QuoteInput, QuoteWithJobPage, QuoteWithProPage

router = APIRouter(tags=["quotes"])


@router.post("/jobs/{id}/quotes", status_code=HTTPStatus.CREATED)
async def send_quote(
    job_id: PathId,
    body: QuoteInput,
    session: DatabaseSession,
    pro: CurrentPro,
    settings: AppSettings,
) -> QuoteDetails:
    quote = await service.send_quote(session, body, job_id=job_id, pro=pro, settings=settings)
    return QuoteDetails.model_validate(quote)


@router.get("/jobs/{id}/quotes")
async def list_job_quotes(
    job_id: PathId, session: DatabaseSession, client: CurrentClient
) -> QuoteWithProPage:
    quotes = await service.list_job_quotes(session, job_id=job_id, client_id=client.id)
    return QuoteWithProPage.model_validate({"items": quotes})


@router.get("/quotes")
async def list_own_quotes(
    session: DatabaseSession,
    pro: CurrentPro,
    page_query: Pagination,
    status: QuoteStatus | None = None,
) -> QuoteWithJobPage:
    quotes = await service.list_pro_quotes(session, page_query, pro_id=pro.id, status=status)
    return QuoteWithJobPage.from_rows(quotes, page_query)


@router.post("/quotes/{id}/withdraw")
async def withdraw_quote(
    quote_id: PathId, session: DatabaseSession, pro: CurrentPro
) -> QuoteDetails:
    quote = await service.withdraw_quote(session, quote_id=quote_id, pro_id=pro.id)
    return QuoteDetails.model_validate(quote)
