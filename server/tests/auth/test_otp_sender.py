import asyncio
import ssl
import subprocess

import pytest

from hirfa.auth.otp_sender import MailUnavailableError, SmtpOtpSender
from tests.support.sign_in import PHONE
from tests.support.smtp import build_smtp_settings, run_smtp_listener
from tests.support.sockets import open_listening_socket

CODE = "482913"
LOGIN = {"smtp_username": "hirfa", "smtp_password": "relay-password"}
MAX_DEFAULT_EXECUTOR_THREADS = 32
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem"
    " -subj /CN=hirfa-test -addext subjectAltName=IP:127.0.0.1"
)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True)
    return directory


@pytest.fixture
def trusted_certificate(monkeypatch, certificate_directory):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))


@pytest.fixture(params=["starttls", "tls"])
async def tls_listener(request, certificate_directory):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    async with run_smtp_listener(request.param, tls_context) as listener:
        yield listener


async def send_code(listener, **overrides):
    settings = listener.build_settings(smtp_security=listener.security, **overrides)
    await SmtpOtpSender(settings).send_code(PHONE, CODE)


async def test_code_is_mailed_to_the_sms_gateway(smtp_listener):
    await send_code(smtp_listener)

    [message] = smtp_listener.messages
    assert message["To"] == "971501234567@sms.test"
    assert CODE in message.get_payload()


async def test_message_has_the_headers_that_gateways_require(smtp_listener):
    await send_code(smtp_listener)

    [message] = smtp_listener.messages
    assert {"From", "Date", "Message-ID"} <= set(message)


async def test_code_is_not_sent_unencrypted_by_default(smtp_listener):
    sender = SmtpOtpSender(smtp_listener.build_settings())

    with pytest.raises(MailUnavailableError):
        await sender.send_code(PHONE, CODE)

    assert smtp_listener.messages == []


async def test_login_and_message_are_encrypted(tls_listener, trusted_certificate):
    await send_code(tls_listener, **LOGIN)

    assert tls_listener.logins == [("hirfa", "relay-password")]
    assert len(tls_listener.messages) == 1
    assert set(tls_listener.plaintext_commands) <= {"EHLO", "STARTTLS"}


async def test_relay_with_an_untrusted_certificate_receives_nothing(tls_listener):
    with pytest.raises(MailUnavailableError):
        await send_code(tls_listener, **LOGIN)

    assert (tls_listener.logins, tls_listener.messages) == ([], [])


@pytest.mark.parametrize("command", ["AUTH", "RCPT", "DATA"])
async def test_rejected_command_is_a_failed_delivery(tls_listener, trusted_certificate, command):
    tls_listener.rejected_command = command

    with pytest.raises(MailUnavailableError):
        await send_code(tls_listener, **LOGIN)


async def test_unresponsive_relay_does_not_delay_uploads(factory, client):
    with open_listening_socket() as relay_socket:
        sender = SmtpOtpSender(build_smtp_settings(relay_socket.getsockname()[1]))
        deliveries = [
            asyncio.create_task(sender.send_code(PHONE, CODE))
            for _ in range(MAX_DEFAULT_EXECUTOR_THREADS)
        ]

        await factory.upload_photo(client)
        timed_out_count = sum(delivery.done() for delivery in deliveries)

    await asyncio.gather(*deliveries, return_exceptions=True)
    assert timed_out_count == 0
