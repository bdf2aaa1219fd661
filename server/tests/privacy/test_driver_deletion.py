from datetime import timedelta

import pytest

from tests.support.accounts import request_code, submit_code, submit_password
from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.disputes import create_dispute
from tests.support.jobs import (
    create_booked_job,
    create_job,
    create_job_with_status,
    get_job,
    request_job,
)
from tests.support.media import upload_photo
from tests.support.privacy import request_deletion


def get_payment_status(client, job_id):
    return get_job(client, job_id)["payment"]["status"]


def test_repeated_request_returns_first_one(driver_client):
    assert request_deletion(driver_client) == request_deletion(driver_client)


def test_request_cancels_open_request(driver_client):
    job_id = create_job(driver_client)

    request_deletion(driver_client)

    assert get_job(driver_client, job_id)["status"] == "cancelled"


def test_request_refunds_booking(driver_client, workshop_client):
    job_id = create_booked_job(driver_client, workshop_client)

    request_deletion(driver_client)

    assert get_payment_status(workshop_client, job_id) == "refunded"


@pytest.mark.parametrize(("status", "is_deferred"), [("booked", False), ("en_route", True)])
def test_only_started_job_defers_deletion(driver_client, workshop_client, status, is_deferred):
    create_job_with_status(driver_client, workshop_client, status)

    assert request_deletion(driver_client)["isDeferred"] is is_deferred


def test_request_blocks_new_jobs(driver_client):
    request_deletion(driver_client)

    assert request_job(driver_client).json()["code"] == "deletion_pending"


def test_deleted_account_cannot_sign_in(anonymous_client, driver_client, delete_account):
    delete_account(driver_client)

    response = submit_password(anonymous_client, driver_client.email, driver_client.password)

    assert response.status_code == 401


def test_address_can_create_new_account(anonymous_client, driver_client, delete_account, mailer):
    delete_account(driver_client)
    code = request_code(anonymous_client, mailer, driver_client.email)

    response = submit_code(anonymous_client, driver_client.email, code, name="Lena", role="driver")

    assert read_json(response)["user"]["id"] != driver_client.user_id


def test_account_stays_during_started_job(driver_client, workshop_client, run_periodic_tasks):
    create_job_with_status(driver_client, workshop_client, "en_route")
    request = request_deletion(driver_client)

    run_periodic_tasks()

    assert read_json(driver_client.get("/me"))["deletionRequestedAt"] == request["requestedAt"]


def test_deletion_follows_end_of_last_job(
    driver_client, workshop_client, delete_account, run_worker_after
):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")
    delete_account(driver_client)
    read_json(driver_client.post(f"/jobs/{job_id}/confirm-completion"))

    run_worker_after(minutes=1)

    assert driver_client.get("/me").status_code == 401


@pytest.mark.parametrize(("hours", "expected_status"), [(23, "held"), (24, "refunded")])
def test_dispute_is_refunded_on_day_29(
    driver_client, workshop_client, run_worker_after, hours, expected_status
):
    job_id = create_dispute(driver_client, workshop_client)["jobId"]
    request_deletion(driver_client)

    run_worker_after(days=28, hours=hours)

    assert get_payment_status(workshop_client, job_id) == expected_status


def test_dispute_defers_deletion_only_until_day_29(
    driver_client, workshop_client, run_worker_after
):
    create_dispute(driver_client, workshop_client)
    request_deletion(driver_client)

    run_worker_after(days=29)

    assert driver_client.get("/me").status_code == 401


@pytest.fixture
def started_job_id(driver_client, workshop_client):
    """A job that defers a requested deletion. Its distant slot keeps it from being escalated."""
    job_id = create_booked_job(driver_client, workshop_client, START_TIME + timedelta(days=40))
    read_json(workshop_client.post(f"/jobs/{job_id}/start-work"))
    request_deletion(driver_client)
    return job_id


def test_started_job_is_refunded_on_day_29(workshop_client, started_job_id, run_worker_after):
    run_worker_after(days=29)

    assert get_payment_status(workshop_client, started_job_id) == "refunded"


def test_refund_on_day_29_opens_no_dispute(workshop_client, started_job_id, run_worker_after):
    run_worker_after(days=29)

    assert get_job(workshop_client, started_job_id)["disputedAt"] is None


def test_job_marked_done_on_day_28_is_released_after_deletion(
    workshop_client, started_job_id, run_worker_after
):
    run_worker_after(days=28)
    report = {"mediaIds": [upload_photo(workshop_client)["id"]]}
    read_json(workshop_client.post(f"/jobs/{started_job_id}/mark-done", json=report))
    run_worker_after(days=1)

    run_worker_after(days=2)

    job = get_job(workshop_client, started_job_id)
    assert (job["driverName"], job["payment"]["status"]) == ("", "released")
