async def test_json_response_is_not_cacheable(api_client, client):
    response = await api_client.get("/me", user=client)

    assert response.headers["Cache-Control"] == "no-store"
