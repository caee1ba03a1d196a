"""Media files in a directory that all server processes share."""

import asyncio
import logging
import os
from collections.abc import Sequence
from pathlib import Path

from hirfa.errors import ErrorCode, NotFoundError, ServiceUnavailableError
from hirfa.media.models import PHOTO_EXTENSION

logger = logging.getLogger(__name__)


def build_relative_path(key: str, *, is_thumbnail: bool = False) -> Path:
    """Return the path of `key` below the media directory. A voice note has no thumbnail."""
    has_prefix = is_thumbnail and key.endswith(PHOTO_EXTENSION)
    return Path(key[:2], f"thumbnail-{key}" if has_prefix else key)


class MediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, key: str, *, is_thumbnail: bool = False) -> Path:
        return self.directory / build_relative_path(key, is_thumbnail=is_thumbnail)

    async def find_file(self, key: str, *, is_thumbnail: bool) -> Path:
        path = self.get_path(key, is_thumbnail=is_thumbnail)
        if not await asyncio.to_thread(path.is_file):
            raise NotFoundError("Media file")
        return path

    async def save_files(self, key: str, content: bytes, thumbnail: bytes | None) -> None:
        contents_by_path = {self.get_path(key): content}
        if thumbnail is not None:
            contents_by_path[self.get_path(key, is_thumbnail=True)] = thumbnail
        try:
            await asyncio.to_thread(write_files, contents_by_path)
        except OSError as error:
            logger.error("Writing to the media directory failed: %s", error)
            raise ServiceUnavailableError(
                ErrorCode.STORAGE_UNAVAILABLE, "The file could not be stored"
            ) from error

    async def delete_files(self, keys: Sequence[str]) -> None:
        paths = [self.get_path(key) for key in keys]
        thumbnail_paths = [self.get_path(key, is_thumbnail=True) for key in keys]
        await asyncio.to_thread(unlink_files, paths + thumbnail_paths)


def write_files(contents_by_path: dict[Path, bytes]) -> None:
    """Write every file durably, or none of them."""
    try:
        for path, content in contents_by_path.items():
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
    except OSError:
        unlink_files(list(contents_by_path))
        raise


def unlink_files(paths: list[Path]) -> None:
    for path in paths:
        path.unlink(missing_ok=True)
