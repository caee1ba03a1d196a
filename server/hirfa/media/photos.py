"""Re-encodes an uploaded image as an upright JPEG without metadata."""

import io
import math
from typing import BinaryIO

from PIL import Image, ImageOps

from hirfa.errors import PayloadTooLargeError, UnsupportedMediaTypeError

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
MAX_SIDE_PX = 1600
THUMBNAIL_SIDE_PX = 400
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def convert_photo(file: BinaryIO) -> tuple[bytes, bytes]:
    """Return the JPEG content of the photo and of its thumbnail."""
    try:
        image = decode_image(file)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"A photo has at most {MAX_PIXEL_COUNT} pixels") from error
    except Exception as error:
        # Pillow's decoders raise many unrelated exception types for malformed input.
        raise UnsupportedMediaTypeError from error

    content = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    return content, encode_jpeg(image)


def decode_image(file: BinaryIO) -> Image.Image:
    """Return an upright RGB image of at most `MAX_SIDE_PX` a side."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # `draft` decodes a JPEG at a reduced scale, given a size with the source's aspect ratio.
        scale = MAX_SIDE_PX / max(source.size)
        source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
        source.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image holds none of the source's metadata, and makes transparent pixels white.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
