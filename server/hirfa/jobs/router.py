from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, status

from hirfa.auth.dependencies import (
    CurrentAuthSession,
    CurrentClient,
    CurrentPro,
    SignedTokenClaims,
)
from hirfa.contacts import ContactReveal
from hirfa.dependencies import AppSettings, DatabaseSession, IdempotencyKey, PathId, ReadConnection
from hirfa.jobs import contact, feed, lifecycle, service
from hirfa.jobs.schemas import FeedJob, FeedJobPage, HireInput, JobInput, OwnerJob, OwnerJobPage
from hirfa.pagination import Pagination

router = APIRouter(tags=["jobs"])


@router.get("/feed")
async def list_feed_jobs(
    claims: SignedTokenClaims, connection: ReadConnection, page_query: Pagination
) -> FeedJobPage:
    return await feed.list_feed_jobs(connection, page_query, claims=claims)


@router.get("/feed/{jobId}")
async def get_feed_job(
    job_id: Annotated[UUID, Path(alias="jobId")], session: DatabaseSession, pro: CurrentPro
) -> FeedJob:
    return await feed.get_feed_job(session, job_id=job_id, pro=pro)


@router.post(
    "/jobs",
    status_code=status.HTTP_201_CREATED,
    responses={200: {"model": OwnerJob, "description": "Repeated Idempotency-Key"}},
)
async def create_job(
    body: JobInput,
    response: Response,
    session: DatabaseSession,
    client: CurrentClient,
    settings: AppSettings,
    idempotency_key: IdempotencyKey = None,
) -> OwnerJob:
    job, is_created = await service.create_job(
        session, body, client_id=client.id, settings=settings, idempotency_key=idempotency_key
    )
    if not is_created:
        response.status_code = status.HTTP_200_OK
    return await service.get_owner_job(session, job_id=job.id, client_id=client.id)


@router.get("/jobs")
async def list_jobs(
    session: DatabaseSession, client: CurrentClient, page_query: Pagination
) -> OwnerJobPage:
    jobs = await service.list_owner_jobs(session, page_query, client_id=client.id)
    return OwnerJobPage.from_rows(jobs, page_query)


@router.get("/jobs/{id}")
async def get_job(job_id: PathId, session: DatabaseSession, client: CurrentClient) -> OwnerJob:
    return await service.get_owner_job(session, job_id=job_id, client_id=client.id)


@router.put("/jobs/{id}")
async def update_job(
    job_id: PathId, body: JobInput, session: DatabaseSession, client: CurrentClient
) -> OwnerJob:
    await service.update_job(session, body, job_id=job_id, client_id=client.id)
    return await service.get_owner_job(session, job_id=job_id, client_id=client.id)


@router.post("/jobs/{id}/hire")
async def hire_quote(
    job_id: PathId, body: HireInput, session: DatabaseSession, client: CurrentClient
) -> OwnerJob:
    await lifecycle.hire_quote(session, job_id=job_id, quote_id=body.quote_id, client_id=client.id)
    return await service.get_owner_job(session, job_id=job_id, client_id=client.id)


@router.post("/jobs/{id}/cancel")
async def cancel_job(job_id: PathId, session: DatabaseSession, client: CurrentClient) -> OwnerJob:
    await lifecycle.cancel_job(session, job_id=job_id, client_id=client.id)
    return await service.get_owner_job(session, job_id=job_id, client_id=client.id)


@router.post("/jobs/{id}/complete")
async def complete_job(job_id: PathId, session: DatabaseSession, client: CurrentClient) -> OwnerJob:
    await lifecycle.complete_job(session, job_id=job_id, client_id=client.id)
    return await service.get_owner_job(session, job_id=job_id, client_id=client.id)


@router.get("/jobs/{id}/contact")
async def get_job_contact(
    job_id: PathId, session: DatabaseSession, auth_session: CurrentAuthSession
) -> ContactReveal:
    return await contact.get_job_contact(session, job_id=job_id, user_id=auth_session.user_id)
