"""One client's jobs and material requests, and a user for each possible relation to them."""

from unittest.mock import AsyncMock

import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from tests.support.api_client import ApiClient
from tests.support.databases import delete_all_rows
from tests.support.factory import Factory
from tests.support.sign_in import SignInFlow

OWNER = {"owner"}
CLIENTS = OWNER | {"other_client"}
MATCHING_PROS = {"quoting_pro", "declined_pro", "hired_pro"}
PROS = MATCHING_PROS | {"non_matching_pro"}
SHOPS = {"replying_shop", "declined_shop", "accepted_shop"}
SIGNED_IN_ACTORS = CLIENTS | PROS | SHOPS | {"user_without_role"}
ALL_ACTORS = SIGNED_IN_ACTORS | {"signed_out"}

PRICES_BY_ACTOR = {
    "quoting_pro": 251.37,
    "declined_pro": 262.48,
    "hired_pro": 273.59,
    "replying_shop": 914.26,
    "declined_shop": 925.37,
    "accepted_shop": 936.48,
}


class Scenario:
    def __init__(self, app):
        self.app = app
        self.api_client = ApiClient.for_app(app)
        self.factory = Factory(app, self.api_client)
        self.sign_in_flow = SignInFlow(self.api_client, app.state.otp_sender)
        self.users = {}
        self.accounts = {}

    async def create_users(self):
        await delete_all_rows(self.app.state.session_factory)
        self.users["user_without_role"] = await self.factory.create_user()
        for index, actor in enumerate(sorted(CLIENTS | PROS | SHOPS)):
            self.users[actor] = await self.create_actor(actor, distance_km=1 + index / 2)
        for actor, user in self.users.items():
            self.accounts[actor] = await self.api_client.get_json("/me", user=user)

    async def create_actor(self, actor, *, distance_km):
        if actor in CLIENTS:
            return await self.factory.create_client(distance_km=distance_km)
        if actor in SHOPS:
            return await self.factory.create_shop(distance_km=distance_km)
        trade = "plumbing" if actor in MATCHING_PROS else "electrical"
        return await self.factory.create_pro(
            distance_km=distance_km, trades=[trade], licenceNo=f"DED-{actor}"
        )

    async def create_resources(self):
        await self.create_jobs()
        await self.create_requests()
        self.work_photo = await self.factory.create_work_photo(self.users["hired_pro"])
        await self.sign_in_flow.request_code()

    async def create_jobs(self):
        self.jobs = [await self.factory.create_job(self.users["owner"]) for _ in range(5)]
        _unquoted_job, self.quoted_job, hired_job, self.completed_job, reviewed_job = self.jobs
        self.sent_quote = await self.create_quote(self.quoted_job, "quoting_pro")
        await self.create_quote(hired_job, "declined_pro")
        await self.factory.hire_quote(hired_job, await self.create_quote(hired_job, "hired_pro"))
        for job in (self.completed_job, reviewed_job):
            await self.factory.complete_job(job, await self.create_quote(job, "hired_pro"))
        await self.factory.create_review(reviewed_job)

    async def create_requests(self):
        self.requests = [await self.factory.create_request(self.users["owner"]) for _ in range(3)]
        _unreplied_request, self.replied_request, accepted_request = self.requests
        self.sent_reply = await self.create_reply(self.replied_request, "replying_shop")
        await self.create_reply(accepted_request, "declined_shop")
        accepted_reply = await self.create_reply(accepted_request, "accepted_shop")
        await self.factory.accept_reply(accepted_request, accepted_reply)

    async def create_quote(self, job, actor):
        return await self.factory.create_quote(job, self.users[actor], price=PRICES_BY_ACTOR[actor])

    async def create_reply(self, request, actor):
        price = PRICES_BY_ACTOR[actor]
        return await self.factory.create_reply(request, self.users[actor], totalPrice=price)

    async def send_and_roll_back(self, actor, method, path, **options):
        """Return the response to a request, and leave the scenario's rows and files unchanged."""
        async with self.app.state.engine.connect() as connection:
            await connection.begin()
            session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="rollback_only"
            )
            with pytest.MonkeyPatch.context() as monkeypatch:
                monkeypatch.setattr(self.app.state, "session_factory", session_factory)
                monkeypatch.setattr(self.app.state.storage, "delete_files", AsyncMock())
                user = None if actor == "signed_out" else self.users[actor]
                return await self.api_client.request(method, path, user=user, **options)
