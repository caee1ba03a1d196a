"""Creates test data through the API, so that every row obeys the product's rules."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import count

from sqlalchemy import update

from hirfa.auth.sessions import create_auth_session, encode_token
from hirfa.clock import get_current_time
from hirfa.models import Job, MaterialRequest
from hirfa.users.service import get_or_create_user
from tests.support import bodies
from tests.support.api_client import SignedInUser, parse_success
from tests.support.media import build_image, read_sample

phone_numbers = count(971_501_000_001)


@dataclass(frozen=True)
class Resource:
    """A job, quote, material request or reply. `data` is the response that created it."""

    id: str
    owner: SignedInUser
    data: dict


class Factory:
    """`**overrides` are passed to the matching builder of `bodies`."""

    def __init__(self, app, api_client):
        self.session_factory = app.state.session_factory
        self.settings = app.state.settings
        self.api_client = api_client

    async def create_user(self, phone=None):
        """Sign in a user without a role. A known `phone` gives that user another session."""
        async with self.session_factory.begin() as session:
            user = await get_or_create_user(session, phone=phone or f"+{next(phone_numbers)}")
            auth_session = await create_auth_session(session, user)
        return SignedInUser(str(user.id), user.phone, encode_token(auth_session, self.settings))

    async def create_client(self, **overrides):
        user = await self.create_user()
        await self.save_profile(user, bodies.build_profile_body("client", **overrides))
        return user

    async def create_pro(self, **overrides):
        user = await self.create_user()
        licence_photo_key = await self.upload_photo(user)
        await self.save_profile(user, bodies.build_pro_body(licence_photo_key, **overrides))
        return user

    async def create_shop(self, **overrides):
        user = await self.create_user()
        await self.save_profile(user, bodies.build_shop_body(**overrides))
        return user

    async def save_profile(self, user, body):
        return parse_success(await self.api_client.put("/me/profile", json=body, user=user))

    async def update_pro(self, pro, **overrides):
        body = bodies.build_pro_body(await self.get_licence_photo_key(pro), **overrides)
        return await self.save_profile(pro, body)

    async def get_licence_photo_key(self, pro):
        account = await self.api_client.get_json("/me", user=pro)
        return account["pro"]["licencePhotoKey"]

    async def upload_photo(self, user):
        return await self.upload_file(user, build_image())

    async def upload_voice_note(self, user):
        return await self.upload_file(user, read_sample("tagged-20s.m4a"))

    async def upload_file(self, user, content):
        response = await self.api_client.post("/media", files={"file": content}, user=user)
        return parse_success(response)["key"]

    async def create_work_photo(self, pro, **overrides):
        body = {"mediaKey": await self.upload_photo(pro)} | overrides
        return await self.post_resource("/me/work-photos", pro, body)

    async def create_job(self, client=None, **overrides):
        client = client or await self.create_client()
        return await self.post_resource("/jobs", client, bodies.build_job_body(**overrides))

    async def create_quote(self, job, pro=None, **overrides):
        pro = pro or await self.create_pro()
        body = bodies.build_quote_body(**overrides)
        return await self.post_resource(f"/jobs/{job.id}/quotes", pro, body)

    async def withdraw_quote(self, quote):
        await self.post_resource(f"/quotes/{quote.id}/withdraw", quote.owner)

    async def hire_quote(self, job, quote):
        await self.post_resource(f"/jobs/{job.id}/hire", job.owner, {"quoteId": quote.id})

    async def cancel_job(self, job):
        await self.post_resource(f"/jobs/{job.id}/cancel", job.owner)

    async def complete_job(self, job, quote):
        """Hire `quote`, then complete `job`."""
        await self.hire_quote(job, quote)
        await self.post_resource(f"/jobs/{job.id}/complete", job.owner)

    async def expire_job(self, job):
        """Move `expires_at` into the past, without running the scheduled task."""
        await self.expire_rows(Job, Job.id == job.id)

    async def create_review(self, job, **overrides):
        body = {"jobId": job.id, "stars": 4} | overrides
        return await self.post_resource("/reviews", job.owner, body)

    async def create_request(self, requester=None, **overrides):
        requester = requester or await self.create_client()
        body = bodies.build_request_body(**overrides)
        return await self.post_resource("/requests", requester, body)

    async def create_reply(self, request, shop=None, **overrides):
        shop = shop or await self.create_shop()
        body = bodies.build_reply_body(**overrides)
        return await self.post_resource(f"/requests/{request.id}/replies", shop, body)

    async def withdraw_reply(self, reply):
        await self.post_resource(f"/replies/{reply.id}/withdraw", reply.owner)

    async def accept_reply(self, request, reply):
        path = f"/requests/{request.id}/accept"
        await self.post_resource(path, request.owner, {"replyId": reply.id})

    async def close_request(self, request):
        await self.post_resource(f"/requests/{request.id}/close", request.owner)

    async def expire_request(self, request):
        """Move `expires_at` into the past, without running the scheduled task."""
        await self.expire_rows(MaterialRequest, MaterialRequest.id == request.id)

    async def delete_account(self, user):
        response = await self.api_client.delete("/me", user=user)
        assert response.status_code == 204, response.text

    async def expire_rows(self, model, *filters):
        expires_at = get_current_time() - timedelta(minutes=1)
        async with self.session_factory.begin() as session:
            await session.execute(update(model).where(*filters).values(expires_at=expires_at))

    async def backdate_rows(self, model, age):
        async with self.session_factory.begin() as session:
            await session.execute(update(model).values(created_at=model.created_at - age))

    async def post_resource(self, path, user, body=None):
        data = parse_success(await self.api_client.post(path, json=body, user=user))
        return Resource(data["id"], user, data)
