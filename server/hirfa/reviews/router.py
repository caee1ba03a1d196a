from fastapi import APIRouter, Depends, status

from hirfa.auth.dependencies import CurrentClient, authenticate_request
from hirfa.dependencies import DatabaseSession, PathId
from hirfa.pagination import Pagination
from hirfa.reviews import service
from hirfa.reviews.schemas import PublicReview, PublicReviewPage, ReviewInput

router = APIRouter(tags=["reviews"])


@router.post("/reviews", status_code=status.HTTP_201_CREATED)
async def create_review(
    body: ReviewInput, session: DatabaseSession, client: CurrentClient
) -> PublicReview:
    return PublicReview.model_validate(await service.create_review(session, body, client=client))


@router.get("/pros/{id}/reviews", dependencies=[Depends(authenticate_request)])
async def list_pro_reviews(
    pro_id: PathId, session: DatabaseSession, page_query: Pagination
) -> PublicReviewPage:
    reviews = await service.list_pro_reviews(session, page_query, pro_id=pro_id)
    return PublicReviewPage.from_rows(reviews, page_query)
