from datetime import timedelta

from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.jobs import create_booked_job, create_job_with_status, get_job
from tests.support.ledger import Balance


def test_mechanic_who_starts_driving_is_assigned(driver_client, workshop_client, employee_client):
    job_id = create_booked_job(driver_client, workshop_client)

    employee_client.post(f"/jobs/{job_id}/start-driving")

    assert get_job(driver_client, job_id)["mechanicName"] == "Piotr Nowak"


def test_colleague_cannot_act_on_assigned_job(driver_client, workshop_client, employee_client):
    job_id = create_job_with_status(driver_client, workshop_client, "en_route")

    response = employee_client.post(f"/jobs/{job_id}/start-work")

    assert response.json()["code"] == "action_not_allowed"


def test_service_job_can_skip_driving(driver_client, workshop_client):
    job_id = create_booked_job(driver_client, workshop_client, START_TIME + timedelta(days=1))

    response = workshop_client.post(f"/jobs/{job_id}/start-work")

    assert read_json(response)["status"] == "in_progress"


def test_emergency_cannot_skip_driving(driver_client, workshop_client):
    job_id = create_booked_job(driver_client, workshop_client)

    response = workshop_client.post(f"/jobs/{job_id}/start-work")

    assert response.json()["code"] == "action_not_allowed"


def test_marking_done_needs_a_photo(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")

    response = workshop_client.post(f"/jobs/{job_id}/mark-done", json={"mediaIds": []})

    assert response.json()["fields"] == {"mediaIds": "required"}


def test_confirmation_releases_payment(driver_client, workshop_client, reconcile_ledgers):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")

    driver_client.post(f"/jobs/{job_id}/confirm-completion")

    assert reconcile_ledgers() == [Balance(released=10_000)]


def test_workshop_cannot_confirm_its_own_work(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")

    response = workshop_client.post(f"/jobs/{job_id}/confirm-completion")

    assert response.json()["code"] == "action_not_allowed"


def test_timeline_lists_every_status_in_order(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")

    statuses = [entry["status"] for entry in get_job(driver_client, job_id)["timeline"]]

    assert statuses == [
        "requested",
        "booked",
        "en_route",
        "in_progress",
        "completed_pending",
        "completed",
    ]
