from dataclasses import replace

import jwt

from hirfa.models import AuthSession
from tests.support.api_client import parse_error


async def test_token_from_verification_authenticates(api_client, sign_in_flow):
    token = (await sign_in_flow.sign_in()).json()["token"]

    response = await api_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_missing_token_is_rejected(api_client):
    assert parse_error(await api_client.get("/me")) == (401, "unauthorized")


async def test_token_signed_with_another_secret_is_rejected(api_client, client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-secret-0123456789-abcdefghij")

    response = await api_client.get("/me", user=replace(client, token=token))

    assert response.status_code == 401


async def test_expired_session_is_rejected(api_client, factory, client):
    await factory.expire_rows(AuthSession)

    assert (await api_client.get("/me", user=client)).status_code == 401


async def test_logout_revokes_the_token(api_client, client):
    await api_client.post("/auth/logout", user=client)

    assert (await api_client.get("/me", user=client)).status_code == 401


async def test_logout_keeps_other_sessions(api_client, factory, client):
    other_device = await factory.create_user(client.phone)

    await api_client.post("/auth/logout", user=client)

    assert (await api_client.get("/me", user=other_device)).status_code == 200


async def test_push_token_does_not_outlive_its_session(api_client, factory, client):
    await api_client.patch("/me", json={"pushToken": "installation-1"}, user=client)

    await api_client.post("/auth/logout", user=client)

    account = await api_client.get_json("/me", user=await factory.create_user(client.phone))
    assert account["pushToken"] is None


async def test_user_without_a_role_cannot_use_role_routes(api_client, factory):
    response = await api_client.get("/jobs", user=await factory.create_user())

    assert parse_error(response) == (403, "wrong_role")
