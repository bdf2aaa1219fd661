from pannio.booking.acceptance import PAYMENT_RATE_LIMIT
from pannio.booking.offering import OFFER_RATE_LIMIT
from pannio.booking.requests import POSITION_RATE_LIMIT, REQUEST_RATE_LIMIT
from tests.support.jobs import accept_offer, build_position, request_job, submit_offer
from tests.support.rate_limits import exhaust_rate_limit, get_retry_after_seconds


def test_requests_are_rate_limited(runtime, driver_client):
    exhaust_rate_limit(runtime, REQUEST_RATE_LIMIT, driver_client.user_id)

    assert get_retry_after_seconds(request_job(driver_client)) == 3600


def test_position_corrections_are_rate_limited(runtime, driver_client, job_id):
    exhaust_rate_limit(runtime, POSITION_RATE_LIMIT, driver_client.user_id)

    response = driver_client.patch(f"/jobs/{job_id}", json=build_position(km_north=30))

    assert get_retry_after_seconds(response) == 3600


def test_offers_are_rate_limited(runtime, workshop_client, job_id):
    exhaust_rate_limit(runtime, OFFER_RATE_LIMIT, f"{workshop_client.workshop_id}:{job_id}")

    assert get_retry_after_seconds(submit_offer(workshop_client, job_id)) == 3600


def test_payment_attempts_are_rate_limited(runtime, driver_client, open_offer):
    exhaust_rate_limit(runtime, PAYMENT_RATE_LIMIT, driver_client.user_id)

    assert get_retry_after_seconds(accept_offer(driver_client, open_offer)) == 3600
