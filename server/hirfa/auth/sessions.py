"""Revocable sessions, and the tokens that name them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, and_, bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.auth.models import AuthSession
from hirfa.clock import get_current_time
from hirfa.config import Settings
from hirfa.errors import UnauthorizedError
from hirfa.realtime.messages import AccountChange, publish_message
from hirfa.users.models import User

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

IS_CURRENT_SESSION = and_(
    AuthSession.id == bindparam("auth_session_id"), AuthSession.expires_at > func.now()
)
# Runs on most requests, so it is built once. It also loads the user and their role profile.
AUTH_SESSION_STATEMENT = select(AuthSession).where(IS_CURRENT_SESSION)


@dataclass(frozen=True, slots=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID


def encode_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "jti": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(user_id=UUID(claims["sub"]), auth_session_id=UUID(claims["jti"]))


async def create_auth_session(session: AsyncSession, user: User) -> AuthSession:
    auth_session = AuthSession(user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return auth_session


async def get_auth_session(session: AsyncSession, auth_session_id: UUID) -> AuthSession:
    auth_session = await session.scalar(
        AUTH_SESSION_STATEMENT, {"auth_session_id": auth_session_id}
    )
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


async def revoke_auth_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await delete_auth_sessions(session, AuthSession.id == auth_session.id)


async def delete_expired_auth_sessions(session: AsyncSession) -> None:
    await delete_auth_sessions(session, AuthSession.expires_at <= func.now())


async def delete_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions, and close their sockets in every process."""
    user_ids = await session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.user_id)
    )
    for user_id in set(user_ids):
        await publish_message(session, AccountChange(user_id=user_id))
