from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.disputes import DECISION_REASON, get_dispute, resolve_dispute
from tests.support.jobs import get_job


@pytest.mark.parametrize(
    ("outcome", "refund_cents", "expected_statuses"),
    [
        ("release", None, ("completed", "released")),
        ("refund_full", None, ("cancelled", "refunded")),
        ("refund_partial", 3_000, ("completed", "partially_refunded")),
    ],
)
def test_outcome_ends_job_and_payment(
    driver_client, reviewer_client, dispute, outcome, refund_cents, expected_statuses
):
    resolve_dispute(reviewer_client, dispute, outcome, refundCents=refund_cents)

    job = get_job(driver_client, dispute["jobId"])
    assert (job["status"], job["payment"]["status"]) == expected_statuses


@pytest.mark.parametrize(
    ("outcome", "refund_cents", "expected_cents"),
    [
        ("release", None, (0, 10_000)),
        ("refund_full", None, (10_000, 0)),
        ("refund_partial", 3_001, (3_001, 6_999)),
    ],
)
def test_outcome_reaches_provider(
    reviewer_client,
    dispute,
    run_periodic_tasks,
    payment_service,
    outcome,
    refund_cents,
    expected_cents,
):
    resolve_dispute(reviewer_client, dispute, outcome, refundCents=refund_cents)

    run_periodic_tasks()

    [entry] = payment_service.list_ledger_entries()
    assert (entry.refunded_cents, entry.released_cents) == expected_cents


@pytest.mark.parametrize("refund_cents", [None, 0, 10_000, 10_001])
def test_partial_refund_must_be_between_zero_and_total(reviewer_client, dispute, refund_cents):
    response = resolve_dispute(reviewer_client, dispute, "refund_partial", refundCents=refund_cents)

    assert response.json()["fields"] == {"refundCents": "invalid_partial_refund"}


@pytest.mark.parametrize("outcome", ["release", "refund_full"])
def test_amount_that_contradicts_outcome_is_refused(reviewer_client, dispute, outcome):
    response = resolve_dispute(reviewer_client, dispute, outcome, refundCents=3_000)

    assert response.json()["fields"] == {"refundCents": "invalid"}


def test_decision_requires_reason(reviewer_client, dispute):
    response = resolve_dispute(reviewer_client, dispute, reason=" ")

    assert response.json()["fields"] == {"reason": "too_short"}


def test_both_sides_read_decision_reason(
    driver_client, workshop_client, reviewer_client, dispute, job_id
):
    resolve_dispute(reviewer_client, dispute)

    disputes = [get_dispute(client, job_id) for client in (driver_client, workshop_client)]
    assert {item["decisionReason"] for item in disputes} == {DECISION_REASON}


def test_workshop_cannot_resolve_own_dispute(workshop_client, dispute):
    assert resolve_dispute(workshop_client, dispute).status_code == 403


def test_unknown_dispute_is_not_found(reviewer_client):
    assert resolve_dispute(reviewer_client, {"id": uuid4()}).status_code == 404


def test_one_of_two_simultaneous_decisions_wins(reviewer_client, create_client, dispute):
    colleague_client = create_client(role="reviewer")

    responses = run_concurrently(
        lambda: resolve_dispute(reviewer_client, dispute, "release"),
        lambda: resolve_dispute(colleague_client, dispute, "refund_full"),
    )

    error_codes = {response.json().get("code") for response in responses}
    assert error_codes == {None, "dispute_already_resolved"}
