"""Sends malformed input to every route, as an actor who is allowed to use the route."""

import json
from random import Random
from uuid import UUID

import pytest

from hirfa.api import create_api
from tests.support.api_client import list_invalid_fields, parse_error
from tests.support.media import build_image, read_sample
from tests.support.routes import (
    ALLOWED_ACTORS_BY_ROUTE,
    build_bodies_by_route,
    call_route,
    format_path,
    list_paths,
)

OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}
JSON_ROUTES = [
    route
    for route, operation in OPERATIONS_BY_ROUTE.items()
    if "requestBody" in operation and route != "POST /media"
]
PAGED_ROUTES = [
    route
    for route, operation in OPERATIONS_BY_ROUTE.items()
    if any(parameter["name"] == "cursor" for parameter in operation.get("parameters", []))
]
ID_ROUTES = [route for route in OPERATIONS_BY_ROUTE if "{" in route]

JSON_HEADERS = {"Content-Type": "application/json"}
EDGE_VALUES = [
    None,
    True,
    -1,
    1e-300,
    10**30,
    float("nan"),
    "",
    "\x00",
    "\ud83d",
    "9999-12-31",
    [{}],
]
UPLOAD_SAMPLES = {
    "jpeg": build_image(),
    "png": build_image(image_format="PNG"),
    "webp": build_image(image_format="WEBP"),
    "m4a": read_sample("tagged-20s.m4a"),
}


def get_allowed_actor(route):
    return min(ALLOWED_ACTORS_BY_ROUTE[route])


async def send_request(scenario, route, path, **options):
    method, _template = route.split()
    return await scenario.send_and_roll_back(get_allowed_actor(route), method, path, **options)


def generate_mutations(value):
    """Yield copies of a JSON `value` in which one node, at any depth, is an edge value."""
    yield from EDGE_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            for mutation in generate_mutations(child):
                yield value | {key: mutation}
    elif isinstance(value, list):
        for mutation in generate_mutations(value[0] if value else None):
            yield [mutation]


@pytest.mark.parametrize("route", JSON_ROUTES)
async def test_no_value_of_any_field_gives_a_server_error(scenario, route):
    responses = await call_route(scenario, route, get_allowed_actor(route))
    path = next(response.url.path for response in responses if response.is_success)

    for body in generate_mutations(build_bodies_by_route(scenario)[route]):
        content = json.dumps(body)
        response = await send_request(scenario, route, path, content=content, headers=JSON_HEADERS)

        assert not response.is_server_error, content


@pytest.mark.parametrize("route", JSON_ROUTES)
async def test_binary_body_is_invalid_input(scenario, route):
    path = list_paths(scenario, route.split()[1])[0]

    response = await send_request(scenario, route, path, content=b"\xff\x00")

    assert list_invalid_fields(response) == ["body"]


@pytest.mark.parametrize("route", ID_ROUTES)
async def test_malformed_or_unknown_id_is_rejected(scenario, route):
    body = build_bodies_by_route(scenario).get(route)

    for resource_id in ["undefined", "%00", "%ff", "..%2f..", "٣", "9" * 5000, str(UUID(int=0))]:
        path = format_path(route.split()[1], resource_id)
        response = await send_request(scenario, route, path, json=body)

        assert parse_error(response) in {(404, "not_found"), (422, "validation_failed")}, path


@pytest.mark.parametrize("route", PAGED_ROUTES)
async def test_malformed_cursor_is_invalid_input(scenario, route):
    [path] = list_paths(scenario, route.split()[1])

    for cursor in ["null", "\x00", "YSBi", "A" * 5000]:
        response = await send_request(scenario, route, path, params={"cursor": cursor})

        assert list_invalid_fields(response) == ["cursor"]


@pytest.mark.parametrize("value", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"])
async def test_malformed_authorization_header_is_unauthorized(scenario, value):
    response = await scenario.api_client.get("/me", headers={"Authorization": value})

    assert parse_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("content_type", "content"),
    [
        ("multipart/form-data", b"no boundary"),
        ("multipart/form-data; boundary=x", b"no delimiter"),
        ("multipart/form-data; boundary=x", b"--x\r\n\r\nno disposition\r\n--x--\r\n"),
        ("multipart/form-data; boundary=x", b"--x\r\nContent-Disposition: form-data; name="),
        ("application/x-www-form-urlencoded", b"file=text"),
        ("application/json", b"{}"),
    ],
)
async def test_malformed_upload_body_is_invalid_input(scenario, content_type, content):
    response = await send_request(
        scenario, "POST /media", "/media", content=content, headers={"Content-Type": content_type}
    )

    assert parse_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("file_format", UPLOAD_SAMPLES)
async def test_corrupted_file_gives_no_server_error(scenario, file_format):
    random = Random(0)

    for _ in range(15):
        content = bytearray(UPLOAD_SAMPLES[file_format])
        offset = random.randrange(len(content))
        content[offset : offset + 8] = random.randbytes(8)
        files = {"file": bytes(content)}
        response = await send_request(scenario, "POST /media", "/media", files=files)

        assert response.status_code in {201, 413, 415}, offset
