import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.applications import SUSPENSION, list_certificate_ids, suspend_workshop
from tests.support.client import read_json
from tests.support.privacy import request_deletion


def list_decisions(reviewer_client, workshop_id):
    return read_json(reviewer_client.get(f"/workshop-cases/{workshop_id}/decisions"))["items"]


def execute_statement(engine, statement):
    with engine.begin() as connection:
        connection.execute(text(statement))


def test_log_records_who_decided_what_and_why(workshop_client, create_reviewer):
    reviewer = create_reviewer(name="Aylin Demir")

    suspend_workshop(reviewer, workshop_client.workshop_id)

    expected = {"action": "workshop_suspended", "reviewerName": "Aylin Demir", **SUSPENSION}
    assert list_decisions(reviewer, workshop_client.workshop_id)[0].items() >= expected.items()


def test_log_keeps_a_verdict_that_was_reopened(pending_client, reviewer_client):
    certificate_id = list_certificate_ids(reviewer_client, pending_client.application_id)[0]
    reviewer_client.post(f"/certificates/{certificate_id}/verify")

    reviewer_client.post(f"/certificates/{certificate_id}/reopen")

    entries = list_decisions(reviewer_client, pending_client.workshop_id)
    assert [item["action"] for item in entries] == ["certificate_reopened", "certificate_verified"]


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM decisions",
        "TRUNCATE decisions",
        "UPDATE decisions SET reason = 'Rewritten'",
        "UPDATE decisions SET action = 'application_approved'",
        "UPDATE decisions SET reason = '', reason_code = NULL",
    ],
)
def test_database_refuses_change_even_after_deletion_request(create_workshop, engine, statement):
    request_deletion(create_workshop(status="rejected"))

    with pytest.raises(IntegrityError, match="append-only"):
        execute_statement(engine, statement)


@pytest.mark.parametrize("assignment", ["reason = ''", "application_id = NULL"])
def test_database_refuses_erasure_without_deletion_request(create_workshop, engine, assignment):
    create_workshop(status="rejected")

    with pytest.raises(IntegrityError, match="append-only"):
        execute_statement(engine, f"UPDATE decisions SET {assignment}")


def test_anonymisation_keeps_entries_without_reason_and_application(
    create_workshop, reviewer_client, run_periodic_tasks
):
    client = create_workshop(status="rejected")
    entries = list_decisions(reviewer_client, client.workshop_id)
    request_deletion(client)

    run_periodic_tasks()

    expected_entries = [entry | {"reason": "", "applicationId": None} for entry in entries]
    assert list_decisions(reviewer_client, client.workshop_id) == expected_entries
