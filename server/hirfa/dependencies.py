"""Dependencies of every router. They are `async` so that FastAPI uses no worker thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from hirfa.config import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


async def get_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    """Skip the ORM session and the `BEGIN` and `COMMIT` round trips, for a route that only reads.

    At the isolation level `READ COMMITTED`, a transaction would not change what it reads.
    """
    async with request.app.state.autocommit_engine.connect() as connection:
        yield connection


AppSettings = Annotated[Settings, Depends(get_settings)]
# With scope="function" the commit happens before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
ReadConnection = Annotated[AsyncConnection, Depends(get_read_connection, scope="function")]
PathId = Annotated[UUID, Path(alias="id")]
IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=100, pattern=r"^[!-~]+$")
]
