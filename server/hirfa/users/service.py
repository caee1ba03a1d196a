"""The caller's own account, profile and preferences."""

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.auth.models import AuthSession
from hirfa.errors import ConflictError, ErrorCode
from hirfa.jobs.models import JobStatus
from hirfa.jobs.service import select_job_count
from hirfa.materials.service import select_open_request_count
from hirfa.media.attachments import attach_media, detach_unused_media
from hirfa.media.models import MediaUsage
from hirfa.notifications.models import Notification
from hirfa.pros.models import ProProfile
from hirfa.realtime.messages import AccountChange, publish_message
from hirfa.users.locking import lock_user
from hirfa.users.models import ShopProfile, User
from hirfa.users.schemas import (
    Account,
    OwnUser,
    PreferencesInput,
    ProfileInput,
    ProProfileInput,
    ShopProfileInput,
)


async def get_or_create_user(session: AsyncSession, *, phone: str) -> User:
    # The lock makes a concurrent account deletion either see the new session or finish first.
    user = await session.scalar(
        select(User).where(User.phone == phone).with_for_update(key_share=True, of=User)
    )
    if user is None:
        user = User(phone=phone, pro=None, shop=None)
        session.add(user)
        await session.flush()
    return user


async def get_account(session: AsyncSession, auth_session: AuthSession) -> Account:
    user = auth_session.user
    unread_count = select(func.count()).where(
        Notification.user_id == user.id, ~Notification.is_read
    )
    counts = await session.execute(
        select(
            select_job_count(user.id, JobStatus.OPEN).label("open_job_count"),
            select_job_count(user.id, JobStatus.HIRED).label("hired_job_count"),
            select_open_request_count(user.id).label("open_request_count"),
            unread_count.label("unread_notification_count"),
        )
    )
    return Account(
        **dict(OwnUser.model_validate(user)),
        **counts.one()._asdict(),
        push_token=auth_session.push_token,
    )


async def update_preferences(
    session: AsyncSession, auth_session: AuthSession, body: PreferencesInput
) -> None:
    await lock_user(session, auth_session.user_id)
    # Read after the row lock: assigning the value that a stale object holds issues no UPDATE.
    await session.refresh(auth_session.user)
    for name, value in body.model_dump(exclude={"push_token"}, exclude_none=True).items():
        setattr(auth_session.user, name, value)
    if "push_token" in body.model_fields_set:
        # Assigning the attribute would raise if a concurrent logout has deleted the row.
        await session.execute(
            update(AuthSession).filter_by(id=auth_session.id).values(push_token=body.push_token)
        )
    await publish_message(session, AccountChange(user_id=auth_session.user_id))


async def save_profile(session: AsyncSession, user: User, body: ProfileInput) -> None:
    await lock_user(session, user.id)
    # Read after the row lock: a concurrent request may have set `user.role`.
    await session.refresh(user)
    if user.role not in (None, body.role):
        raise ConflictError(
            ErrorCode.ROLE_ALREADY_SET, f"The account has role '{user.role}', which cannot change"
        )

    user.role = body.role
    user.display_name = body.display_name
    user.base_lat = body.base_lat
    user.base_lng = body.base_lng
    if body.pro is not None:
        await save_pro_profile(session, user, body.pro)
    if body.shop is not None:
        save_shop_profile(user, body.shop)
    await publish_message(session, AccountChange(user_id=user.id))


async def save_pro_profile(session: AsyncSession, user: User, body: ProProfileInput) -> None:
    await attach_media(
        session,
        [body.licence_photo_key],
        owner_id=user.id,
        field="pro.licencePhotoKey",
        usage=MediaUsage.LICENCE,
    )
    profile = user.pro or ProProfile()
    previous_photo_key = profile.licence_photo_key
    if (profile.licence_no, previous_photo_key) != (body.licence_no, body.licence_photo_key):
        profile.verified = False
    profile.kind = body.kind
    profile.trades = body.trades
    profile.radius_km = body.radius_km
    profile.licence_no = body.licence_no
    profile.licence_photo_key = body.licence_photo_key
    user.pro = profile
    await detach_unused_media(session, [previous_photo_key], owner_id=user.id)


def save_shop_profile(user: User, body: ShopProfileInput) -> None:
    profile = user.shop or ShopProfile()
    profile.shop_name = body.shop_name
    profile.categories = body.categories
    profile.radius_km = body.radius_km
    user.shop = profile
