from fastapi import APIRouter, status

from hirfa.auth.dependencies import CurrentAuthSession
from hirfa.dependencies import DatabaseSession
from hirfa.media.dependencies import Storage
from hirfa.users import deletion, service
from hirfa.users.schemas import Account, PreferencesInput, ProfileInput

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(session: DatabaseSession, auth_session: CurrentAuthSession) -> Account:
    return await service.get_account(session, auth_session)


@router.patch("")
async def update_preferences(
    body: PreferencesInput, session: DatabaseSession, auth_session: CurrentAuthSession
) -> Account:
    await service.update_preferences(session, auth_session, body)
    return await service.get_account(session, auth_session)


@router.put("/profile")
async def save_profile(
    body: ProfileInput, session: DatabaseSession, auth_session: CurrentAuthSession
) -> Account:
    await service.save_profile(session, auth_session.user, body)
    return await service.get_account(session, auth_session)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    session: DatabaseSession, auth_session: CurrentAuthSession, storage: Storage
) -> None:
    await deletion.delete_account(session, storage, user_id=auth_session.user_id)
