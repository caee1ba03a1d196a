"""The development entry point: `uvicorn dev.main:app`."""

import logging

from fastapi.middleware.cors import CORSMiddleware

from dev.otp_sender import LoggingOtpSender
from dev.settings import DevSettings
from hirfa.app import create_app
from hirfa.realtime.push import SocketPushService

logging.basicConfig(level=logging.INFO, format="%(levelname)s:     %(message)s")

otp_sender = LoggingOtpSender()
app = create_app(DevSettings(), otp_sender, SocketPushService())
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"https?://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)


@app.get("/dev/latest-code", include_in_schema=False)
async def get_latest_code(phone: str = "") -> dict[str, str] | None:
    """Return the latest code of `phone`, or without `phone` the latest of all; null if none."""
    # An unescaped "+" in a query string is decoded as a space.
    selected_phone = phone.replace(" ", "+") or otp_sender.latest_phone
    if selected_phone not in otp_sender.codes_by_phone:
        return None
    return {"phone": selected_phone, "code": otp_sender.codes_by_phone[selected_phone]}
