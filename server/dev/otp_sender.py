import logging

logger = logging.getLogger(__name__)


class LoggingOtpSender:
    """Logs each sign-in code instead of mailing it, and keeps the latest ones in memory."""

    def __init__(self) -> None:
        self.codes_by_phone: dict[str, str] = {}
        self.latest_phone: str | None = None

    async def send_code(self, phone: str, code: str) -> None:
        self.codes_by_phone[phone] = code
        self.latest_phone = phone
        logger.info("Sign-in code for %s: %s", phone, code)
