import io

import pytest
from PIL import ExifTags, Image

from hirfa.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from hirfa.media.photos import convert_photo
from tests.support.media import build_image

ROTATE_90_ORIENTATION = 6


def convert_to_image(content):
    photo, _thumbnail = convert_photo(io.BytesIO(content))
    return Image.open(io.BytesIO(photo))


@pytest.mark.parametrize(
    ("size", "expected"),
    [((4000, 3000), (1600, 1200)), ((640, 480), (640, 480)), ((8000, 1), (1600, 1))],
)
def test_longest_side_is_at_most_1600_px(size, expected):
    assert convert_to_image(build_image(size)).size == expected


def test_photo_is_rotated_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_ORIENTATION

    assert convert_to_image(build_image((3200, 2400), exif=exif)).size == (1200, 1600)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "1"), ("WEBP", "RGB")],
)
def test_image_becomes_an_rgb_jpeg(image_format, mode):
    image = convert_to_image(build_image((3300, 20), mode=mode, image_format=image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


def test_transparent_pixels_become_white():
    image = convert_to_image(build_image(mode="RGBA", image_format="PNG"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_image_over_64_megapixels_is_rejected():
    with pytest.raises(PayloadTooLargeError):
        convert_to_image(build_image((8001, 8000), mode="1", image_format="PNG"))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image(image_format="GIF"), build_image((640, 480))[:700]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_other_content_is_rejected(content):
    with pytest.raises(UnsupportedMediaTypeError):
        convert_to_image(content)
