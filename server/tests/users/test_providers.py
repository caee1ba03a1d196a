"""The feed and the inbox check the session in their own statement, not in a dependency."""

import pytest

from hirfa.models import AuthSession
from tests.support.api_client import parse_error

pytestmark = pytest.mark.parametrize("path", ["/feed", "/inbox"])


@pytest.fixture
def provider(path, pro, shop):
    return pro if path == "/feed" else shop


async def test_revoked_session_is_rejected(api_client, factory, provider, path):
    # A second session of the same user must not make the revoked one valid.
    await factory.create_user(provider.phone)
    await api_client.post("/auth/logout", user=provider)

    assert parse_error(await api_client.get(path, user=provider)) == (401, "unauthorized")


async def test_expired_session_is_rejected(api_client, factory, provider, path):
    await factory.expire_rows(AuthSession)

    assert parse_error(await api_client.get(path, user=provider)) == (401, "unauthorized")


async def test_user_without_a_role_is_rejected(api_client, factory, path):
    response = await api_client.get(path, user=await factory.create_user())

    assert parse_error(response) == (403, "wrong_role")
