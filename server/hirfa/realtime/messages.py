"""Messages between server processes, sent through PostgreSQL's `NOTIFY`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.notifications.schemas import Notice
from hirfa.pros.models import Trade

CHANNEL_NAME = "hirfa_events"


class UserEvent(BaseModel):
    """An event for every socket of one user."""

    kind: Literal["user_event"] = "user_event"
    user_id: UUID
    notice: Notice
    has_push: bool = True


class NewWorkEvent(BaseModel):
    """A new job, or with `trade=None` a new material request, at its approximate coordinates.

    Each process matches it against its own sockets, so publishing does no work per recipient.
    """

    kind: Literal["new_work_event"] = "new_work_event"
    notice: Notice
    trade: Trade | None
    lat: float
    lng: float


class AccountChange(BaseModel):
    """The user's sessions, profile or preferences changed, so their sockets must reload them."""

    kind: Literal["account_change"] = "account_change"
    user_id: UUID


ChannelMessage = Annotated[UserEvent | NewWorkEvent | AccountChange, Field(discriminator="kind")]
message_adapter: TypeAdapter[ChannelMessage] = TypeAdapter(ChannelMessage)


async def publish_message(session: AsyncSession, message: ChannelMessage) -> None:
    """Deliver `message` to every process if, and when, the transaction commits."""
    await session.execute(select(func.pg_notify(CHANNEL_NAME, message.model_dump_json())))
