import io
import re

import pytest
from PIL import ExifTags, Image

from hirfa.models import Media
from tests.support.api_client import parse_error
from tests.support.media import build_image, list_media_files, read_sample


async def post_file(api_client, user, file):
    return await api_client.post("/media", files={"file": file}, user=user)


async def test_format_is_read_from_the_content(api_client, client):
    file = ("photo.jpg", read_sample("tagged-20s.m4a"), "image/jpeg")

    upload = (await post_file(api_client, client, file)).json()

    assert re.fullmatch(r"[0-9a-f]{32}\.m4a", upload["key"])
    assert upload["durationSeconds"] == 20


async def test_stored_photo_has_no_gps_tag_or_other_metadata(factory, settings, client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (25.0, 4.0, 38.0)}
    content = build_image(exif=exif, comment="private", xmp=b"private")

    await factory.upload_file(client, content)

    photo_path, thumbnail_path = list_media_files(settings)
    for stored_content in (photo_path.read_bytes(), thumbnail_path.read_bytes()):
        assert dict(Image.open(io.BytesIO(stored_content)).getexif()) == {}
        assert b"private" not in stored_content


async def test_unknown_format_is_rejected(api_client, client):
    response = await post_file(api_client, client, b"%PDF-1.7")

    assert parse_error(response) == (415, "unsupported_media_type")


async def test_voice_note_over_five_megabytes_is_rejected(api_client, client):
    content = read_sample("tagged-20s.m4a") + bytes(5 * 1024 * 1024)

    assert parse_error(await post_file(api_client, client, content)) == (413, "payload_too_large")


async def test_upload_201_of_a_day_is_rejected(api_client, session, client):
    session.add_all(Media(key=f"{index}.jpg", owner_id=client.id) for index in range(200))
    await session.commit()

    response = await post_file(api_client, client, build_image())

    assert parse_error(response) == (429, "upload_limit_reached")


async def test_thumbnail_is_400_px(api_client, factory, client):
    key = await factory.upload_file(client, build_image((1600, 1200)))

    response = await api_client.get(f"/media/{key}?size=thumbnail", user=client)

    assert Image.open(io.BytesIO(response.content)).size == (400, 300)


async def test_range_request_returns_part_of_the_file(api_client, factory, client):
    key = await factory.upload_voice_note(client)

    response = await api_client.get(f"/media/{key}", headers={"Range": "bytes=4-7"}, user=client)

    assert (response.status_code, response.content) == (206, b"ftyp")


@pytest.mark.parametrize(("byte_range", "status_code"), [("lines=1", 422), ("bytes=999999-", 416)])
async def test_invalid_range_has_an_error_body(
    api_client, factory, client, byte_range, status_code
):
    key = await factory.upload_voice_note(client)

    response = await api_client.get(f"/media/{key}", headers={"Range": byte_range}, user=client)

    assert parse_error(response) == (status_code, "validation_failed")


async def test_media_requires_a_session(api_client, factory, pro):
    photo = await factory.create_work_photo(pro)

    assert (await api_client.get(f"/media/{photo.data['mediaKey']}")).status_code == 401
