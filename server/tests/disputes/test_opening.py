import pytest

from tests.support.disputes import DRIVER_STATEMENT, create_dispute, get_dispute, open_dispute
from tests.support.jobs import create_job_with_status, get_job


@pytest.mark.parametrize("job_status", ["en_route", "in_progress", "completed_pending"])
def test_driver_disputes_started_job(driver_client, workshop_client, job_status):
    job_id = create_job_with_status(driver_client, workshop_client, job_status)

    open_dispute(driver_client, job_id)

    assert get_job(driver_client, job_id)["status"] == "disputed"


@pytest.mark.parametrize("job_status", ["booked", "completed"])
def test_unstarted_or_completed_job_cannot_be_disputed(driver_client, workshop_client, job_status):
    job_id = create_job_with_status(driver_client, workshop_client, job_status)

    assert open_dispute(driver_client, job_id).json()["code"] == "action_not_allowed"


def test_dispute_stops_automatic_release(
    driver_client, workshop_client, payment_service, run_worker_after
):
    create_dispute(driver_client, workshop_client, "completed_pending")

    run_worker_after(hours=73)

    assert [entry.held_cents for entry in payment_service.list_ledger_entries()] == [10_000]


def test_dispute_is_refused_after_72_hours_before_worker_runs(
    driver_client, workshop_client, clock
):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")
    clock.advance_time(hours=72)

    assert open_dispute(driver_client, job_id).json()["code"] == "action_not_allowed"


def test_job_cannot_be_disputed_twice(driver_client, job_id):
    assert open_dispute(driver_client, job_id).json()["code"] == "action_not_allowed"


def test_workshop_cannot_open_dispute(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")

    assert open_dispute(workshop_client, job_id).json()["code"] == "action_not_allowed"


@pytest.mark.parametrize(
    ("field_name", "text", "expected_code"),
    [
        ("reason", " ", "too_short"),
        ("driverStatement", " \n", "too_short"),
        ("driverStatement", "x" * 2001, "too_long"),
    ],
    ids=["blank_reason", "blank_statement", "long_statement"],
)
def test_invalid_text_names_its_field(
    driver_client, workshop_client, field_name, text, expected_code
):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")

    response = open_dispute(driver_client, job_id, **{field_name: text})

    assert response.json()["fields"] == {field_name: expected_code}


def test_workshop_reads_driver_statement(workshop_client, job_id):
    assert get_dispute(workshop_client, job_id)["driverStatement"] == DRIVER_STATEMENT


def test_undisputed_job_has_no_dispute(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")

    assert driver_client.get(f"/jobs/{job_id}/dispute").status_code == 404
