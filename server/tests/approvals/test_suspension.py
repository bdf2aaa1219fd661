import pytest

from tests.support.applications import (
    SUSPENSION,
    get_approval,
    list_certificate_ids,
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


def list_decisions(reviewer_client, workshop_id):
    return read_json(reviewer_client.get(f"/workshop-cases/{workshop_id}/decisions"))["items"]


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


def test_log_records_who_decided_what_and_why(workshop_client, create_reviewer):
    reviewer = create_reviewer(name="Aylin Demir")

    suspend_workshop(reviewer, workshop_client.workshop_id)

    expected = {"action": "workshop_suspended", "reviewerName": "Aylin Demir", **SUSPENSION}
    assert list_decisions(reviewer, workshop_client.workshop_id)[0].items() >= expected.items()


def test_log_keeps_a_verdict_that_was_reopened(pending_client, reviewer_client):
    certificate_id = list_certificate_ids(reviewer_client, pending_client.application_id)[0]
    reviewer_client.post(f"/certificates/{certificate_id}/verify")

    reviewer_client.post(f"/certificates/{certificate_id}/reopen")

    actions = [
        item["action"] for item in list_decisions(reviewer_client, pending_client.workshop_id)
    ]
    assert actions == ["certificate_reopened", "certificate_verified"]
