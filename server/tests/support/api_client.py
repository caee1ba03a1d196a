from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

RESPONSE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class SignedInUser:
    id: str
    phone: str
    token: str


class ApiClient:
    """An HTTP client whose methods take `user=`, and pass other options to httpx."""

    def __init__(self, http_client):
        self.http_client = http_client

    @classmethod
    def for_app(cls, app):
        transport = httpx.ASGITransport(app)
        return cls(httpx.AsyncClient(transport=transport, base_url="http://localhost"))

    @classmethod
    @asynccontextmanager
    async def connect(cls, address):
        """Yield a client for the real server at `host:port`."""
        async with httpx.AsyncClient(
            base_url=f"http://{address}", timeout=RESPONSE_TIMEOUT_SECONDS, trust_env=False
        ) as http_client:
            yield cls(http_client)

    async def request(self, method, path, *, user=None, headers=None, **options):
        all_headers = dict(headers or {})
        if user is not None:
            all_headers["Authorization"] = f"Bearer {user.token}"
        return await self.http_client.request(method, path, headers=all_headers, **options)

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, **options):
        return await self.request("POST", path, **options)

    async def put(self, path, **options):
        return await self.request("PUT", path, **options)

    async def patch(self, path, **options):
        return await self.request("PATCH", path, **options)

    async def delete(self, path, **options):
        return await self.request("DELETE", path, **options)

    async def get_json(self, path, **options):
        return parse_success(await self.get(path, **options))

    async def get_items(self, path, **options):
        page = await self.get_json(path, **options)
        return page["items"]

    async def get_item_values(self, path, field, **options):
        return [item[field] for item in await self.get_items(path, **options)]


def parse_success(response):
    assert response.is_success, response.text
    return response.json()


def parse_error(response):
    """Return `(status code, error code)`; the error code is None for a success."""
    return response.status_code, None if response.is_success else response.json()["error"]


def list_invalid_fields(response):
    assert response.status_code == 422, response.text
    return list(response.json()["fields"])
