import re
import signal

from tests.support.api_client import ApiClient, SignedInUser, parse_success
from tests.support.bodies import (
    ADDRESS_TEXT,
    EXACT_LAT,
    EXACT_LNG,
    LICENCE_NO,
    build_job_body,
    build_profile_body,
)
from tests.support.factory import Factory
from tests.support.server_process import run_server_process
from tests.support.sign_in import PHONE
from tests.support.sockets import connect_socket


async def sign_in_after_failed_delivery(api_client, smtp_listener):
    """Return the user and the code that they signed in with."""
    smtp_listener.rejected_command = "RCPT"
    await api_client.post("/auth/request", json={"phone": PHONE})
    smtp_listener.rejected_command = None
    await api_client.post("/auth/request", json={"phone": PHONE})

    [message] = smtp_listener.messages
    [code] = re.findall(r"\d{6}", message.get_payload())
    result = parse_success(
        await api_client.post("/auth/verify", json={"phone": PHONE, "code": code})
    )
    return SignedInUser(result["user"]["id"], PHONE, result["token"]), code


async def exchange_contacts(factory, client, pro):
    await factory.save_profile(client, build_profile_body("client"))
    await factory.api_client.post("/jobs", json=build_job_body(title=""), user=client)
    job = await factory.create_job(client)
    await factory.hire_quote(job, await factory.create_quote(job, pro))
    for user in (client, pro):
        await factory.api_client.get_json(f"/jobs/{job.id}/contact", user=user)


async def test_logs_hold_no_phone_address_code_or_token(
    app, empty_database, production_environment, smtp_listener
):
    async with run_server_process() as server, ApiClient.connect(server.address) as api_client:
        factory = Factory(app, api_client)
        client, code = await sign_in_after_failed_delivery(api_client, smtp_listener)
        pro = await factory.create_pro()
        async with connect_socket(server.address, client):
            await exchange_contacts(factory, client, pro)
        await factory.delete_account(client)
        await server.stop_with_signal(signal.SIGTERM)

    phones = [user.phone.removeprefix("+971") for user in (client, pro)]
    values = [
        *phones,
        code,
        client.token,
        pro.token,
        ADDRESS_TEXT,
        EXACT_LAT,
        EXACT_LNG,
        LICENCE_NO,
    ]
    assert '/contact HTTP/1.1" 200' in server.output
    assert "SMTP delivery failed" in server.output
    assert [value for value in values if str(value) in server.output] == []
