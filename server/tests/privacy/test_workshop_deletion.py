import pytest

from tests.support.client import read_json
from tests.support.disputes import create_dispute
from tests.support.jobs import (
    create_booked_job,
    create_job_with_status,
    get_job,
    list_map_workshop_ids,
)
from tests.support.notifications import list_notification_kinds
from tests.support.privacy import request_deletion
from tests.support.teams import create_invitation, get_membership


def test_request_of_owner_takes_workshop_off_map(workshop_client, driver_client):
    request_deletion(workshop_client)

    assert list_map_workshop_ids(driver_client) == []


def test_request_of_owner_refunds_bookings(workshop_client, driver_client):
    job_id = create_booked_job(driver_client, workshop_client)

    request_deletion(workshop_client)

    assert get_job(driver_client, job_id)["payment"]["status"] == "refunded"


@pytest.mark.parametrize("is_employee", [False, True])
def test_pending_application_leaves_queue(
    create_workshop, workshop_client, reviewer_client, is_employee
):
    workshop_id = workshop_client.workshop_id if is_employee else None

    request_deletion(create_workshop(status="pending", workshop_id=workshop_id))

    assert read_json(reviewer_client.get("/applications"))["items"] == []


def test_request_of_owner_revokes_invitations(workshop_client, create_workshop):
    invitee = create_workshop(has_workshop=False)
    create_invitation(workshop_client, invitee.email)

    request_deletion(workshop_client)

    assert get_membership(invitee)["invitations"] == []


def test_closed_workshop_cannot_change_its_settings(workshop_client):
    request_deletion(workshop_client)

    response = workshop_client.patch("/me/workshop", json={"phone": "030 1234567"})

    assert response.json()["code"] == "deletion_pending"


def test_mechanic_is_told_that_workshop_closed(workshop_client, employee_client):
    request_deletion(workshop_client)

    assert "workshop_closed" in list_notification_kinds(employee_client)


def test_mechanic_of_closed_workshop_can_join_another(
    workshop_client, employee_client, create_workshop
):
    request_deletion(workshop_client)

    invitation_id = create_invitation(create_workshop(), employee_client.email)

    assert employee_client.post(f"/invitations/{invitation_id}/accept").is_success


def test_mechanic_of_closed_workshop_continues_started_job(
    workshop_client, employee_client, driver_client, delete_account
):
    job_id = create_job_with_status(driver_client, employee_client, "en_route")

    delete_account(workshop_client)

    assert employee_client.post(f"/jobs/{job_id}/start-work").is_success


def test_mechanic_leaves_closed_workshop_after_last_job(
    workshop_client, employee_client, driver_client, run_worker_after
):
    create_job_with_status(driver_client, employee_client, "completed_pending")
    request_deletion(workshop_client)

    run_worker_after(hours=72)

    assert get_membership(employee_client)["member"] is None


def test_deleted_mechanic_leaves_workshop_open(workshop_client, employee_client, delete_account):
    delete_account(employee_client)

    assert get_membership(workshop_client)["workshop"]["status"] == "approved"


def test_owner_is_told_of_deleted_mechanic(workshop_client, employee_client, delete_account):
    delete_account(employee_client)

    assert "team_mechanic_left" in list_notification_kinds(workshop_client)


def test_mechanic_who_requested_deletion_starts_no_job(employee_client, driver_client):
    job_id = create_booked_job(driver_client, employee_client)
    request_deletion(employee_client)

    response = employee_client.post(f"/jobs/{job_id}/start-driving")

    assert response.json()["code"] == "deletion_pending"


def test_deletion_of_mechanic_on_day_29_leaves_dispute_open(
    employee_client, driver_client, run_worker_after
):
    job_id = create_dispute(driver_client, employee_client)["jobId"]
    request_deletion(employee_client)

    run_worker_after(days=29)

    job = get_job(driver_client, job_id)
    assert (job["status"], job["mechanicName"]) == ("disputed", "")
