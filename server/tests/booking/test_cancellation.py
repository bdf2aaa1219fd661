import pytest

from tests.support.client import read_json
from tests.support.jobs import (
    cancel_job,
    create_booked_job,
    create_job,
    create_job_with_status,
    get_job,
    get_offer_status,
    list_request_ids,
)
from tests.support.ledger import Balance


def repeat_job(driver_client, job_id):
    return driver_client.post(f"/jobs/{job_id}/repeat", json={"idempotencyKey": "repeat"})


def test_cancelled_request_leaves_workshop_list(driver_client, workshop_client, job_id):
    cancel_job(driver_client, job_id)

    assert list_request_ids(workshop_client) == []


def test_cancelled_request_expires_its_offers(driver_client, job_id, open_offer):
    cancel_job(driver_client, job_id)

    assert get_offer_status(driver_client, open_offer) == "expired"


def test_driver_cancellation_refunds_booking(driver_client, workshop_client, reconcile_ledgers):
    cancel_job(driver_client, create_booked_job(driver_client, workshop_client))

    assert reconcile_ledgers() == [Balance(refunded=10_000)]


def test_driver_cannot_cancel_once_mechanic_is_on_the_way(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "en_route")

    assert cancel_job(driver_client, job_id).json()["code"] == "action_not_allowed"


@pytest.mark.parametrize("status", ["booked", "en_route", "in_progress"])
def test_workshop_cancellation_refunds(driver_client, workshop_client, reconcile_ledgers, status):
    job_id = create_job_with_status(driver_client, workshop_client, status)

    cancel_job(workshop_client, job_id, "The van broke down.")

    assert reconcile_ledgers() == [Balance(refunded=10_000)]


def test_workshop_cancellation_needs_a_reason(driver_client, workshop_client):
    job_id = create_booked_job(driver_client, workshop_client)

    assert cancel_job(workshop_client, job_id, " ").json()["fields"] == {"reason": "required"}


def test_repeated_request_keeps_its_description(driver_client, run_worker_after):
    job_id = create_job(driver_client, description="It only clicks.")
    run_worker_after(minutes=60)

    new_job_id = read_json(repeat_job(driver_client, job_id))["id"]

    assert get_job(driver_client, new_job_id)["description"] == "It only clicks."


def test_job_that_driver_cancelled_cannot_be_repeated(driver_client, job_id):
    cancel_job(driver_client, job_id)

    assert repeat_job(driver_client, job_id).json()["code"] == "action_not_allowed"


def test_booking_cannot_be_repeated_before_its_eta(driver_client, workshop_client):
    job_id = create_booked_job(driver_client, workshop_client)

    assert repeat_job(driver_client, job_id).json()["code"] == "action_not_allowed"


def test_repeating_overdue_booking_refunds_it(
    driver_client, workshop_client, clock, reconcile_ledgers
):
    job_id = create_booked_job(driver_client, workshop_client)
    clock.advance_time(minutes=15)

    read_json(repeat_job(driver_client, job_id))

    assert reconcile_ledgers() == [Balance(refunded=10_000)]


def test_retried_repeat_returns_the_same_job(driver_client, workshop_client, clock):
    job_id = create_booked_job(driver_client, workshop_client)
    clock.advance_time(minutes=15)
    new_job = read_json(repeat_job(driver_client, job_id))

    assert read_json(repeat_job(driver_client, job_id)) == new_job
