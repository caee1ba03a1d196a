"""Searches text for the values of a `Scenario` that an actor must not see."""

from hirfa.geo import encode_geohash
from tests.support.bodies import ADDRESS_TEXT, APPROX_LAT, APPROX_LNG, EXACT_LAT, EXACT_LNG
from tests.support.scenario import PRICES_BY_ACTOR


def list_private_values(scenario):
    """Return `(label, value, actors who may always see it)`."""
    values = [
        ("geohash", encode_geohash(APPROX_LAT, APPROX_LNG), set()),
        ("address", ADDRESS_TEXT, {"owner"}),
        ("exact latitude", EXACT_LAT, {"owner"}),
        ("exact longitude", EXACT_LNG, {"owner"}),
    ]
    for actor, price in PRICES_BY_ACTOR.items():
        values.append((f"{actor} price", price, {actor, "owner"}))
    for actor, account in scenario.accounts.items():
        values.append((f"{actor} phone", account["phone"].removeprefix("+971"), {actor}))
        if account["role"] is not None:
            values.append((f"{actor} base latitude", account["baseLat"], {actor}))
        if account["role"] == "pro":
            values.append((f"{actor} licence number", account["pro"]["licenceNo"], {actor}))
            values.append((f"{actor} licence photo", account["pro"]["licencePhotoKey"], {actor}))
    return values


def find_revealed_labels(scenario, actor, text):
    return {
        label
        for label, value, permitted_actors in list_private_values(scenario)
        if actor not in permitted_actors and str(value) in text
    }
