"""A list request runs the same number of SQL statements, however many rows it returns."""

from collections.abc import Callable
from dataclasses import dataclass

import pytest
from sqlalchemy import event

from hirfa.pagination import MAX_PAGE_SIZE
from tests.support.api_client import SignedInUser


@dataclass(frozen=True)
class ListCase:
    """`add_row` gives each row related rows of its own, so that a lazy load would run per row."""

    user: SignedInUser
    add_row: Callable
    path_id: str | None = None


async def build_feed_case(factory):
    pro = await factory.create_pro()

    async def add_row():
        await factory.create_quote(await factory.create_job(), pro)

    return ListCase(pro, add_row)


async def build_jobs_case(factory):
    client = await factory.create_client()
    pro = await factory.create_pro()

    async def add_row():
        await create_reviewed_job(factory, client, pro)

    return ListCase(client, add_row)


async def build_job_quotes_case(factory):
    job = await factory.create_job()
    return ListCase(job.owner, lambda: factory.create_quote(job), job.id)


async def build_reviews_case(factory):
    pro = await factory.create_pro()

    async def add_row():
        await create_reviewed_job(factory, await factory.create_client(), pro)

    return ListCase(await factory.create_client(), add_row, pro.id)


async def build_inbox_case(factory):
    shop = await factory.create_shop()

    async def add_row():
        await factory.create_reply(await factory.create_request(), shop)

    return ListCase(shop, add_row)


async def build_requests_case(factory):
    client = await factory.create_client()
    shop = await factory.create_shop()

    async def add_row():
        request = await factory.create_request(client)
        await factory.accept_reply(request, await factory.create_reply(request, shop))

    return ListCase(client, add_row)


async def build_request_replies_case(factory):
    request = await factory.create_request()
    return ListCase(request.owner, lambda: factory.create_reply(request), request.id)


async def create_reviewed_job(factory, client, pro):
    job = await factory.create_job(client)
    await factory.complete_job(job, await factory.create_quote(job, pro))
    await factory.create_review(job)


CASE_BUILDERS = {
    "/feed": build_feed_case,
    "/quotes": build_feed_case,
    "/jobs": build_jobs_case,
    "/jobs/{id}/quotes": build_job_quotes_case,
    "/pros/{id}/reviews": build_reviews_case,
    "/inbox": build_inbox_case,
    "/replies": build_inbox_case,
    "/requests": build_requests_case,
    "/requests/{id}/replies": build_request_replies_case,
    "/notifications": build_request_replies_case,
}


@pytest.fixture
def count_statements(app, api_client):
    """Return a function that requests a list and returns the number of statements it ran."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    async def count_list_statements(path, case, *, expected_row_count):
        statements.clear()
        items = await api_client.get_items(
            path.format(id=case.path_id), params={"limit": MAX_PAGE_SIZE}, user=case.user
        )
        assert len(items) == expected_row_count
        return len(statements)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield count_list_statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("path", CASE_BUILDERS)
async def test_statement_count_is_equal_for_one_row_and_a_full_page(
    factory, count_statements, record_testsuite_property, path
):
    case = await CASE_BUILDERS[path](factory)
    await case.add_row()
    single_row_count = await count_statements(path, case, expected_row_count=1)
    for _ in range(MAX_PAGE_SIZE - 1):
        await case.add_row()

    full_page_count = await count_statements(path, case, expected_row_count=MAX_PAGE_SIZE)

    # The benchmark prints this property.
    record_testsuite_property(f"GET {path}", f"{single_row_count} and {full_page_count}")
    assert full_page_count == single_row_count > 0


def test_every_list_route_has_a_case(app):
    list_paths = {
        path
        for path, operations in app.openapi()["paths"].items()
        if operations.get("get", {}).get("operationId", "").startswith("list_")
    }

    assert list_paths == set(CASE_BUILDERS)
