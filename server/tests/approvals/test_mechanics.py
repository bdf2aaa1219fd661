from tests.support.applications import (
    approve_application,
    build_certificates,
    create_renewal,
    get_approval,
    get_verdicts,
    get_workshop_case,
    reject_application,
    submit_application,
)
from tests.support.client import read_json
from tests.support.jobs import create_job, submit_offer
from tests.support.notifications import list_notification_kinds
from tests.support.sockets import drain_events
from tests.support.teams import get_membership


def get_member_status(client):
    return get_membership(client)["member"]["status"]


def test_approved_mechanic_can_offer(create_employee, reviewer_client, driver_client):
    employee = create_employee(status="pending")
    job_id = create_job(driver_client)

    approve_application(reviewer_client, employee.application_id)

    assert submit_offer(employee, job_id).is_success


def test_owner_is_told_of_the_approval(create_employee, reviewer_client, workshop_client):
    approve_application(reviewer_client, create_employee(status="pending").application_id)

    assert list_notification_kinds(workshop_client) == ["team_mechanic_approved"]


def test_submission_is_announced_to_the_owner(runtime, create_employee, workshop_client):
    employee = create_employee(status="rejected")
    with workshop_client.connect_socket() as socket:
        drain_events(runtime, workshop_client, socket)

        create_renewal(employee, "qualification")

        events = drain_events(runtime, workshop_client, socket)
    assert [event["kind"] for event in events] == ["application_updated"]


def test_rejection_affects_only_the_mechanic(create_employee, reviewer_client):
    employee = create_employee(status="pending")

    reject_application(reviewer_client, employee.application_id)

    workshop = get_workshop_case(reviewer_client, employee.workshop_id)
    assert (workshop["status"], workshop["employees"][0]["status"]) == ("approved", "rejected")


def test_rejected_mechanic_is_pending_after_resubmitting(create_employee):
    employee = create_employee(status="rejected")

    create_renewal(employee, "qualification")

    assert get_member_status(employee) == "pending"


def test_rejected_renewal_keeps_the_mechanic_approved(create_employee, reviewer_client):
    employee = create_employee()

    read_json(reject_application(reviewer_client, create_renewal(employee, "qualification")))

    assert get_member_status(employee) == "approved"


def test_approved_renewal_ends_the_suspension_of_a_mechanic(create_employee, reviewer_client):
    employee = create_employee(status="suspended")

    approve_application(reviewer_client, create_renewal(employee, "qualification"))

    assert get_member_status(employee) == "approved"


def test_mechanic_can_apply_while_a_change_is_pending(create_employee, workshop_client):
    employee = create_employee(status="rejected")
    create_renewal(workshop_client)
    body = {"kind": "mechanic", "certificates": build_certificates(employee, ["qualification"])}

    assert employee.post("/applications", json=body).status_code == 201


def test_employee_cannot_submit_a_change(create_employee):
    response = submit_application(create_employee(), kind="change")

    assert response.json()["code"] == "application_not_allowed"


def test_employee_sees_only_their_own_certificates(create_employee):
    assert list(get_verdicts(get_approval(create_employee()))) == ["qualification"]
