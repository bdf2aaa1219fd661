from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.jobs import create_job
from tests.support.notifications import list_notifications
from tests.support.privacy import request_deletion
from tests.support.teams import create_invitation, get_membership, get_team


def accept_invitation(client, invitation_id):
    return client.post(f"/invitations/{invitation_id}/accept")


def test_account_created_later_finds_its_invitation(workshop_client, create_workshop):
    create_invitation(workshop_client, "emre@example.com")

    membership = get_membership(create_workshop(has_workshop=False, email="emre@example.com"))

    assert membership["invitations"][0]["workshop"]["name"] == "Kfz-Service Spreetal"


def test_accepting_creates_a_pending_member(invitee_client, invitation_id):
    accept_invitation(invitee_client, invitation_id)

    assert get_membership(invitee_client)["member"]["status"] == "pending"


def test_new_member_sees_no_request(invitee_client, invitation_id, driver_client):
    accept_invitation(invitee_client, invitation_id)

    assert invitee_client.get(f"/jobs/{create_job(driver_client)}").status_code == 404


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_answer_closes_the_invitation(workshop_client, invitee_client, invitation_id, answer):
    invitee_client.post(f"/invitations/{invitation_id}/{answer}")

    assert get_team(workshop_client)["invitations"] == []


@pytest.mark.parametrize(
    ("answer", "expected_title"),
    [("accept", "Invitation accepted"), ("decline", "Invitation declined")],
)
def test_answer_notifies_the_owner(
    workshop_client, invitee_client, invitation_id, answer, expected_title
):
    invitee_client.post(f"/invitations/{invitation_id}/{answer}")

    assert list_notifications(workshop_client)[0]["title"] == expected_title


def test_declining_creates_no_member(invitee_client, invitation_id):
    invitee_client.post(f"/invitations/{invitation_id}/decline")

    assert get_membership(invitee_client)["member"] is None


def test_driver_cannot_accept(workshop_client, driver_client):
    invitation_id = create_invitation(workshop_client, driver_client.email)

    assert accept_invitation(driver_client, invitation_id).status_code == 403


def test_expired_invitation_cannot_be_accepted(invitee_client, invitation_id, clock):
    clock.advance_time(days=14)

    assert accept_invitation(invitee_client, invitation_id).status_code == 404


def test_invitation_of_a_closed_workshop_cannot_be_accepted(
    workshop_client, invitee_client, invitation_id
):
    request_deletion(workshop_client)

    assert accept_invitation(invitee_client, invitation_id).status_code == 404


def test_member_of_another_workshop_cannot_accept(workshop_client, create_workshop):
    other_owner_client = create_workshop()
    invitation_id = create_invitation(workshop_client, other_owner_client.email)

    assert accept_invitation(other_owner_client, invitation_id).json()["code"] == "already_member"


def test_two_invitations_accepted_at_once_give_one_membership(invitee_client, create_workshop):
    invitation_ids = [create_invitation(create_workshop(), invitee_client.email) for _ in range(2)]

    responses = run_concurrently(
        partial(accept_invitation, invitee_client, invitation_ids[0]),
        partial(accept_invitation, invitee_client, invitation_ids[1]),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
