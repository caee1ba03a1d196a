"""The media volume, or the database beside it, fails during an upload or a deletion."""

import errno
import os
from unittest.mock import patch

from sqlalchemy import select

from hirfa.models import Media
from tests.support.api_client import parse_error
from tests.support.media import build_image, list_media_files

DISK_FULL_ERROR = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


async def test_failed_write_leaves_no_row_and_no_file(api_client, session, settings, client):
    # The photo is written, and its thumbnail is not.
    with patch("os.fsync", side_effect=[None, DISK_FULL_ERROR]):
        response = await api_client.post("/media", files={"file": build_image()}, user=client)

    assert parse_error(response) == (503, "storage_unavailable")
    assert await session.scalar(select(Media)) is None
    assert list_media_files(settings) == []


async def test_upload_interrupted_after_the_write_is_deleted_with_the_account(
    app, api_client, factory, settings, client
):
    save_files = app.state.storage.save_files

    async def save_files_and_raise(*arguments):
        await save_files(*arguments)
        raise ConnectionResetError

    with patch.object(app.state.storage, "save_files", save_files_and_raise):
        await api_client.post("/media", files={"file": build_image()}, user=client)
    assert len(list_media_files(settings)) == 2

    await factory.delete_account(client)

    assert list_media_files(settings) == []


async def test_scheduled_task_deletes_the_files_that_account_deletion_could_not(
    api_client, settings, run_tasks, pro
):
    with patch("pathlib.Path.unlink", side_effect=PermissionError):
        response = await api_client.delete("/me", user=pro)

    await run_tasks()

    assert response.status_code == 204
    assert list_media_files(settings) == []
