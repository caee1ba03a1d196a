"""Fixtures on a uniquely named database, on the PostgreSQL server of `DATABASE_URL`."""

import os
import shutil
from contextlib import AsyncExitStack
from functools import partial

import pytest

from dev.databases import migrate_database
from dev.otp_sender import LoggingOtpSender
from hirfa.app import create_app
from hirfa.config import Settings
from hirfa.database import open_connection
from hirfa.realtime.push import SocketPushService
from hirfa.scheduler import run_scheduled_tasks
from tests.support.api_client import ApiClient
from tests.support.databases import (
    create_temporary_database,
    delete_all_rows,
    wait_for_blocked_transactions,
)
from tests.support.factory import Factory
from tests.support.scenario import Scenario
from tests.support.server_process import build_environment
from tests.support.sign_in import SignInFlow
from tests.support.smtp import run_smtp_listener
from tests.support.sockets import connect_socket, serve_app


@pytest.fixture(scope="session", autouse=True)
def default_environment():
    """Hide the developer's own `HIRFA_` settings from the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in [name for name in os.environ if name.startswith("HIRFA_")]:
            monkeypatch.delenv(name)
        yield


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        await migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-0123456789-abcdefghijklm",
        media_directory=tmp_path_factory.mktemp("media"),
        database_pool_size=5,
    )


@pytest.fixture(scope="session")
def otp_sender():
    return LoggingOtpSender()


@pytest.fixture(scope="session")
async def app(settings, otp_sender):
    """The application without its lifespan: no listener and no scheduler run."""
    app = create_app(settings, otp_sender, SocketPushService())
    yield app
    await app.state.engine.dispose()


@pytest.fixture
async def empty_database(app, settings):
    await delete_all_rows(app.state.session_factory)
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()


@pytest.fixture
async def session(app, empty_database):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
async def wait_until_blocked(database_url):
    """Return a function that waits until `transaction_count` transactions wait for a lock."""
    connection = await open_connection(database_url)
    yield partial(wait_for_blocked_transactions, connection)
    await connection.close()


@pytest.fixture
def run_tasks(app):
    return partial(run_scheduled_tasks, app.state.session_factory, app.state.storage)


@pytest.fixture
async def smtp_listener():
    async with run_smtp_listener() as listener:
        yield listener


@pytest.fixture
def production_environment(monkeypatch, settings, smtp_listener):
    for name, value in build_environment(settings, smtp_listener).items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def api_client(app, empty_database):
    return ApiClient.for_app(app)


@pytest.fixture
def factory(app, api_client):
    return Factory(app, api_client)


@pytest.fixture
def sign_in_flow(api_client, otp_sender):
    return SignInFlow(api_client, otp_sender)


@pytest.fixture
async def build_app(settings, otp_sender, empty_database):
    """Return a function that builds another application on the same database."""
    async with AsyncExitStack() as exit_stack:

        def build_configured_app(*, otp_sender=otp_sender, **overrides):
            app = create_app(settings.model_copy(update=overrides), otp_sender, SocketPushService())
            exit_stack.push_async_callback(app.state.engine.dispose)
            return app

        yield build_configured_app


@pytest.fixture
async def live_server(build_app):
    """The `host:port` of a server that shares only the database and media with `app`."""
    async with serve_app(build_app()) as address:
        yield address


@pytest.fixture
async def open_socket(live_server):
    """Return a function that connects to `live_server` and, given a user, awaits `ready`."""
    async with AsyncExitStack() as exit_stack:

        async def open_client(user=None):
            return await exit_stack.enter_async_context(connect_socket(live_server, user))

        yield open_client


@pytest.fixture
async def client(factory):
    return await factory.create_client()


@pytest.fixture
async def pro(factory):
    """A plumber with a 10 km radius, 4 km from `job`."""
    return await factory.create_pro()


@pytest.fixture
async def shop(factory):
    """A shop with a 10 km radius, 3 km from `material_request`."""
    return await factory.create_shop()


@pytest.fixture
async def job(factory, client):
    return await factory.create_job(client)


@pytest.fixture
async def quote(factory, job, pro):
    return await factory.create_quote(job, pro)


@pytest.fixture
async def material_request(factory, client):
    return await factory.create_request(client)


@pytest.fixture
async def reply(factory, material_request, shop):
    return await factory.create_reply(material_request, shop)


@pytest.fixture(scope="module")
async def scenario(app):
    """Shared by a module's tests, which therefore must not use `empty_database`."""
    scenario = Scenario(app)
    await scenario.create_users()
    await scenario.create_resources()
    return scenario
