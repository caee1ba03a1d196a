"""The production entry point: `uvicorn hirfa.main:app`."""

import logging

from hirfa.app import create_app
from hirfa.auth.otp_sender import SmtpOtpSender
from hirfa.config import Settings, SmtpSettings
from hirfa.realtime.push import SocketPushService

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

app = create_app(Settings(), SmtpOtpSender(SmtpSettings()), SocketPushService())
