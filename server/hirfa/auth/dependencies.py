"""Authentication and role checks for routes."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hirfa.auth.models import AuthSession
from hirfa.auth.roles import check_role
from hirfa.auth.sessions import TokenClaims, decode_token, get_auth_session
from hirfa.dependencies import DatabaseSession
from hirfa.errors import UnauthorizedError
from hirfa.users.models import Role, User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def read_token_claims(request: Request, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    return decode_token(credentials.credentials, request.app.state.settings)


# The signature is valid, but the session may be revoked: the consumer must look it up.
SignedTokenClaims = Annotated[TokenClaims, Depends(read_token_claims)]


async def authenticate_request(claims: SignedTokenClaims, session: DatabaseSession) -> AuthSession:
    return await get_auth_session(session, claims.auth_session_id)


CurrentAuthSession = Annotated[AuthSession, Depends(authenticate_request)]


class RoleChecker:
    """A dependency that returns the signed-in user if they have one of `roles`."""

    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, auth_session: CurrentAuthSession) -> User:
        check_role(auth_session.user.role, *self.roles)
        return auth_session.user


CurrentClient = Annotated[User, Depends(RoleChecker(Role.CLIENT))]
CurrentPro = Annotated[User, Depends(RoleChecker(Role.PRO))]
CurrentShop = Annotated[User, Depends(RoleChecker(Role.SHOP))]
CurrentRequester = Annotated[User, Depends(RoleChecker(Role.CLIENT, Role.PRO))]
