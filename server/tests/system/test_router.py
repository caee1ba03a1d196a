async def test_health_needs_no_session(api_client):
    assert await api_client.get_json("/health") == {"status": "ok"}


async def test_config_describes_the_default_market(api_client):
    assert await api_client.get_json("/config") == {
        "country": "AE",
        "currency": "AED",
        "currencyDecimals": 2,
        "timeZone": "Asia/Dubai",
        "utcOffsetMinutes": 240,
        "mapLat": 25.2048,
        "mapLng": 55.2708,
    }
