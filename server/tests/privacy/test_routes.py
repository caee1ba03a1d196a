"""Calls every route as every actor, and searches the whole responses for private values."""

import pytest

from hirfa.api import ROUTERS
from tests.privacy.private_values import find_revealed_labels
from tests.support.routes import ALLOWED_ACTORS_BY_ROUTE, call_route
from tests.support.scenario import ALL_ACTORS

OWNER_CONTACT = {"owner phone", "address", "exact latitude", "exact longitude"}
REVEALED_LABELS = {
    ("GET /jobs/{id}/contact", "hired_pro"): OWNER_CONTACT,
    ("GET /jobs/{id}/contact", "owner"): {"hired_pro phone"},
    ("GET /requests/{id}/contact", "accepted_shop"): OWNER_CONTACT,
    ("GET /requests/{id}/contact", "owner"): {"accepted_shop phone"},
}
# Covered by test_events.py.
SOCKET_ROUTE = "WEBSOCKET /ws"


@pytest.fixture(scope="module", params=ALLOWED_ACTORS_BY_ROUTE)
def route(request):
    return request.param


@pytest.fixture(scope="module")
async def responses_by_actor(scenario, route):
    return {actor: await call_route(scenario, route, actor) for actor in sorted(ALL_ACTORS)}


def test_every_route_has_an_entry(app):
    documented_routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }
    # These include sockets and routes with `include_in_schema=False`.
    router_routes = {
        f"{method} {route.path}"
        for router in ROUTERS
        for route in router.routes
        for method in getattr(route, "methods", ["WEBSOCKET"])
    }

    assert documented_routes | router_routes == {*ALLOWED_ACTORS_BY_ROUTE, SOCKET_ROUTE}


def test_route_succeeds_only_for_its_actors(route, responses_by_actor):
    successful_actors = {
        actor
        for actor, responses in responses_by_actor.items()
        if any(response.is_success for response in responses)
    }

    assert successful_actors == ALLOWED_ACTORS_BY_ROUTE[route]


def test_route_reveals_only_the_contacts_of_a_hire(scenario, route, responses_by_actor):
    for actor, responses in responses_by_actor.items():
        text = "\n".join(f"{response.headers.raw} {response.text}" for response in responses)

        expected = REVEALED_LABELS.get((route, actor), set())
        assert find_revealed_labels(scenario, actor, text) == expected, actor
