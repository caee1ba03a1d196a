"""Validates an uploaded voice note and erases its metadata."""

import io
import struct

from mutagen.mp4 import MP4, MP4Info

from hirfa.errors import ErrorCode, PayloadTooLargeError, UnsupportedMediaTypeError

MAX_VOICE_BYTES = 5 * 1024 * 1024
MAX_DURATION_SECONDS = 120
DURATION_TOLERANCE_SECONDS = 2
AAC_CODEC_PREFIX = "mp4a.40"

BOX_HEADER = struct.Struct(">I4s")
EXTENDED_SIZE_BYTES = 8
CONTAINER_BOX_TYPES = (b"moov", b"trak")
METADATA_BOX_TYPES = (b"udta", b"meta", b"uuid", b"free", b"skip")


def is_mp4(header: bytes) -> bool:
    return header[4:8] == b"ftyp"


def convert_voice_note(content: bytes) -> tuple[bytes, int]:
    """Return the content without metadata, and its duration in whole seconds."""
    try:
        audio: MP4Info | None = MP4(io.BytesIO(content)).info
    except Exception as error:
        # mutagen raises built-in exception types as well as its own for malformed input.
        raise UnsupportedMediaTypeError from error
    if audio is None or not audio.codec.startswith(AAC_CODEC_PREFIX) or audio.length <= 0:
        raise UnsupportedMediaTypeError
    if audio.length > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise PayloadTooLargeError(
            f"A voice note lasts at most {MAX_DURATION_SECONDS} seconds", ErrorCode.VOICE_TOO_LONG
        )

    buffer = bytearray(content)
    box_types = erase_metadata_boxes(memoryview(buffer))
    if box_types.count(b"trak") != 1:
        # A second track is video or timed metadata.
        raise UnsupportedMediaTypeError
    duration_seconds = min(max(1, round(audio.length)), MAX_DURATION_SECONDS)
    return bytes(buffer), duration_seconds


def erase_metadata_boxes(boxes: memoryview) -> list[bytes]:
    """Overwrite metadata boxes with `free` boxes of equal size; return every box type seen.

    mutagen deletes only iTunes tags, while recorders also write a location to `udta` and `meta`.
    Equal sizes keep the sample offsets valid.
    """
    box_types = []
    while len(boxes) >= BOX_HEADER.size:
        box_type, header_size, box_size = parse_box_header(boxes)
        box_types.append(box_type)
        payload = boxes[header_size:box_size]
        if box_type in CONTAINER_BOX_TYPES:
            box_types += erase_metadata_boxes(payload)
        elif box_type in METADATA_BOX_TYPES:
            boxes[4:8] = b"free"
            payload[:] = bytes(len(payload))
        boxes = boxes[box_size:]
    return box_types


def parse_box_header(boxes: memoryview) -> tuple[bytes, int, int]:
    """Return the type, header size and total size of the first box (ISO 14496-12)."""
    box_size, box_type = BOX_HEADER.unpack_from(boxes)
    header_size = BOX_HEADER.size
    if box_size == 0:  # The box extends to the end of the file.
        box_size = len(boxes)
    elif box_size == 1:  # A 64-bit size follows the type.
        header_size += EXTENDED_SIZE_BYTES
        box_size = int.from_bytes(boxes[BOX_HEADER.size : header_size])
    if not header_size <= box_size <= len(boxes):
        raise UnsupportedMediaTypeError
    return box_type, header_size, box_size
