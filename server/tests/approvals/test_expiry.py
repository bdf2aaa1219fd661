from datetime import UTC, date, datetime

import pytest

from tests.support.applications import (
    EXPIRY_DATE,
    approve_application,
    build_certificate,
    create_renewal,
    get_approval,
    get_workshop_case,
    reinstate_workshop,
    resubmit_application,
)
from tests.support.client import read_json
from tests.support.notifications import list_notification_kinds, list_notifications


@pytest.fixture
def expired_client(expiring_client, run_worker_after):
    run_worker_after(days=49)
    return expiring_client


@pytest.mark.parametrize(
    ("expires_on", "expected_time"),
    [
        (date(2027, 3, 1), datetime(2027, 3, 1, 23, tzinfo=UTC)),
        (date(2027, 7, 1), datetime(2027, 7, 1, 22, tzinfo=UTC)),
    ],
)
def test_approval_lasts_until_midnight_in_berlin(create_workshop, expires_on, expected_time):
    approval = get_approval(create_workshop(certificate_expires_on=expires_on))

    assert datetime.fromisoformat(approval["approvalExpiresAt"]) == expected_time


@pytest.mark.parametrize(
    ("kind", "expected_day"), [("qualification", "2027-03-01"), ("other", "2029-12-31")]
)
def test_only_required_certificates_limit_the_approval(
    workshop_client, reviewer_client, kind, expected_day
):
    certificate = build_certificate(workshop_client, kind, title="HV 3", expiresOn="2027-03-01")
    application = read_json(resubmit_application(workshop_client, certificate))

    approve_application(reviewer_client, application["id"])

    assert get_approval(workshop_client)["approvalExpiresAt"].startswith(expected_day)


def test_reminders_arrive_30_and_7_days_before_the_expiry(expiring_client, run_worker_after):
    reminder_counts = {}
    remaining_day_count = 48
    for day_count in [17, 1, 22, 1, 7]:
        run_worker_after(days=day_count)
        remaining_day_count -= day_count
        reminder_counts[remaining_day_count] = len(list_notifications(expiring_client))

    assert reminder_counts == {31: 0, 30: 1, 8: 1, 7: 2, 0: 2}


def test_late_worker_sends_one_reminder(expiring_client, run_worker_after):
    run_worker_after(days=45)

    [reminder] = list_notifications(expiring_client)
    assert reminder["body"].startswith("Liability insurance: valid until 1 Mar 2027.")


def test_no_reminder_is_sent_while_the_renewal_is_pending(expiring_client, run_worker_after):
    create_renewal(expiring_client)

    run_worker_after(days=18)

    assert list_notifications(expiring_client) == []


def test_approved_renewal_prevents_the_suspension(
    expiring_client, reviewer_client, run_worker_after
):
    approve_application(reviewer_client, create_renewal(expiring_client))

    run_worker_after(days=49)

    assert get_approval(expiring_client)["suspension"] is None


def test_expiry_suspends_the_workshop(expired_client):
    assert get_approval(expired_client)["suspension"]["reasonCode"] == "expired"


def test_expired_certificate_is_reported_as_missing(expired_client):
    assert get_approval(expired_client)["missingKinds"] == ["liability_insurance"]


def test_expiry_is_announced_once(expired_client, run_periodic_tasks):
    run_periodic_tasks()

    assert list_notification_kinds(expired_client) == ["workshop_approval_expired"]


def test_expiry_suspends_only_the_employee(create_employee, create_reviewer, run_worker_after):
    employee = create_employee(certificate_expires_on=EXPIRY_DATE)

    run_worker_after(days=49)

    workshop = get_workshop_case(create_reviewer(), employee.workshop_id)
    assert (workshop["status"], workshop["employees"][0]["status"]) == ("approved", "suspended")


def test_reinstatement_is_refused_with_an_expired_certificate(expired_client, create_reviewer):
    response = reinstate_workshop(create_reviewer(), expired_client.workshop_id)

    assert response.json()["code"] == "certificates_not_verified"


def test_approved_renewal_allows_reinstatement(expired_client, create_reviewer):
    reviewer = create_reviewer()
    approve_application(reviewer, create_renewal(expired_client))

    workshop = read_json(reinstate_workshop(reviewer, expired_client.workshop_id))

    assert workshop["status"] == "approved"


def test_late_renewal_suspends_even_if_the_worker_has_not_run(
    expiring_client, create_reviewer, clock
):
    clock.advance_time(days=49)
    reviewer = create_reviewer()

    approve_application(reviewer, create_renewal(expiring_client))

    workshop = get_workshop_case(reviewer, expiring_client.workshop_id)
    assert (workshop["status"], workshop["allowedActions"]) == ("suspended", ["reinstate"])
