"""The boundaries of request body sizes."""

import pytest

from tests.support.api_client import parse_error
from tests.support.media import build_image

JSON_LIMIT_BYTES = 64 * 1024
PHOTO_LIMIT_BYTES = 15 * 1024 * 1024
CHUNK_BYTES = 32 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
BODY_LIMITS = [
    ("/jobs", {"Content-Type": "application/json"}, JSON_LIMIT_BYTES),
    ("/media", MULTIPART_HEADERS, PHOTO_LIMIT_BYTES),
]


class InfiniteBody:
    """A request body that counts the bytes that the server reads."""

    def __init__(self):
        self.byte_count = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while True:
            self.byte_count += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)


@pytest.mark.parametrize(("path", "headers", "limit"), BODY_LIMITS)
async def test_large_content_length_is_rejected_unread(api_client, client, path, headers, limit):
    body = InfiniteBody()
    headers = headers | {"Content-Length": str(limit + CHUNK_BYTES)}

    response = await api_client.post(path, content=body, headers=headers, user=client)

    assert parse_error(response) == (413, "payload_too_large")
    assert body.byte_count == 0


@pytest.mark.parametrize(("path", "headers", "limit"), BODY_LIMITS)
async def test_chunked_body_is_read_only_up_to_the_limit(api_client, client, path, headers, limit):
    body = InfiniteBody()

    response = await api_client.post(path, content=body, headers=headers, user=client)

    assert parse_error(response) == (413, "payload_too_large")
    assert body.byte_count <= limit + CHUNK_BYTES


@pytest.mark.parametrize(("excess_bytes", "status_code"), [(0, 202), (1, 413)])
async def test_json_size_limit_is_inclusive(api_client, excess_bytes, status_code):
    content = b'{"phone": "+971501234567"}'.ljust(JSON_LIMIT_BYTES + excess_bytes)
    headers = {"Content-Type": "application/json"}

    response = await api_client.post("/auth/request", content=content, headers=headers)

    assert response.status_code == status_code


@pytest.mark.parametrize(("excess_bytes", "status_code"), [(0, 201), (1, 413)])
async def test_photo_size_limit_is_inclusive(api_client, client, excess_bytes, status_code):
    content = build_image().ljust(PHOTO_LIMIT_BYTES + excess_bytes)

    response = await api_client.post("/media", files={"file": content}, user=client)

    assert response.status_code == status_code
