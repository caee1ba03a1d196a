from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from hirfa.notifications.models import EventType
from hirfa.pagination import Page
from hirfa.schemas import ResponseModel


class Notice(ResponseModel):
    """The parameters of a notification's translated text. None is a name or a contact detail."""

    type: EventType
    job_id: UUID | None = None
    request_id: UUID | None = None
    subject: str
    amount: Annotated[Decimal, PlainSerializer(float, float, when_used="json")] | None = None
    currency: str | None = None
    stars: int | None = None


class StoredNotification(Notice):
    """`subject` is the job's title or the name of the request's first item."""

    id: UUID
    created_at: datetime
    is_read: bool


class StoredNotificationPage(Page[StoredNotification]):
    pass
