import pytest

from tests.support.disputes import add_statement, resolve_dispute
from tests.support.jobs import create_job_with_status
from tests.support.notifications import list_notification_kinds, list_notifications


def list_latest_kinds(*clients):
    return [list_notification_kinds(client)[0] for client in clients]


def test_new_dispute_notifies_workshop_and_reviewer(workshop_client, reviewer_client, dispute):
    assert list_latest_kinds(workshop_client, reviewer_client) == [
        "dispute_opened",
        "dispute_queued",
    ]


def test_statement_notifies_driver_and_reviewer(
    driver_client, workshop_client, reviewer_client, job_id
):
    add_statement(workshop_client, job_id)

    assert list_latest_kinds(driver_client, reviewer_client) == ["dispute_answered"] * 2


def test_retried_statement_notifies_once(driver_client, workshop_client, job_id):
    add_statement(workshop_client, job_id)

    add_statement(workshop_client, job_id)

    assert list_notification_kinds(driver_client).count("dispute_answered") == 1


def test_escalation_notifies_both_sides(driver_client, workshop_client, run_worker_after):
    create_job_with_status(driver_client, workshop_client, "in_progress")

    run_worker_after(days=8)

    assert list_latest_kinds(driver_client, workshop_client) == ["job_escalated"] * 2


@pytest.mark.parametrize(
    ("outcome", "refund_cents", "expected_body"),
    [
        ("release", None, "€100.00 was released to the workshop."),
        ("refund_full", None, "The payment of €100.00 is refunded in full."),
        ("refund_partial", 3_000, "€30.00 is refunded and €70.00 goes to the workshop."),
    ],
)
def test_decision_tells_both_sides_the_amounts(
    driver_client, workshop_client, reviewer_client, dispute, outcome, refund_cents, expected_body
):
    resolve_dispute(reviewer_client, dispute, outcome, refundCents=refund_cents)

    bodies = {list_notifications(client)[0]["body"] for client in (driver_client, workshop_client)}
    assert bodies == {expected_body}
