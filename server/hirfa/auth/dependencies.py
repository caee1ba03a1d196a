"""Authentication and role checks for routes."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hirfa.auth.models import AuthSession
from hirfa.auth.sessions import decode_token, get_auth_session
from hirfa.dependencies import DatabaseSession
from hirfa.errors import ErrorCode, ForbiddenError, UnauthorizedError
from hirfa.users.models import Role, User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError
    claims = decode_token(credentials.credentials, request.app.state.settings)
    return await get_auth_session(session, claims.auth_session_id)


CurrentAuthSession = Annotated[AuthSession, Depends(authenticate_request)]


class RoleChecker:
    """A dependency that returns the signed-in user if they have one of `roles`."""

    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, auth_session: CurrentAuthSession) -> User:
        if auth_session.user.role not in self.roles:
            raise ForbiddenError(
                ErrorCode.WRONG_ROLE, f"This route requires role {' or '.join(self.roles)}"
            )
        return auth_session.user


CurrentClient = Annotated[User, Depends(RoleChecker(Role.CLIENT))]
CurrentPro = Annotated[User, Depends(RoleChecker(Role.PRO))]
CurrentShop = Annotated[User, Depends(RoleChecker(Role.SHOP))]
CurrentRequester = Annotated[User, Depends(RoleChecker(Role.CLIENT, Role.PRO))]
