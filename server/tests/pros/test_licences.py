import asyncio

import pytest
from typer.testing import CliRunner

from hirfa.cli import cli
from tests.support.bodies import LICENCE_NO


@pytest.fixture
def run_licences_command(database_url):
    async def run_command(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        # The command starts an event loop of its own.
        return await asyncio.to_thread(runner.invoke, cli, ["licences", *arguments])

    return run_command


@pytest.fixture
async def verified_pro(run_licences_command, pro):
    await run_licences_command("verify", pro.phone)
    return pro


async def is_verified(api_client, pro):
    profile = await api_client.get_json(f"/pros/{pro.id}", user=pro)
    return profile["verified"]


async def test_verify_sets_the_badge(api_client, verified_pro):
    assert await is_verified(api_client, verified_pro)


async def test_revoke_removes_the_badge(api_client, run_licences_command, verified_pro):
    await run_licences_command("revoke", verified_pro.phone)

    assert not await is_verified(api_client, verified_pro)


async def test_phone_of_a_client_is_an_error(run_licences_command, client):
    result = await run_licences_command("verify", client.phone)

    assert result.exit_code == 1
    assert f"A pro with phone {client.phone} was not found" in result.output


async def test_list_shows_pending_licences_first(run_licences_command, factory, verified_pro):
    pending_pro = await factory.create_pro()

    result = await run_licences_command("list")

    rows = [line.split("\t")[:2] for line in result.output.splitlines()]
    assert rows == [["pending", pending_pro.phone], ["verified", verified_pro.phone]]


async def test_list_shows_the_number_and_the_photo_path(run_licences_command, settings, pro):
    result = await run_licences_command("list")

    *_, licence_no, photo_path = result.output.strip().split("\t")
    assert LICENCE_NO in licence_no
    assert (settings.media_directory / photo_path).is_file()


async def test_new_licence_number_resets_verification(api_client, factory, verified_pro):
    await factory.update_pro(verified_pro, licenceNo="DED-1")

    assert not await is_verified(api_client, verified_pro)


async def test_new_licence_photo_resets_verification(api_client, factory, verified_pro):
    await factory.update_pro(verified_pro, licencePhotoKey=await factory.upload_photo(verified_pro))

    assert not await is_verified(api_client, verified_pro)


async def test_other_edits_keep_verification(api_client, factory, verified_pro):
    await factory.update_pro(verified_pro, radiusKm=50)

    assert await is_verified(api_client, verified_pro)


async def test_pro_cannot_verify_their_own_licence(api_client, factory, pro):
    await factory.update_pro(pro, verified=True)

    assert not await is_verified(api_client, pro)
