"""Authentication and role checks for routes."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import func, select

from hirfa.auth.models import AuthSession
from hirfa.auth.sessions import IS_CURRENT_SESSION, decode_token, get_auth_session
from hirfa.dependencies import DatabaseSession, ReadConnection
from hirfa.errors import ErrorCode, ForbiddenError, UnauthorizedError
from hirfa.geo import ServiceArea
from hirfa.pros.models import ProProfile
from hirfa.users.models import Role, ShopProfile, User
from hirfa.users.providers import Provider

PROVIDER_STATEMENT = (
    select(
        User.id,
        User.role,
        User.base_lat,
        User.base_lng,
        func.coalesce(ProProfile.radius_km, ShopProfile.radius_km).label("radius_km"),
        ProProfile.trades,
    )
    .join_from(AuthSession, User)
    .outerjoin(User.pro)
    .outerjoin(User.shop)
    .where(IS_CURRENT_SESSION)
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def read_auth_session_id(
    request: Request, credentials: HTTPAuthorizationCredentials | None
) -> UUID:
    if credentials is None:
        raise UnauthorizedError
    return decode_token(credentials.credentials, request.app.state.settings).auth_session_id


def check_role(role: Role | None, *allowed_roles: Role) -> None:
    if role not in allowed_roles:
        raise ForbiddenError(
            ErrorCode.WRONG_ROLE, f"This route requires role {' or '.join(allowed_roles)}"
        )


async def authenticate_request(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> AuthSession:
    return await get_auth_session(session, read_auth_session_id(request, credentials))


CurrentAuthSession = Annotated[AuthSession, Depends(authenticate_request)]


class RoleChecker:
    """A dependency that returns the signed-in user if they have one of `roles`."""

    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, auth_session: CurrentAuthSession) -> User:
        check_role(auth_session.user.role, *self.roles)
        return auth_session.user


class ProviderChecker:
    """`RoleChecker` without ORM entities, for the most requested routes: the feed and inbox."""

    def __init__(self, role: Role) -> None:
        self.role = role

    async def __call__(
        self, request: Request, connection: ReadConnection, credentials: BearerCredentials
    ) -> Provider:
        parameters = {"auth_session_id": read_auth_session_id(request, credentials)}
        result = await connection.execute(PROVIDER_STATEMENT, parameters)
        row = result.one_or_none()
        if row is None:
            raise UnauthorizedError
        check_role(row.role, self.role)
        service_area = ServiceArea(row.base_lat, row.base_lng, row.radius_km)
        return Provider(row.id, service_area, row.trades or [])


CurrentClient = Annotated[User, Depends(RoleChecker(Role.CLIENT))]
CurrentPro = Annotated[User, Depends(RoleChecker(Role.PRO))]
CurrentShop = Annotated[User, Depends(RoleChecker(Role.SHOP))]
CurrentRequester = Annotated[User, Depends(RoleChecker(Role.CLIENT, Role.PRO))]
CurrentProProvider = Annotated[Provider, Depends(ProviderChecker(Role.PRO))]
CurrentShopProvider = Annotated[Provider, Depends(ProviderChecker(Role.SHOP))]
