import pytest

from hirfa.auth.otp_sender import MailUnavailableError, SmtpOtpSender
from tests.support.smtp import run_smtp_listener


@pytest.fixture
async def smtp_listener():
    async with run_smtp_listener() as listener:
        yield listener


async def test_code_is_mailed_to_the_sms_gateway(smtp_listener):
    sender = SmtpOtpSender(smtp_listener.build_settings(smtp_security="none"))

    await sender.send_code("+971501234567", "482913")

    [message] = smtp_listener.messages
    assert message["To"] == "971501234567@sms.test"
    assert "482913" in message.get_payload()


async def test_code_is_not_sent_unencrypted_by_default(smtp_listener):
    sender = SmtpOtpSender(smtp_listener.build_settings())

    with pytest.raises(MailUnavailableError):
        await sender.send_code("+971501234567", "482913")

    assert smtp_listener.messages == []
