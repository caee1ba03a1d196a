from datetime import timedelta

import pytest
from sqlalchemy import select

from hirfa.auth.otp_sender import MailUnavailableError
from hirfa.models import FailedSignIn, SignInCode
from tests.support.api_client import ApiClient, list_invalid_fields, parse_error
from tests.support.sign_in import PHONE, SignInFlow


class FailingOtpSender:
    async def send_code(self, phone, code):
        raise MailUnavailableError


async def test_new_number_signs_in_without_a_role(sign_in_flow):
    response = await sign_in_flow.sign_in()

    user = response.json()["user"]
    assert (user["phone"], user["role"]) == (PHONE, None)


async def test_known_number_signs_in_to_its_account(api_client, otp_sender, pro):
    response = await SignInFlow(api_client, otp_sender, pro.phone).sign_in()

    assert response.json()["user"] == await api_client.get_json("/me", user=pro)


async def test_request_response_is_the_same_for_known_and_unknown_numbers(api_client, client):
    known = await api_client.post("/auth/request", json={"phone": client.phone})
    unknown = await api_client.post("/auth/request", json={"phone": PHONE})

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)
    assert known.status_code == 202


@pytest.mark.parametrize("phone", ["0501234567", "+0501234567", "+٩٧١٥٠١٢٣٤٥٦٧", "+971 501234567"])
async def test_phone_must_be_e164(api_client, phone):
    response = await api_client.post("/auth/request", json={"phone": phone})

    assert list_invalid_fields(response) == ["phone"]


async def test_code_must_have_ascii_digits(sign_in_flow):
    assert list_invalid_fields(await sign_in_flow.verify_code("١٢٣٤٥٦")) == ["code"]


async def test_code_and_phone_are_stored_as_hashes(sign_in_flow, session):
    await sign_in_flow.request_code()

    row = await session.scalar(select(SignInCode))
    assert row.code_hash != sign_in_flow.latest_code
    assert PHONE not in row.phone_hash


async def test_wrong_code_is_rejected(sign_in_flow):
    await sign_in_flow.request_code()

    assert parse_error(await sign_in_flow.verify_wrong_code()) == (422, "invalid_code")


async def test_code_is_single_use(sign_in_flow):
    await sign_in_flow.sign_in()

    assert parse_error(await sign_in_flow.verify_code()) == (422, "code_expired")


async def test_code_expires_after_ten_minutes(sign_in_flow, factory):
    await sign_in_flow.request_code()
    await factory.backdate_rows(SignInCode, timedelta(minutes=10))

    assert parse_error(await sign_in_flow.verify_code()) == (422, "code_expired")


async def test_new_code_invalidates_the_previous_one(sign_in_flow):
    await sign_in_flow.request_code()
    previous_code = sign_in_flow.latest_code

    while sign_in_flow.latest_code == previous_code:
        await sign_in_flow.request_code()

    assert parse_error(await sign_in_flow.verify_code(previous_code)) == (422, "invalid_code")


async def test_failed_delivery_keeps_the_previous_code_valid(sign_in_flow, build_app):
    await sign_in_flow.request_code()
    failing_client = ApiClient.for_app(build_app(otp_sender=FailingOtpSender()))

    response = await failing_client.post("/auth/request", json={"phone": PHONE})

    assert parse_error(response) == (503, "mail_unavailable")
    assert (await sign_in_flow.verify_code()).status_code == 200


async def test_fifth_attempt_can_succeed(sign_in_flow):
    await sign_in_flow.request_code()
    for _ in range(4):
        await sign_in_flow.verify_wrong_code()

    assert (await sign_in_flow.verify_code()).status_code == 200


async def test_five_failed_attempts_block_the_correct_code(sign_in_flow):
    await sign_in_flow.exhaust_new_code()

    assert parse_error(await sign_in_flow.verify_code()) == (429, "too_many_attempts")


async def test_new_code_does_not_reset_the_daily_failure_count(sign_in_flow):
    for _ in range(4):
        await sign_in_flow.exhaust_new_code()

    response = await sign_in_flow.sign_in()

    assert parse_error(response) == (429, "too_many_attempts")
    assert int(response.headers["Retry-After"]) > 23 * 3600


async def test_failed_attempts_stop_counting_after_a_day(sign_in_flow, factory):
    for _ in range(4):
        await sign_in_flow.exhaust_new_code()
    await factory.backdate_rows(FailedSignIn, timedelta(days=1))

    assert (await sign_in_flow.sign_in()).status_code == 200


async def test_sixth_code_request_in_ten_minutes_is_rejected(sign_in_flow):
    for _ in range(5):
        await sign_in_flow.request_code()

    response = await sign_in_flow.request_code()

    assert parse_error(response) == (429, "too_many_code_requests")
    assert 500 < int(response.headers["Retry-After"]) <= 600


async def test_used_codes_do_not_count_as_requests(sign_in_flow):
    for _ in range(5):
        await sign_in_flow.sign_in()

    assert (await sign_in_flow.request_code()).status_code == 202


async def test_code_requests_are_limited_per_ip_address(build_app):
    api_client = ApiClient.for_app(build_app(code_requests_per_ip_per_hour=1))
    await api_client.post("/auth/request", json={"phone": "+971500000001"})

    response = await api_client.post("/auth/request", json={"phone": "+971500000002"})

    assert parse_error(response) == (429, "too_many_code_requests")
