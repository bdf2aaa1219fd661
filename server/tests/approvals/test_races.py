from functools import partial

from tests.support.applications import (
    REJECTION,
    build_certificates,
    check_certificates,
    list_certificate_ids,
    reject_application,
    request_approval,
    submit_application,
    suspend_workshop,
)
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notifications


def collect_concurrent_outcomes(*requests):
    """Send `requests` at once and return their sorted error codes, with "ok" for a success."""
    responses = run_concurrently(*requests)
    return sorted(
        "ok" if response.is_success else response.json()["code"] for response in responses
    )


def test_one_of_two_simultaneous_decisions_wins(pending_client, reviewer_client, create_reviewer):
    check_certificates(reviewer_client, pending_client.application_id)

    outcomes = collect_concurrent_outcomes(
        partial(request_approval, reviewer_client, pending_client.application_id),
        partial(reject_application, create_reviewer(), pending_client.application_id),
    )

    assert outcomes == ["application_already_decided", "ok"]
    assert len(list_notifications(pending_client)) == 1


def test_one_of_two_simultaneous_verdicts_wins(pending_client, reviewer_client, create_reviewer):
    certificate_id = list_certificate_ids(reviewer_client, pending_client.application_id)[0]

    outcomes = collect_concurrent_outcomes(
        partial(reviewer_client.post, f"/certificates/{certificate_id}/verify"),
        partial(create_reviewer().post, f"/certificates/{certificate_id}/reject", json=REJECTION),
    )

    assert outcomes == ["ok", "verdict_changed"]


def test_approval_and_reopening_do_not_both_succeed(pending_client, reviewer_client):
    check_certificates(reviewer_client, pending_client.application_id)
    certificate_id = list_certificate_ids(reviewer_client, pending_client.application_id)[0]

    outcomes = collect_concurrent_outcomes(
        partial(request_approval, reviewer_client, pending_client.application_id),
        partial(reviewer_client.post, f"/certificates/{certificate_id}/reopen"),
    )

    assert outcomes.count("ok") == 1


def test_double_submission_creates_one_application(applicant_client):
    submit = partial(submit_application, applicant_client, build_certificates(applicant_client))

    assert collect_concurrent_outcomes(submit, submit) == ["application_pending", "ok"]


def test_one_of_two_simultaneous_suspensions_wins(workshop_client, reviewer_client):
    suspend = partial(suspend_workshop, reviewer_client, workshop_client.workshop_id)

    assert collect_concurrent_outcomes(suspend, suspend) == ["ok", "workshop_status_changed"]
