from functools import partial

from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.jobs import create_booked_job, create_job_with_status
from tests.support.notifications import list_notifications
from tests.support.teams import create_invitation, get_membership, get_team, remove_member


def list_member_values(client, field):
    return [member[field] for member in get_team(client)["members"]]


def test_owner_sees_each_approval_status(workshop_client, create_employee):
    statuses = ["pending", "rejected", "suspended"]
    for status in statuses:
        create_employee(status=status)

    assert list_member_values(workshop_client, "status") == ["approved", *statuses]


def test_owner_sees_who_waits_for_a_reviewer(
    workshop_client, invitee_client, invitation_id, create_employee
):
    create_employee(status="pending")
    invitee_client.post(f"/invitations/{invitation_id}/accept")

    assert list_member_values(workshop_client, "hasPendingApplication") == [False, True, False]


def test_employee_sees_only_approved_colleagues(employee_client, create_employee):
    create_employee(status="rejected")

    assert list_member_values(employee_client, "name") == ["Jonas Weber", "Piotr Nowak"]


def test_employee_sees_only_their_own_address(employee_client):
    assert list_member_values(employee_client, "email") == [None, employee_client.email]


def test_employee_sees_no_invitations(employee_client, invitation_id):
    assert get_team(employee_client)["invitations"] == []


def test_removed_mechanic_leaves_the_team(workshop_client, employee_client):
    remove_member(workshop_client, employee_client)

    assert list_member_values(workshop_client, "name") == ["Jonas Weber"]


def test_removed_mechanic_keeps_an_account_without_workshop(workshop_client, employee_client):
    remove_member(workshop_client, employee_client)

    membership = get_membership(employee_client)
    assert membership["workshop"] is None
    assert membership["wasRemoved"] is True


def test_removed_mechanic_is_told_by_email(
    workshop_client, employee_client, run_periodic_tasks, mailer
):
    remove_member(workshop_client, employee_client)
    run_periodic_tasks()

    [email] = mailer.list_emails(employee_client.email)
    assert "You keep your account." in email.text


def test_removed_mechanic_loses_access_to_jobs(workshop_client, employee_client, driver_client):
    job_id = create_booked_job(driver_client, workshop_client)

    remove_member(workshop_client, employee_client)

    assert employee_client.get(f"/jobs/{job_id}").status_code == 404


def test_application_of_a_removed_mechanic_leaves_the_queue(
    workshop_client, reviewer_client, create_employee
):
    applicant_client = create_employee(status="pending")

    remove_member(workshop_client, applicant_client)

    assert read_json(reviewer_client.get("/applications"))["items"] == []


def test_returning_mechanic_needs_a_new_approval(workshop_client, employee_client):
    remove_member(workshop_client, employee_client)
    invitation_id = create_invitation(workshop_client, employee_client.email)

    employee_client.post(f"/invitations/{invitation_id}/accept")

    assert get_membership(employee_client)["member"]["status"] == "pending"


def test_assigned_mechanic_cannot_be_removed(workshop_client, employee_client, driver_client):
    create_job_with_status(driver_client, employee_client, "en_route")

    assert remove_member(workshop_client, employee_client).json()["code"] == "mechanic_assigned"


def test_mechanic_can_be_removed_after_the_job(workshop_client, employee_client, driver_client):
    create_job_with_status(driver_client, employee_client, "completed")

    assert remove_member(workshop_client, employee_client).status_code == 204


def test_concurrent_removal_and_job_start_do_not_both_succeed(
    workshop_client, employee_client, driver_client
):
    job_id = create_booked_job(driver_client, workshop_client)
    member_id = get_membership(employee_client)["member"]["id"]

    removal, start = run_concurrently(
        partial(workshop_client.delete, f"/members/{member_id}"),
        partial(employee_client.post, f"/jobs/{job_id}/start-driving"),
    )

    assert removal.is_success != start.is_success


def test_owner_is_told_when_a_mechanic_leaves(workshop_client, employee_client):
    remove_member(employee_client, employee_client)

    notification = list_notifications(workshop_client)[0]
    assert notification["title"] == "A mechanic left your team"


def test_owner_cannot_be_removed(workshop_client):
    assert remove_member(workshop_client, workshop_client).status_code == 404


def test_employee_cannot_remove_a_colleague(employee_client, create_employee):
    colleague_client = create_employee()

    assert remove_member(employee_client, colleague_client).status_code == 404


def test_account_without_workshop_has_empty_membership(invitee_client):
    assert get_membership(invitee_client) == {
        "workshop": None,
        "member": None,
        "invitations": [],
        "wasRemoved": False,
    }


def test_membership_distinguishes_owner_from_employee(workshop_client, employee_client):
    clients = [workshop_client, employee_client]

    assert [get_membership(client)["member"]["isOwner"] for client in clients] == [True, False]
