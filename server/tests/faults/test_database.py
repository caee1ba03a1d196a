"""Terminates the connections of one server to this test run's own database."""

from unittest.mock import patch

import pytest
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import replace_database_name
from tests.support.api_client import ApiClient, parse_error
from tests.support.sockets import serve_app

APPLICATION_NAME = "server_under_test"
DATABASE_UNAVAILABLE = (503, "database_unavailable")
# With a timeout, `pg_terminate_backend` returns only after the backend has exited.
TERMINATE_STATEMENT = text("""
    SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :application_name
""")


@pytest.fixture
async def live_server(build_app, database_url):
    """Overrides the shared fixture, to give the server's connections a name."""
    url = make_url(database_url).update_query_dict({"application_name": APPLICATION_NAME})
    app = build_app(database_url=url.render_as_string(hide_password=False))
    async with serve_app(app) as address:
        yield address


@pytest.fixture
async def server_client(live_server):
    async with ApiClient.connect(live_server) as api_client:
        yield api_client


@pytest.fixture
def terminate_connections(app):
    async def terminate_backends():
        async with app.state.session_factory() as session:
            await session.execute(TERMINATE_STATEMENT, {"application_name": APPLICATION_NAME})

    return terminate_backends


async def test_interrupted_hire_gives_503_and_changes_nothing(
    server_client, start_blocked_hire, terminate_connections, assert_job_not_hired
):
    hire = await start_blocked_hire(server_client)

    await terminate_connections()

    assert parse_error(await hire) == DATABASE_UNAVAILABLE
    await assert_job_not_hired()


async def test_pool_recovers_after_one_503(server_client, terminate_connections):
    await server_client.get_json("/health")

    await terminate_connections()

    assert parse_error(await server_client.get("/health")) == DATABASE_UNAVAILABLE
    assert (await server_client.get("/health")).status_code == 200


async def test_lost_listener_closes_sockets_with_1013(open_socket, terminate_connections, client):
    socket = await open_socket(client)

    await terminate_connections()

    assert await socket.wait_for_close_code() == 1013


async def test_listener_recovers(server_client, factory, open_socket, terminate_connections, job):
    previous_socket = await open_socket(job.owner)
    await terminate_connections()
    await previous_socket.wait_for_close_code()
    await server_client.get("/health")  # Discards the pool's terminated connections.

    socket = await open_socket(job.owner)
    await factory.create_quote(job)

    assert await socket.receive_message() == {"type": "quote.created", "jobId": job.id}


async def test_refused_connection_gives_503(build_app, database_url):
    missing_url = replace_database_name(database_url, f"{make_url(database_url).database}_missing")
    api_client = ApiClient.for_app(build_app(database_url=missing_url))

    assert parse_error(await api_client.get("/health")) == DATABASE_UNAVAILABLE


async def test_hire_is_not_acknowledged_if_its_commit_fails(api_client, job, quote):
    body = {"quoteId": quote.id}

    with patch.object(AsyncSession, "commit", side_effect=ConnectionResetError):
        response = await api_client.post(f"/jobs/{job.id}/hire", json=body, user=job.owner)

    assert parse_error(response) == DATABASE_UNAVAILABLE
