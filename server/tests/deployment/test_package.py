"""Installs the server into a new virtual environment, as docs/deployment.md does."""

import os
import subprocess
import sys
import venv
from importlib.metadata import Distribution

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.api_client import ApiClient
from tests.support.server_process import run_server_process

pytestmark = pytest.mark.package_index

INSTALL_ARGUMENTS = "install --quiet --no-compile --constraint requirements.txt ."


@pytest.fixture(scope="module")
def environment_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("venv")
    venv.create(directory, symlinks=True)
    pip_command = [sys.executable, "-m", "pip", "--python", directory / "bin/python"]
    subprocess.run(
        [*pip_command, *INSTALL_ARGUMENTS.split()],
        cwd=SERVER_DIRECTORY,
        # With retries, an unreachable package index delays every package by several seconds.
        env=os.environ | {"PIP_RETRIES": "0"},
        check=True,
    )
    return directory


def test_package_holds_only_hirfa(environment_directory):
    [metadata_directory] = environment_directory.glob("lib/*/site-packages/hirfa*.dist-info")

    top_level_names = {file.parts[0] for file in Distribution.at(metadata_directory).files}

    assert top_level_names == {"hirfa", metadata_directory.name}


async def test_installed_package_serves_only_the_production_routes(
    environment_directory, production_environment, tmp_path
):
    async with (
        run_server_process(environment_directory / "bin/python", tmp_path) as server,
        ApiClient.connect(server.address) as api_client,
    ):
        code_request = await api_client.post("/auth/request", json={"phone": "+971509876543"})
        latest_code = await api_client.get("/dev/latest-code")

    assert (code_request.status_code, latest_code.status_code) == (202, 404)
