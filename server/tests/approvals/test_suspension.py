import pytest

from tests.support.applications import (
    SUSPENSION,
    get_approval,
    reinstate_workshop,
    suspend_workshop,
)
from tests.support.client import read_json
from tests.support.jobs import (
    create_booked_job,
    create_job,
    create_job_with_status,
    create_offer,
    get_job,
    get_offer_status,
)
from tests.support.notifications import list_notification_kinds


def test_suspension_requires_a_reason(reviewer_client, workshop_client):
    response = suspend_workshop(reviewer_client, workshop_client.workshop_id, reason=" ")

    assert response.json()["fields"] == {"reason": "too_short"}


def test_owner_reads_the_reason(reviewer_client, workshop_client):
    suspend_workshop(reviewer_client, workshop_client.workshop_id)

    assert get_approval(workshop_client)["suspension"]["reason"] == SUSPENSION["reason"]


def test_employees_are_told_without_the_reason(reviewer_client, create_employee):
    employee = create_employee()

    suspend_workshop(reviewer_client, employee.workshop_id)

    assert list_notification_kinds(employee) == ["employer_suspended"]


def test_suspension_withdraws_open_offers(reviewer_client, workshop_client, driver_client):
    offer = create_offer(workshop_client, create_job(driver_client))

    suspend_workshop(reviewer_client, workshop_client.workshop_id)

    assert get_offer_status(driver_client, offer) == "withdrawn"


def test_suspension_refunds_booked_jobs(reviewer_client, workshop_client, driver_client):
    job_id = create_booked_job(driver_client, workshop_client)

    suspend_workshop(reviewer_client, workshop_client.workshop_id)

    job = get_job(driver_client, job_id)
    assert (job["status"], job["payment"]["status"]) == ("cancelled", "refunded")


def test_suspended_workshop_continues_a_started_job(
    reviewer_client, workshop_client, driver_client
):
    job_id = create_job_with_status(driver_client, workshop_client, "en_route")
    read_json(suspend_workshop(reviewer_client, workshop_client.workshop_id))

    assert workshop_client.post(f"/jobs/{job_id}/start-work").is_success


def test_reinstatement_sends_the_open_requests(reviewer_client, create_workshop, driver_client):
    client = create_workshop(status="suspended")
    job_id = create_job(driver_client)

    reinstate_workshop(reviewer_client, client.workshop_id)

    assert get_job(client, job_id)["status"] == "requested"


@pytest.mark.parametrize("status", ["pending", "rejected", "approved"])
def test_only_a_suspended_workshop_is_reinstated(reviewer_client, create_workshop, status):
    response = reinstate_workshop(reviewer_client, create_workshop(status=status).workshop_id)

    assert response.json()["code"] == "workshop_status_changed"


def test_closed_workshop_is_not_reinstated(reviewer_client, create_workshop):
    response = reinstate_workshop(reviewer_client, create_workshop(status="closed").workshop_id)

    assert response.status_code == 404
