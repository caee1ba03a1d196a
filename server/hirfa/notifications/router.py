from fastapi import APIRouter, status

from hirfa.auth.dependencies import CurrentAuthSession
from hirfa.dependencies import DatabaseSession
from hirfa.notifications import service
from hirfa.notifications.schemas import StoredNotificationPage
from hirfa.pagination import Pagination

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: DatabaseSession, auth_session: CurrentAuthSession, page_query: Pagination
) -> StoredNotificationPage:
    rows = await service.list_notifications(session, page_query, user_id=auth_session.user_id)
    return StoredNotificationPage.from_rows(rows, page_query)


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    session: DatabaseSession, auth_session: CurrentAuthSession
) -> None:
    await service.mark_notifications_read(session, user_id=auth_session.user_id)
