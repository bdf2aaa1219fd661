import pytest

from tests.support.client import read_json
from tests.support.jobs import create_job_with_status


def list_tracked_job_ids(client):
    return read_json(client.get("/me/tracked-jobs"))["jobIds"]


def test_job_is_tracked_while_en_route(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "en_route")

    assert list_tracked_job_ids(workshop_client) == [job_id]


@pytest.mark.parametrize("status", ["booked", "in_progress"])
def test_job_is_not_tracked_before_or_after_the_drive(driver_client, workshop_client, status):
    create_job_with_status(driver_client, workshop_client, status)

    assert list_tracked_job_ids(workshop_client) == []


def test_job_is_not_tracked_for_a_colleague(driver_client, workshop_client, employee_client):
    create_job_with_status(driver_client, workshop_client, "en_route")

    assert list_tracked_job_ids(employee_client) == []
