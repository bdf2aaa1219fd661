from uuid import uuid4

import pytest

from tests.support.applications import (
    BASIC_KINDS,
    EXPIRY_DATE,
    REJECTION,
    approve_application,
    build_certificate,
    build_certificates,
    check_certificates,
    create_application,
    get_approval,
    get_verdicts,
    list_certificate_ids,
    reject_application,
    request_approval,
)
from tests.support.client import read_json
from tests.support.jobs import create_job, get_job
from tests.support.notifications import get_unread_count, list_notifications, register_device


@pytest.fixture
def application_id(pending_client):
    return pending_client.application_id


@pytest.fixture
def certificate_path(reviewer_client, application_id):
    return f"/certificates/{list_certificate_ids(reviewer_client, application_id)[0]}"


@pytest.mark.parametrize("decide_application", [approve_application, reject_application])
def test_decision_leaves_other_reviewers_only_the_undecided_entries_unread(
    create_reviewer, create_workshop, reviewer_client, decide_application
):
    other_reviewer = create_reviewer()
    application = create_application(create_workshop(has_workshop=False))
    create_application(create_workshop(has_workshop=False))

    decide_application(reviewer_client, application["id"])

    assert get_unread_count(other_reviewer) == 1


def test_approval_is_refused_while_a_certificate_is_unchecked(reviewer_client, application_id):
    response = request_approval(reviewer_client, application_id)

    assert response.json()["code"] == "certificates_not_verified"


def test_approval_is_refused_with_a_rejected_required_certificate(reviewer_client, application_id):
    check_certificates(reviewer_client, application_id, rejected_kind="trade_register")

    response = request_approval(reviewer_client, application_id)

    assert response.json()["code"] == "certificates_not_verified"


def test_approval_is_refused_once_a_verified_certificate_has_expired(
    create_workshop, create_reviewer, clock
):
    client = create_workshop(status="pending", certificate_expires_on=EXPIRY_DATE)
    check_certificates(create_reviewer(), client.application_id)
    clock.advance_time(days=49)

    response = request_approval(create_reviewer(), client.application_id)

    assert response.json()["code"] == "certificates_not_verified"


def test_case_allows_approval_only_after_the_last_verdict(reviewer_client, application_id):
    cases = [
        read_json(reviewer_client.post(f"/certificates/{certificate_id}/verify"))
        for certificate_id in list_certificate_ids(reviewer_client, application_id)
    ]

    assert ["approve" in case["allowedActions"] for case in cases] == [False, False, False, True]


def test_approval_leaves_out_a_rejected_optional_certificate(applicant_client, reviewer_client):
    optional = build_certificate(applicant_client, "other", title="Hochvolt-Schulung")
    certificates = [*build_certificates(applicant_client), optional]
    application = create_application(applicant_client, certificates=certificates)
    check_certificates(reviewer_client, application["id"], rejected_kind="other")

    request_approval(reviewer_client, application["id"])

    assert list(get_verdicts(get_approval(applicant_client))) == BASIC_KINDS


def test_first_approval_sends_the_open_requests(applicant_client, reviewer_client, driver_client):
    application = create_application(applicant_client)
    job_id = create_job(driver_client)

    approve_application(reviewer_client, application["id"])

    assert get_job(applicant_client, job_id)["status"] == "requested"


def test_approval_arrives_by_inbox_push_and_email(
    pending_client, reviewer_client, run_periodic_tasks, mailer, push_sender
):
    device_token = register_device(pending_client)

    approve_application(reviewer_client, pending_client.application_id)
    run_periodic_tasks()

    [notification] = list_notifications(pending_client)
    [push] = push_sender.list_pushes(device_token)
    [email] = mailer.list_emails(pending_client.email)
    assert notification["title"] == push.title == email.subject == "Your workshop is approved"


def test_rejection_without_a_preset_requires_a_reason(reviewer_client, application_id):
    response = reject_application(reviewer_client, application_id, reasonCode="other", reason=" ")

    assert response.json()["fields"] == {"reason": "required"}


def test_preset_reason_arrives_in_the_language_of_the_applicant(create_workshop, reviewer_client):
    client = create_workshop(status="pending", language="pl")

    reject_application(reviewer_client, client.application_id, reason="{{ Seite 2 }}")

    assert list_notifications(client)[0]["body"] == "Dokument jest nieczytelny. {{ Seite 2 }}"


def test_verdict_is_not_overwritten(reviewer_client, certificate_path):
    reviewer_client.post(f"{certificate_path}/reject", json=REJECTION)

    response = reviewer_client.post(f"{certificate_path}/verify")

    assert response.json()["code"] == "verdict_changed"


def test_reopening_clears_the_verdict_and_its_reason(reviewer_client, certificate_path):
    reviewer_client.post(f"{certificate_path}/reject", json=REJECTION)

    case = read_json(reviewer_client.post(f"{certificate_path}/reopen"))

    expected = {"verdict": "pending", "reasonCode": None, "reason": ""}
    assert case["certificates"][0].items() >= expected.items()


def test_verdict_is_refused_after_the_decision(reviewer_client, application_id, certificate_path):
    reject_application(reviewer_client, application_id)

    response = reviewer_client.post(f"{certificate_path}/verify")

    assert response.json()["code"] == "application_already_decided"


@pytest.mark.parametrize(
    "path", ["/applications/{}/approve", "/certificates/{}/verify", "/workshops/{}/reinstate"]
)
def test_unknown_id_is_not_found(reviewer_client, path):
    assert reviewer_client.post(path.format(uuid4())).status_code == 404
