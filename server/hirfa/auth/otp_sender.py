"""Delivers sign-in codes through the carrier's email-to-SMS gateway."""

import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from hirfa.config import SmtpSettings
from hirfa.errors import ErrorCode, ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10
MAX_SMTP_CONNECTIONS = 16

logger = logging.getLogger(__name__)


class MailUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.MAIL_UNAVAILABLE, "The sign-in code could not be sent")


class OtpSender(Protocol):
    async def send_code(self, phone: str, code: str) -> None:
        """Deliver `code` to `phone`, or raise `MailUnavailableError`."""


class SmtpOtpSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        # On asyncio's default executor, an unresponsive relay would also block media file access.
        self.executor = ThreadPoolExecutor(MAX_SMTP_CONNECTIONS, thread_name_prefix="smtp")

    async def send_code(self, phone: str, code: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.smtp_sender
        message["To"] = f"{phone.removeprefix('+')}@{self.settings.sms_gateway_domain}"
        message["Subject"] = "Hirfa"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        # The recipient's language is not known before sign-in, so the body has no sentence.
        message.set_content(f"Hirfa: {code}")
        try:
            loop = asyncio.get_running_loop()
            await loop.run_in_executor(self.executor, self.send_message, message)
        except OSError as error:
            # The text of an SMTP error can quote the recipient, so only its type is logged.
            logger.warning("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError from error

    def send_message(self, message: EmailMessage) -> None:
        with self.open_connection() as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.smtp_username:
                password = self.settings.smtp_password.get_secret_value()
                connection.login(self.settings.smtp_username, password)
            connection.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
