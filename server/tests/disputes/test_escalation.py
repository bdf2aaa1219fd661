import pytest

from tests.support.disputes import DRIVER_STATEMENT, add_statement, get_dispute
from tests.support.jobs import create_job_with_status, get_job

# The seven days count from the promised arrival.
ETA_MINUTES = 15


@pytest.mark.parametrize("job_status", ["en_route", "in_progress"])
def test_job_stalled_for_seven_days_becomes_dispute(
    driver_client, workshop_client, job_status, run_worker_after
):
    job_id = create_job_with_status(driver_client, workshop_client, job_status)

    run_worker_after(days=7, minutes=ETA_MINUTES)

    assert get_dispute(driver_client, job_id)["openedBy"] == "system"


def test_job_is_not_escalated_before_seven_days(driver_client, workshop_client, run_worker_after):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")

    run_worker_after(days=7, minutes=ETA_MINUTES - 1)

    assert get_job(driver_client, job_id)["status"] == "in_progress"


def test_driver_adds_statement_to_escalated_job(driver_client, workshop_client, run_worker_after):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")
    run_worker_after(days=7, minutes=ETA_MINUTES)

    add_statement(driver_client, job_id, DRIVER_STATEMENT)

    assert get_dispute(workshop_client, job_id)["driverStatement"] == DRIVER_STATEMENT
