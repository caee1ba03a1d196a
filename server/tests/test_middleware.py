from tests.support.api_client import parse_error


async def test_body_over_the_limit_is_rejected_by_its_content_length(api_client):
    response = await api_client.post("/auth/request", json={"phone": "0" * 64 * 1024})

    assert parse_error(response) == (413, "payload_too_large")


async def test_endless_chunked_body_is_rejected(api_client):
    async def generate_chunks():
        while True:
            yield bytes(1024)

    response = await api_client.post("/auth/request", content=generate_chunks())

    assert parse_error(response) == (413, "payload_too_large")


async def test_json_response_is_not_cacheable(api_client, client):
    response = await api_client.get("/me", user=client)

    assert response.headers["Cache-Control"] == "no-store"
