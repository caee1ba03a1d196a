"""Valid request bodies. Keyword arguments override fields by their camelCase names."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from hirfa.clock import get_current_date

EXACT_LAT = 25.077213
EXACT_LNG = 55.140347
APPROX_LAT = 25.08
APPROX_LNG = 55.14
ADDRESS_TEXT = "Marina Gate 2, flat 1804"
LICENCE_NO = "DED-774411"
KM_PER_LATITUDE_DEGREE = 111.195
LOCATION = {
    "exactLat": EXACT_LAT,
    "exactLng": EXACT_LNG,
    "addressText": ADDRESS_TEXT,
    "district": "Dubai Marina",
}


def format_market_date(*, days_from_today):
    today = get_current_date(ZoneInfo("Asia/Dubai"))
    return (today + timedelta(days=days_from_today)).isoformat()


def build_profile_body(role, *, distance_km=1, **overrides):
    """The base location is `distance_km` north of the default approximate location."""
    return {
        "role": role,
        "displayName": "Layla Haddad",
        "baseLat": APPROX_LAT + distance_km / KM_PER_LATITUDE_DEGREE,
        "baseLng": APPROX_LNG,
    } | overrides


def build_pro_body(licence_photo_key, *, distance_km=4, **overrides):
    """`overrides` apply to the `pro` section."""
    pro = {
        "kind": "technician",
        "trades": ["plumbing"],
        "radiusKm": 10,
        "licenceNo": LICENCE_NO,
        "licencePhotoKey": licence_photo_key,
    } | overrides
    return build_profile_body("pro", distance_km=distance_km, displayName="Imran Qureshi", pro=pro)


def build_shop_body(*, distance_km=3, **overrides):
    """`overrides` apply to the `shop` section."""
    shop = {"shopName": "Al Noor Supplies", "categories": ["steel"], "radiusKm": 10} | overrides
    return build_profile_body("shop", distance_km=distance_km, displayName="Omar Saleh", shop=shop)


def build_job_body(**overrides):
    return {
        "trade": "plumbing",
        "title": "Kitchen sink leaks",
        "description": "Water collects under the trap.",
        "photoKeys": [],
        "budgetMin": 200,
        "budgetMax": 400,
        "urgency": "normal",
        **LOCATION,
    } | overrides


def build_quote_body(**overrides):
    return {"price": 250, "days": 1} | overrides


def build_request_body(**overrides):
    return {
        "items": [{"name": "Cement", "qty": 50, "unit": "bag"}],
        "photoKeys": [],
        "neededBy": format_market_date(days_from_today=3),
        **LOCATION,
    } | overrides


def build_reply_body(**overrides):
    return {"totalPrice": 900, "deliveryHours": 24} | overrides
