from tests.support.applications import suspend_workshop
from tests.support.disputes import (
    WORKSHOP_STATEMENT,
    add_statement,
    create_dispute,
    get_dispute,
    resolve_dispute,
)


def test_driver_reads_workshop_statement(driver_client, workshop_client, job_id):
    add_statement(workshop_client, job_id)

    assert get_dispute(driver_client, job_id)["workshopStatement"] == WORKSHOP_STATEMENT


def test_only_side_without_statement_is_asked_for_one(
    driver_client, workshop_client, reviewer_client, job_id
):
    clients = [driver_client, workshop_client, reviewer_client]

    flags = [get_dispute(client, job_id)["canAddStatement"] for client in clients]

    assert flags == [False, True, False]


def test_statement_cannot_be_changed(workshop_client, job_id):
    add_statement(workshop_client, job_id)

    response = add_statement(workshop_client, job_id, "We changed all four pads.")

    assert response.json()["code"] == "statement_already_sent"


def test_retried_statement_succeeds(workshop_client, job_id):
    add_statement(workshop_client, job_id)

    assert add_statement(workshop_client, job_id).status_code == 200


def test_statement_is_refused_after_decision(workshop_client, reviewer_client, dispute, job_id):
    resolve_dispute(reviewer_client, dispute)

    assert add_statement(workshop_client, job_id).json()["code"] == "dispute_already_resolved"


def test_suspended_workshop_can_answer(workshop_client, reviewer_client, job_id):
    suspend_workshop(reviewer_client, workshop_client.workshop_id).raise_for_status()

    assert add_statement(workshop_client, job_id).status_code == 200


def test_assigned_mechanic_answers_for_workshop(driver_client, employee_client):
    dispute = create_dispute(driver_client, employee_client)

    assert add_statement(employee_client, dispute["jobId"]).status_code == 200


def test_unassigned_mechanic_cannot_answer(job_id, employee_client):
    assert add_statement(employee_client, job_id).json()["code"] == "action_not_allowed"
