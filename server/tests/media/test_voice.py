import io

import pytest
from mutagen.mp4 import MP4

from hirfa.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from hirfa.media.voice import convert_voice_note
from tests.support.media import read_sample


@pytest.mark.parametrize("metadata", [b"Private Name", b"loci"], ids=["artist", "location"])
def test_metadata_is_erased(metadata):
    original = read_sample("tagged-20s.m4a")

    content, _duration = convert_voice_note(original)

    assert metadata in original
    assert metadata not in content


def test_audio_is_unchanged():
    original = read_sample("tagged-20s.m4a")
    metadata_offset = original.index(b"udta")

    content, _duration = convert_voice_note(original)

    assert content[:metadata_offset] == original[:metadata_offset]
    assert round(MP4(io.BytesIO(content)).info.length) == 20


def test_duration_within_the_tolerance_is_reported_as_120_seconds():
    _content, duration_seconds = convert_voice_note(read_sample("silent-121s.m4a"))

    assert duration_seconds == 120


def test_longer_recording_is_rejected():
    with pytest.raises(PayloadTooLargeError):
        convert_voice_note(read_sample("silent-125s.m4a"))


@pytest.mark.parametrize("file_name", ["alac.m4a", "video.mp4"])
def test_only_aac_audio_is_accepted(file_name):
    with pytest.raises(UnsupportedMediaTypeError):
        convert_voice_note(read_sample(file_name))


@pytest.mark.parametrize("byte_count", [12, 100, 1200, 2170])
def test_truncated_file_is_rejected(byte_count):
    with pytest.raises(UnsupportedMediaTypeError):
        convert_voice_note(read_sample("tagged-20s.m4a")[:byte_count])
