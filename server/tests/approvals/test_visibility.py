from datetime import timedelta

import pytest
from sqlalchemy import update

from pannio.workshops.models import Workshop
from tests.support.applications import approve_application, create_application
from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.jobs import (
    accept_offer,
    create_booked_job,
    create_job,
    create_offer,
    get_job,
    list_map_workshop_ids,
    submit_offer,
)
from tests.support.notifications import list_notifications

UNAPPROVED_VALUES = {
    "pending": {"status": "pending"},
    "rejected": {"status": "rejected"},
    "suspended": {"status": "suspended"},
    "expired_before_the_worker_ran": {"approval_expires_at": START_TIME},
}
UNAPPROVED_EMPLOYEE_OPTIONS = [
    {"status": "pending"},
    {"status": "rejected"},
    {"status": "suspended"},
    {"certificate_expires_on": START_TIME.date() - timedelta(days=1)},
]


@pytest.fixture(params=UNAPPROVED_VALUES)
def revoke_approval(request, engine, workshop_client):
    """Changes only the workshop's row, so that the predicate alone must cause each refusal."""

    def update_workshop():
        statement = update(Workshop).where(Workshop.id == workshop_client.workshop_id)
        with engine.begin() as connection:
            connection.execute(statement.values(UNAPPROVED_VALUES[request.param]))

    return update_workshop


@pytest.fixture(params=UNAPPROVED_EMPLOYEE_OPTIONS, ids=list(UNAPPROVED_VALUES))
def unapproved_employee(request, create_employee):
    return create_employee(**request.param)


def test_approval_puts_the_workshop_on_the_map(applicant_client, reviewer_client, driver_client):
    application = create_application(applicant_client)

    approve_application(reviewer_client, application["id"])

    assert list_map_workshop_ids(driver_client) == [application["workshopId"]]


def test_unapproved_workshop_is_not_on_the_map(driver_client, revoke_approval):
    revoke_approval()

    assert list_map_workshop_ids(driver_client) == []


def test_unapproved_workshop_has_no_profile(driver_client, workshop_client, revoke_approval):
    revoke_approval()

    assert driver_client.get(f"/workshops/{workshop_client.workshop_id}").status_code == 404


def test_unapproved_workshop_receives_no_request(driver_client, workshop_client, revoke_approval):
    revoke_approval()

    job_id = create_job(driver_client)

    assert get_job(driver_client, job_id)["notifiedWorkshopCount"] == 0
    assert list_notifications(workshop_client) == []


def test_unapproved_workshop_cannot_offer(driver_client, workshop_client, revoke_approval):
    job_id = create_job(driver_client)
    revoke_approval()

    assert submit_offer(workshop_client, job_id).status_code == 404


def test_offer_of_an_unapproved_workshop_cannot_be_accepted(
    driver_client, workshop_client, revoke_approval
):
    offer = create_offer(workshop_client, create_job(driver_client))
    revoke_approval()

    assert accept_offer(driver_client, offer).json()["code"] == "workshop_not_approved"


def test_unapproved_mechanic_receives_no_request(driver_client, unapproved_employee):
    create_job(driver_client)

    assert list_notifications(unapproved_employee) == []


def test_unapproved_mechanic_cannot_offer(driver_client, unapproved_employee):
    assert submit_offer(unapproved_employee, create_job(driver_client)).status_code == 404


def test_unapproved_mechanic_cannot_start_a_job(
    driver_client, workshop_client, unapproved_employee
):
    job_id = create_booked_job(driver_client, workshop_client)

    assert unapproved_employee.post(f"/jobs/{job_id}/start-driving").status_code == 404


def test_profile_omits_the_qualification_of_an_unapproved_mechanic(
    driver_client, unapproved_employee
):
    profile = read_json(driver_client.get(f"/workshops/{unapproved_employee.workshop_id}"))

    assert [item["kind"] for item in profile["certificates"]].count("qualification") == 1


def test_unapproved_mechanic_does_not_hide_the_workshop(driver_client, unapproved_employee):
    assert list_map_workshop_ids(driver_client) == [unapproved_employee.workshop_id]
