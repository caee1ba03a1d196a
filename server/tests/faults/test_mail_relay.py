import socket

import pytest

from hirfa.auth.codes import PHONE_REQUEST_LIMIT
from hirfa.auth.otp_sender import SmtpOtpSender
from tests.support.api_client import ApiClient, parse_error
from tests.support.sign_in import SignInFlow
from tests.support.smtp import build_smtp_settings


@pytest.fixture
def flow_without_relay(build_app):
    # A socket that is bound and not listening reserves the port and refuses connections.
    with socket.socket() as relay_socket:
        relay_socket.bind(("127.0.0.1", 0))
        otp_sender = SmtpOtpSender(build_smtp_settings(relay_socket.getsockname()[1]))
        yield SignInFlow(ApiClient.for_app(build_app(otp_sender=otp_sender)), otp_sender)


async def test_unreachable_relay_gives_503(flow_without_relay):
    assert parse_error(await flow_without_relay.request_code()) == (503, "mail_unavailable")


async def test_failed_deliveries_do_not_count_as_code_requests(flow_without_relay, sign_in_flow):
    for _ in range(PHONE_REQUEST_LIMIT.max_count):
        await flow_without_relay.request_code()

    assert (await sign_in_flow.request_code()).status_code == 202
