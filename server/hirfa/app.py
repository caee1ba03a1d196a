"""Builds the application from its settings and injected services."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from hirfa.api import create_api
from hirfa.auth.otp_sender import OtpSender
from hirfa.config import Settings
from hirfa.database import create_database_engine, create_session_factory
from hirfa.media.storage import MediaStorage
from hirfa.realtime.hub import SocketHub
from hirfa.realtime.listener import run_listener
from hirfa.realtime.push import PushService
from hirfa.scheduler import run_scheduler


def create_app(settings: Settings, otp_sender: OtpSender, push_service: PushService) -> FastAPI:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    session_factory = create_session_factory(engine)
    storage = MediaStorage(settings.media_directory)
    socket_hub = SocketHub(session_factory, push_service)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            listener = task_group.create_task(run_listener(settings.database_url, socket_hub))
            scheduler = task_group.create_task(run_scheduler(session_factory, storage))
            yield
            listener.cancel()
            scheduler.cancel()
        await engine.dispose()

    app = create_api(lifespan)
    app.state.settings = settings
    app.state.engine = engine
    app.state.autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    app.state.session_factory = session_factory
    app.state.storage = storage
    app.state.otp_sender = otp_sender
    app.state.socket_hub = socket_hub
    return app
