"""Creates clients, pros and shops."""

from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.records import Record, load_toml
from hirfa.location import LocationInput
from hirfa.pros.licences import set_licence_verified
from hirfa.pros.schemas import WorkPhotoInput
from hirfa.pros.service import add_work_photo
from hirfa.users.models import Language, Role, User
from hirfa.users.schemas import ProfileInput, ProProfileInput, ShopProfileInput
from hirfa.users.service import get_or_create_user, save_profile

ACCOUNT_AGE = timedelta(days=180)
WORK_PHOTO_INTERVAL = timedelta(days=9)


async def seed_users(context: SeedContext) -> None:
    for key, record in load_toml("clients.toml").items():
        await seed_client(context, key, record)
    for key, record in load_toml("pros.toml").items():
        await seed_pro(context, key, record)
    for key, record in load_toml("shops.toml").items():
        await seed_shop(context, key, record)


async def seed_client(context: SeedContext, key: str, record: Record) -> None:
    client = await register_user(context, key, record)
    await save_profile(context.session, client, build_profile(record, Role.CLIENT))


async def seed_pro(context: SeedContext, key: str, record: Record) -> None:
    pro = await register_user(context, key, record)
    licence_photo_key = await context.upload_file("licence.jpg", pro)
    pro_profile = ProProfileInput(**record, licence_photo_key=licence_photo_key)
    await save_profile(context.session, pro, build_profile(record, Role.PRO, pro=pro_profile))
    await set_licence_verified(context.session, phone=pro.phone, is_verified=record["verified"])

    for index, photo in enumerate(record["work_photos"], start=1):
        context.rewind_clock(index * WORK_PHOTO_INTERVAL)
        media_key = await context.upload_file(photo["file"], pro)
        body = WorkPhotoInput(media_key=media_key, caption=photo.get("caption"))
        await add_work_photo(context.session, body, pro_id=pro.id)


async def seed_shop(context: SeedContext, key: str, record: Record) -> None:
    shop = await register_user(context, key, record)
    shop_profile = ShopProfileInput(**record)
    await save_profile(context.session, shop, build_profile(record, Role.SHOP, shop=shop_profile))


async def register_user(context: SeedContext, key: str, record: Record) -> User:
    """Create a user without a profile, and add it to `context` under `key`."""
    context.rewind_clock(ACCOUNT_AGE)
    user = await get_or_create_user(context.session, phone=record["phone"])
    user.language = Language(record["language"])
    context.users[key] = user
    if "address" in record:
        context.locations[key] = LocationInput(
            exact_lat=record["lat"],
            exact_lng=record["lng"],
            address_text=record["address"],
            district=record["district"],
        )
    return user


def build_profile(
    record: Record,
    role: Role,
    *,
    pro: ProProfileInput | None = None,
    shop: ShopProfileInput | None = None,
) -> ProfileInput:
    return ProfileInput(
        role=role,
        display_name=record["name"],
        base_lat=record["lat"],
        base_lng=record["lng"],
        pro=pro,
        shop=shop,
    )
