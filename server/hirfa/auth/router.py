from fastapi import APIRouter, Request, status

from hirfa.auth import codes, sessions
from hirfa.auth.dependencies import CurrentAuthSession
from hirfa.auth.schemas import CodeRequestInput, CodeVerificationInput, RequestedCode, SignInResult
from hirfa.dependencies import AppSettings, DatabaseSession
from hirfa.users.service import get_account, get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=status.HTTP_202_ACCEPTED)
async def request_code(
    body: CodeRequestInput, request: Request, session: DatabaseSession, settings: AppSettings
) -> RequestedCode:
    await codes.send_code(
        session,
        phone=body.phone,
        ip_address=request.client.host if request.client else "",
        otp_sender=request.app.state.otp_sender,
        settings=settings,
    )
    return RequestedCode(expires_in_seconds=int(codes.CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_code(
    body: CodeVerificationInput, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    await codes.consume_code(session, phone=body.phone, code=body.code, settings=settings)
    user = await get_or_create_user(session, phone=body.phone)
    auth_session = await sessions.create_auth_session(session, user)
    return SignInResult(
        token=sessions.encode_token(auth_session, settings),
        user=await get_account(session, auth_session),
    )


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(session: DatabaseSession, auth_session: CurrentAuthSession) -> None:
    await sessions.revoke_auth_session(session, auth_session)
