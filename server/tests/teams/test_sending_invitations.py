import pytest
from sqlalchemy import select

from pannio.providers.mail import MailDeliveryError
from pannio.teams.invitations import ADDRESS_RATE_LIMIT, MAX_TEAM_SIZE
from pannio.teams.models import Invitation
from tests.support.client import read_json
from tests.support.database import record_connection_counts
from tests.support.notifications import list_notifications
from tests.support.teams import create_invitation, get_membership, get_team, send_invitation

ADDRESS = "emre@example.com"


def test_email_names_the_workshop(workshop_client, mailer):
    create_invitation(workshop_client, ADDRESS)

    [email] = mailer.list_emails(ADDRESS)
    assert email.subject == "Kfz-Service Spreetal invites you to Pannio"


def test_markup_and_line_break_in_a_name_stay_text(workshop_client, mailer):
    read_json(workshop_client.patch("/me", json={"name": "<b>{{ 1 + 1 }}</b>\r\nBcc: Jonas"}))

    create_invitation(workshop_client, ADDRESS)

    assert "<b>{{ 1 + 1 }}</b> Bcc: Jonas" in mailer.list_emails(ADDRESS)[0].text


def test_email_uses_the_language_of_an_existing_account(workshop_client, create_workshop, mailer):
    create_workshop(has_workshop=False, email=ADDRESS, language="pl")

    create_invitation(workshop_client, ADDRESS)

    assert "zaprasza" in mailer.list_emails(ADDRESS)[0].subject


def test_email_is_sent_without_a_database_connection(workshop_client, database, mailer):
    with record_connection_counts(database, mailer, "send_email") as connection_counts:
        create_invitation(workshop_client, ADDRESS)

    assert connection_counts == [0]


def test_mail_failure_is_reported(workshop_client, mailer):
    def refuse_email(_email):
        raise MailDeliveryError("connection refused")

    mailer.send_email = refuse_email

    assert send_invitation(workshop_client, ADDRESS).json()["code"] == "mail_unavailable"


def test_address_ignores_case_and_outer_spaces(workshop_client, invitee_client):
    create_invitation(workshop_client, f" {invitee_client.email.upper()} ")

    assert len(get_membership(invitee_client)["invitations"]) == 1


def test_response_is_the_same_for_every_kind_of_address(
    workshop_client, driver_client, invitee_client, create_workshop
):
    addresses = [ADDRESS, driver_client.email, invitee_client.email, create_workshop().email]

    responses = [send_invitation(workshop_client, address) for address in addresses]

    shapes = {(response.status_code, *response.json()) for response in responses}
    assert shapes == {(201, "id", "email", "expiresAt")}


def test_second_invitation_extends_the_first(workshop_client, clock):
    invitation_id = create_invitation(workshop_client, ADDRESS)
    clock.advance_time(days=10)

    create_invitation(workshop_client, ADDRESS)

    clock.advance_time(days=10)
    assert [row["id"] for row in get_team(workshop_client)["invitations"]] == [invitation_id]


def test_current_member_cannot_be_invited(workshop_client, employee_client):
    response = send_invitation(workshop_client, employee_client.email)

    assert response.json()["fields"] == {"email": "already_in_team"}


def test_invitations_to_one_address_are_rate_limited(workshop_client):
    for _ in range(ADDRESS_RATE_LIMIT.max_hits):
        create_invitation(workshop_client, ADDRESS)

    assert send_invitation(workshop_client, ADDRESS).status_code == 429


def test_full_team_refuses_another_invitation(workshop_client):
    for index in range(MAX_TEAM_SIZE - 1):
        create_invitation(workshop_client, f"mechanic{index}@example.com")

    assert send_invitation(workshop_client, ADDRESS).json()["code"] == "team_limit_reached"


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
def test_unapproved_workshop_cannot_invite(create_workshop, status):
    response = send_invitation(create_workshop(status=status), ADDRESS)

    assert response.json()["code"] == "workshop_not_approved"


def test_employee_cannot_invite(employee_client):
    assert send_invitation(employee_client, ADDRESS).status_code == 404


def test_existing_account_is_notified(invitee_client, invitation_id):
    [notification] = list_notifications(invitee_client)

    assert notification["kind"] == "invitation_received"


def test_revoked_invitation_disappears(workshop_client, invitee_client, invitation_id):
    workshop_client.delete(f"/invitations/{invitation_id}")

    assert get_membership(invitee_client)["invitations"] == []


def test_expired_invitation_is_erased(invitation_id, runtime, run_worker_after):

    run_worker_after(days=14)

    with runtime.database.create_session() as session:
        assert session.scalar(select(Invitation)) is None
