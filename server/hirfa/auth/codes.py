"""Single-use sign-in codes and their rate limits."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.auth.models import FailedSignIn, SignInCode
from hirfa.auth.otp_sender import MailUnavailableError, OtpSender
from hirfa.clock import get_current_time
from hirfa.config import Settings
from hirfa.errors import ErrorCode, InvalidInputError, RateLimitError
from hirfa.rate_limits import RateLimit, check_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
EXHAUSTED_CODE_RETRY_SECONDS = 60
PHONE_REQUEST_LIMIT = RateLimit(5, timedelta(minutes=10), ErrorCode.TOO_MANY_CODE_REQUESTS)
FAILED_SIGN_IN_LIMIT = RateLimit(20, timedelta(days=1), ErrorCode.TOO_MANY_ATTEMPTS)


async def send_code(
    session: AsyncSession, *, phone: str, ip_address: str, otp_sender: OtpSender, settings: Settings
) -> None:
    """Send a new code, which invalidates the previous one. A failed delivery changes nothing."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code = SignInCode(
        phone_hash=hash_value(phone, settings),
        ip_address_hash=hash_value(ip_address, settings),
        code_hash=hash_value(f"{phone}:{code}", settings),
    )
    await check_request_limits(session, sign_in_code, settings)
    session.add(sign_in_code)
    # The commit releases the locks and the connection while the mail relay responds.
    await session.commit()
    try:
        await otp_sender.send_code(phone, code)
    except MailUnavailableError:
        await session.delete(sign_in_code)
        await session.commit()
        raise
    sign_in_code.is_delivered = True


async def check_request_limits(
    session: AsyncSession, sign_in_code: SignInCode, settings: Settings
) -> None:
    ip_address_limit = RateLimit(
        settings.code_requests_per_ip_per_hour, timedelta(hours=1), ErrorCode.TOO_MANY_CODE_REQUESTS
    )
    for limit, column, value_hash in (
        (ip_address_limit, SignInCode.ip_address_hash, sign_in_code.ip_address_hash),
        (PHONE_REQUEST_LIMIT, SignInCode.phone_hash, sign_in_code.phone_hash),
    ):
        await lock_hash(session, value_hash)
        await check_rate_limit(
            session, limit, SignInCode.created_at, column == value_hash, ~SignInCode.is_used
        )


async def consume_code(session: AsyncSession, *, phone: str, code: str, settings: Settings) -> None:
    """Mark the current code of `phone` as used, or count a failed attempt and raise."""
    phone_hash = hash_value(phone, settings)
    await lock_hash(session, phone_hash)
    await check_rate_limit(
        session,
        FAILED_SIGN_IN_LIMIT,
        FailedSignIn.created_at,
        FailedSignIn.phone_hash == phone_hash,
    )
    sign_in_code = await get_current_code(session, phone_hash)
    if sign_in_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise RateLimitError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The code had {MAX_ATTEMPTS_PER_CODE} failed attempts; request a new one",
            retry_after_seconds=EXHAUSTED_CODE_RETRY_SECONDS,
        )
    if not hmac.compare_digest(sign_in_code.code_hash, hash_value(f"{phone}:{code}", settings)):
        sign_in_code.failed_attempt_count += 1
        session.add(FailedSignIn(phone_hash=phone_hash))
        # Raising rolls the transaction back, so the failed attempt is committed first.
        await session.commit()
        raise InvalidInputError({"code": "The code is incorrect"}, ErrorCode.INVALID_CODE)
    sign_in_code.is_used = True


async def get_current_code(session: AsyncSession, phone_hash: str) -> SignInCode:
    sign_in_code = await session.scalar(
        select(SignInCode)
        .where(
            SignInCode.phone_hash == phone_hash,
            SignInCode.is_delivered,
            SignInCode.created_at > get_current_time() - CODE_LIFETIME,
        )
        .order_by(SignInCode.created_at.desc())
        .limit(1)
    )
    if sign_in_code is None or sign_in_code.is_used:
        raise InvalidInputError(
            {"code": "The code has expired or was already used"}, ErrorCode.CODE_EXPIRED
        )
    return sign_in_code


async def delete_expired_codes(session: AsyncSession) -> None:
    """Delete the rows that no rate limit counts any longer."""
    cutoff = get_current_time() - FAILED_SIGN_IN_LIMIT.window
    await session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))
    await session.execute(delete(FailedSignIn).where(FailedSignIn.created_at < cutoff))


async def lock_hash(session: AsyncSession, value_hash: str) -> None:
    """Serialise transactions on a phone number or IP address, which may have no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(value_hash, 0))))


def hash_value(value: str, settings: Settings) -> str:
    secret = settings.jwt_secret.get_secret_value()
    # The prefix keeps these digests distinct from token signatures, which use the same secret.
    return hmac.new(secret.encode(), f"sign-in:{value}".encode(), "sha256").hexdigest()
