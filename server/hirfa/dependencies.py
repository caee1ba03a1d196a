"""Dependencies of every router. They are `async` so that FastAPI uses no worker thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path, Request
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.config import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
# With scope="function" the commit happens before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
PathId = Annotated[UUID, Path(alias="id")]
IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=100, pattern=r"^[!-~]+$")
]
