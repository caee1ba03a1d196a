"""Moves an open job or material request to a given status."""


async def set_job_status(factory, job, quote, status):
    match status:
        case "hired":
            await factory.hire_quote(job, quote)
        case "completed":
            await factory.complete_job(job, quote)
        case "cancelled":
            await factory.cancel_job(job)
        case "expired":
            await factory.expire_job(job)
        case _:
            assert status == "open"


async def set_request_status(factory, request, reply, status):
    match status:
        case "accepted":
            await factory.accept_reply(request, reply)
        case "closed":
            await factory.close_request(request)
        case "expired":
            await factory.expire_request(request)
        case _:
            assert status == "open"


def list_transitions(statuses, errors_by_action):
    """Return `(action, status, error code)` for each cell of the table. None means success."""
    return [
        (action, status, error_code)
        for action, error_codes in errors_by_action.items()
        for status, error_code in zip(statuses, error_codes, strict=True)
    ]
