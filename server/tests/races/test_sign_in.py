import asyncio
from collections import Counter


async def count_status_codes(send_request, request_count):
    responses = await asyncio.gather(*[send_request() for _ in range(request_count)])
    return Counter(response.status_code for response in responses)


async def test_one_code_signs_in_once(sign_in_flow):
    await sign_in_flow.request_code()

    assert await count_status_codes(sign_in_flow.verify_code, 4) == {200: 1, 422: 3}


async def test_parallel_wrong_codes_get_five_attempts(sign_in_flow):
    await sign_in_flow.request_code()

    assert await count_status_codes(sign_in_flow.verify_wrong_code, 12) == {422: 5, 429: 7}


async def test_parallel_code_requests_are_rate_limited(sign_in_flow):
    assert await count_status_codes(sign_in_flow.request_code, 12) == {202: 5, 429: 7}
