"""Every HTTP route, who may use it, and valid requests to it within a `Scenario`."""

import re

from tests.support import bodies
from tests.support.media import build_image
from tests.support.scenario import (
    ALL_ACTORS,
    CLIENTS,
    MATCHING_PROS,
    OWNER,
    PROS,
    SHOPS,
    SIGNED_IN_ACTORS,
)

# The actors for whom the route succeeds on at least one of the paths of `list_paths`.
ALLOWED_ACTORS_BY_ROUTE = {
    "GET /health": ALL_ACTORS,
    "GET /config": ALL_ACTORS,
    "POST /auth/request": ALL_ACTORS,
    "POST /auth/verify": ALL_ACTORS,
    "POST /auth/logout": SIGNED_IN_ACTORS,
    "GET /me": SIGNED_IN_ACTORS,
    "PATCH /me": SIGNED_IN_ACTORS,
    "DELETE /me": SIGNED_IN_ACTORS,
    # The body names the hired pro's licence photo.
    "PUT /me/profile": {"hired_pro"},
    "POST /me/work-photos": {"hired_pro"},
    "DELETE /me/work-photos/{id}": {"hired_pro"},
    "POST /media": SIGNED_IN_ACTORS,
    # The key is that of the hired pro's licence photo.
    "GET /media/{key}": {"hired_pro"},
    "POST /jobs": CLIENTS,
    "GET /jobs": CLIENTS,
    "GET /jobs/{id}": OWNER,
    "PUT /jobs/{id}": OWNER,
    "POST /jobs/{id}/hire": OWNER,
    "POST /jobs/{id}/cancel": OWNER,
    "POST /jobs/{id}/complete": OWNER,
    "GET /jobs/{id}/contact": OWNER | {"hired_pro"},
    "GET /jobs/{id}/quotes": OWNER,
    "POST /jobs/{id}/quotes": MATCHING_PROS,
    "GET /feed": PROS,
    "GET /feed/{jobId}": MATCHING_PROS,
    "GET /quotes": PROS,
    "POST /quotes/{id}/withdraw": {"quoting_pro"},
    "POST /reviews": OWNER,
    "GET /pros/{id}": SIGNED_IN_ACTORS,
    "GET /pros/{id}/reviews": SIGNED_IN_ACTORS,
    "POST /requests": CLIENTS | PROS,
    "GET /requests": CLIENTS | PROS,
    "GET /requests/{id}": OWNER,
    "PUT /requests/{id}": OWNER,
    "POST /requests/{id}/accept": OWNER,
    "POST /requests/{id}/close": OWNER,
    "GET /requests/{id}/contact": OWNER | {"accepted_shop"},
    "GET /requests/{id}/replies": OWNER,
    "POST /requests/{id}/replies": SHOPS,
    "GET /inbox": SHOPS,
    "GET /inbox/{requestId}": SHOPS,
    "GET /replies": SHOPS,
    "POST /replies/{id}/withdraw": {"replying_shop"},
    "GET /notifications": SIGNED_IN_ACTORS,
    "POST /notifications/read": SIGNED_IN_ACTORS,
}

# A response repeats the location of its request, so bodies use locations that no actor has.
OTHER_LOCATION = {"exactLat": 25.2, "exactLng": 55.3, "addressText": "Villa 9"}


def list_paths(scenario, template):
    """Return `template` with its parameter set to each matching resource of `scenario`."""
    if "{" not in template:
        return [template]
    job_ids = [job.id for job in scenario.jobs]
    request_ids = [request.id for request in scenario.requests]
    ids_by_prefix = {
        "/jobs/": job_ids,
        "/feed/": job_ids,
        "/requests/": request_ids,
        "/inbox/": request_ids,
        "/quotes/": [scenario.sent_quote.id],
        "/replies/": [scenario.sent_reply.id],
        "/pros/": [scenario.users["hired_pro"].id],
        "/me/work-photos/": [scenario.work_photo.id],
        "/media/": [scenario.accounts["hired_pro"]["pro"]["licencePhotoKey"]],
    }
    prefix = template.split("{")[0]
    return [format_path(template, resource_id) for resource_id in ids_by_prefix[prefix]]


def format_path(template, parameter_value):
    return re.sub(r"\{\w+\}", parameter_value, template)


def build_bodies_by_route(scenario):
    sign_in_flow = scenario.sign_in_flow
    job_body = bodies.build_job_body(voiceKey=None, **OTHER_LOCATION)
    request_body = bodies.build_request_body(**OTHER_LOCATION)
    licence_photo_key = scenario.accounts["hired_pro"]["pro"]["licencePhotoKey"]
    work_photo_key = scenario.work_photo.data["mediaKey"]
    return {
        "POST /auth/request": {"phone": "+971509876543"},
        "POST /auth/verify": {"phone": sign_in_flow.phone, "code": sign_in_flow.latest_code},
        "PATCH /me": {"language": "ar", "pushToken": "installation-1", "notifyNewWork": False},
        "PUT /me/profile": bodies.build_pro_body(licence_photo_key, distance_km=9),
        "POST /me/work-photos": {"mediaKey": work_photo_key, "caption": "New sink"},
        "POST /jobs": job_body,
        "PUT /jobs/{id}": job_body,
        "POST /jobs/{id}/hire": {"quoteId": scenario.sent_quote.id},
        "POST /jobs/{id}/quotes": bodies.build_quote_body(
            visitDate=None, includesMaterials=True, note="With parts", voiceKey=None
        ),
        "POST /reviews": {"jobId": scenario.completed_job.id, "stars": 4, "comment": "Tidy"},
        "POST /requests": request_body,
        "PUT /requests/{id}": request_body,
        "POST /requests/{id}/accept": {"replyId": scenario.sent_reply.id},
        "POST /requests/{id}/replies": bodies.build_reply_body(note="In stock"),
    }


async def call_route(scenario, route, actor):
    """Return the responses of `route` to `actor`, one for each of its paths."""
    method, template = route.split()
    body = build_bodies_by_route(scenario).get(route)
    files = {"file": build_image()} if route == "POST /media" else None
    return [
        await scenario.send_and_roll_back(actor, method, path, json=body, files=files)
        for path in list_paths(scenario, template)
    ]
