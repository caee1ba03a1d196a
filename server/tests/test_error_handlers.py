import json

import pytest

from tests.support.api_client import ApiClient, list_invalid_fields, parse_error
from tests.support.bodies import build_job_body
from tests.support.sign_in import PHONE


class CrashingOtpSender:
    async def send_code(self, phone, code):
        raise RuntimeError(f"cannot send to {phone}")


async def post_job_content(api_client, client, content):
    headers = {"Content-Type": "application/json"}
    return await api_client.post("/jobs", content=content, headers=headers, user=client)


@pytest.mark.parametrize("path", ["/unknown", "/docs", "/openapi.json"])
async def test_unknown_route_has_an_error_body(api_client, path):
    assert parse_error(await api_client.get(path)) == (404, "not_found")


async def test_wrong_method_has_an_error_body(api_client):
    assert parse_error(await api_client.delete("/config")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"", b"{", b"\xff", b"[" * 50_000], ids=["empty", "syntax", "encoding", "nesting"]
)
async def test_malformed_json_is_invalid_input(api_client, client, content):
    assert list_invalid_fields(await post_job_content(api_client, client, content)) == ["body"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "Kitchen\x00sink"),
        ("title", "Kitchen \ud83d"),
        ("trade", "\ud83d"),
        ("exactLat", float("nan")),
        ("budgetMax", float("nan")),
        ("budgetMax", float("inf")),
        ("exactLng", 10**400),
    ],
    ids=ascii,
)
async def test_value_that_cannot_be_stored_is_invalid_input(api_client, client, field, value):
    content = json.dumps(build_job_body(**{field: value}))

    assert list_invalid_fields(await post_job_content(api_client, client, content)) == [field]


async def test_unhandled_exception_is_logged_without_its_message(build_app, caplog):
    api_client = ApiClient.for_app(build_app(otp_sender=CrashingOtpSender()))

    response = await api_client.post("/auth/request", json={"phone": PHONE})

    assert parse_error(response) == (500, "internal_error")
    assert "RuntimeError" in caplog.text
    assert PHONE not in caplog.text
