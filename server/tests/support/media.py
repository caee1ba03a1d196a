import io
from pathlib import Path

from PIL import Image

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"


def build_image(size=(64, 48), *, mode="RGB", image_format="JPEG", **save_options):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def read_sample(file_name):
    return (SAMPLES_DIRECTORY / file_name).read_bytes()


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
